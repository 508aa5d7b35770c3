const SOFT_HYPHEN = '\u00AD';

/** Leading parts of the compounds that are wider than a line at 200 % text on 320 points. */
const COMPOUND_PREFIXES = [
  'Arbeits',
  'Aufsichts',
  'Besteck',
  'Betriebs',
  'Datenschutz',
  'Einge',
  'Feucht',
  'Führer',
  'Gefahren',
  'Gleichtakt',
  'Karten',
  'Magnet',
  'Manövrier',
  'Maschinen',
  'Massen',
  'Motoren',
  'Navigations',
  'Nutzungs',
  'Polizei',
  'Positions',
  'Prüfungs',
  'schief',
  'Schifffahrts',
  'Schlepp',
  'Schwach',
  'Sicht',
  'Signal',
  'Sportboot',
  'System',
  'Theorie',
  'Tiefgang',
  'unüber',
  'Verbots',
  'Veröffent',
  'Wasser',
  'Werbe',
  'wieder',
  'zurück',
  'Übungs',
];

const COMPOUND_PREFIX_PATTERN = new RegExp(`(${COMPOUND_PREFIXES.join('|')})(?=[a-zäöüß]{5})`, 'gi');

/** Inserts soft hyphens into long compounds. iOS has no automatic hyphenation and would break them at any letter. */
export function hyphenateCompounds(text: string): string {
  return text.replace(COMPOUND_PREFIX_PATTERN, `$1${SOFT_HYPHEN}`);
}
