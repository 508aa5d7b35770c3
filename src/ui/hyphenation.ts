const SOFT_HYPHEN = '\u00AD';

/** Leading parts of the compounds that are wider than a line at 200 % text on 320 points. */
const COMPOUND_PREFIXES = [
  'Arbeits',
  'Aufsichts',
  'Besteck',
  'Ausweich',
  'Betriebs',
  'Boots',
  'Datenschutz',
  'Einge',
  'Feucht',
  'Führer',
  'Gefahren',
  'Gleichtakt',
  'Gleichtakt',
  'Karten',
  'Kardinal',
  'Kompass',
  'Magnet',
  'Manövrier',
  'Maschinen',
  'Massen',
  'Motoren',
  'Motor',
  'Polizei',
  'schief',
  'Schifffahrts',
  'Schlepp',
  'Schwach',
  'See',
  'Sicht',
  'Signal',
  'Sportboot',
  'System',
  'Theorie',
  'Tiefgang',
  'unter',
  'unüber',
  'Verbots',
  'Verkehrs',
  'Veröffent',
  'Wasser',
  'Werbe',
  'wieder',
  'zurück',
];

/** Word endings with a linking s, which always mark the joint of a compound. */
const LINKING_ENDINGS = ['ungs', 'heits', 'keits', 'schafts', 'ions'];

const COMPOUND_PREFIX_PATTERN = new RegExp(
  `(${[...COMPOUND_PREFIXES, ...LINKING_ENDINGS].join('|')})(?=[a-zäöüß]{5})`,
  'gi',
);

/** Inserts soft hyphens into long compounds. iOS has no automatic hyphenation and would break them at any letter. */
export function hyphenateCompounds(text: string): string {
  return text.replace(COMPOUND_PREFIX_PATTERN, `$1${SOFT_HYPHEN}`);
}
