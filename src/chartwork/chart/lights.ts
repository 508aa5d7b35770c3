export const LIGHT_RHYTHMS = ['Fl', 'LFl', 'Oc', 'Iso', 'Q', 'VQ', 'IQ'] as const;
type LightRhythm = (typeof LIGHT_RHYTHMS)[number];
type LightColour = 'W' | 'R' | 'G' | 'Y' | 'WRG';

export type Light = {
  rhythm: LightRhythm;
  colour: LightColour;
  groupCount?: number;
  /** The long flash that follows the group of a south cardinal mark. */
  hasLongFlash?: boolean;
  periodSec?: number;
};

const RHYTHM_NAMES: Record<LightRhythm, string> = {
  Fl: 'Blitzfeuer',
  LFl: 'Blinkfeuer',
  Oc: 'unterbrochenes Feuer',
  Iso: 'Gleichtaktfeuer',
  Q: 'Funkelfeuer',
  VQ: 'schnelles Funkelfeuer',
  IQ: 'unterbrochenes Funkelfeuer',
};

const COLOUR_ADJECTIVES: Record<LightColour, string> = {
  W: 'Weißes',
  R: 'Rotes',
  G: 'Grünes',
  Y: 'Gelbes',
  WRG: 'Weiß-rot-grünes',
};

/** The chart abbreviation, for example `Oc(2)G.9s`. White is not printed. */
export function formatLight({ rhythm, colour, groupCount, hasLongFlash, periodSec }: Light): string {
  const character = `${rhythm}${groupCount ? `(${groupCount})` : ''}${hasLongFlash ? '+LFl' : ''}`;
  const segments = [character, colour === 'W' ? '' : colour, periodSec ? `${periodSec}s` : ''];
  return segments.filter(Boolean).join('.').replace(').', ')');
}

export function describeLight({ rhythm, colour, groupCount, hasLongFlash, periodSec }: Light): string {
  const group = groupCount ? ` in ${groupCount}er-Gruppen` : '';
  const longFlash = hasLongFlash ? ' mit Blink' : '';
  const period = periodSec ? `, Wiederkehr ${periodSec}\u00A0s` : '';
  return `${COLOUR_ADJECTIVES[colour]} ${RHYTHM_NAMES[rhythm]}${group}${longFlash}${period}`;
}

export function explainLight(light: Light): string {
  const explanations = [
    `${light.rhythm} heißt ${RHYTHM_NAMES[light.rhythm]}.`,
    light.groupCount && 'Die Zahl in Klammern ist die Größe der Gruppe.',
    light.hasLongFlash && '+LFl ist ein Blink nach der Gruppe.',
    light.colour === 'W' ? 'Ohne Farbbuchstaben ist das Feuer weiß.' : `${light.colour} nennt die Farbe des Feuers.`,
    light.periodSec && `${light.periodSec}s ist die Wiederkehr in Sekunden.`,
  ];
  return explanations.filter(Boolean).join(' ');
}
