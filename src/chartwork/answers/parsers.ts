import { MINUTES_PER_DEGREE } from '../navigation/rhumbLine';
import { MINUTES_PER_HOUR } from '../navigation/speedTimeDistance';

/** `hint` is German text for the learner and names what to change. */
export type ParseResult = { value: number } | { hint: string };

const DECIMAL = String.raw`(\d+(?:[.,]\d*)?|[.,]\d+)`;
const MINUTE_UNIT = String.raw`(?:min\.?|minuten?)`;
const DEGREE_UNIT = '(?:°|grad)';

/** Unifies the degree and minute signs that phone keyboards produce, whitespace and case. */
function normalizeInput(input: string): string {
  return input
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

function matchInput(input: string, pattern: string): RegExpExecArray | null {
  return new RegExp(`^${pattern}$`).exec(normalizeInput(input));
}

function toNumber(decimal: string | undefined): number {
  return Number(decimal?.replace(',', '.') ?? 0);
}

function parseDecimal(input: string, unitPattern: string, hint: string): ParseResult {
  const match = matchInput(input, `${DECIMAL} ?${unitPattern}?`);
  return match ? { value: toNumber(match[1]) } : { hint };
}

export function parseAngle(input: string): ParseResult {
  const result = parseDecimal(input, DEGREE_UNIT, 'Gib eine Gradzahl von 0 bis 360 ein, zum Beispiel 079.');
  if ('hint' in result) return result;
  if (result.value > 360) return { hint: 'Der Vollkreis hat nur 360°. Zieh 360 ab.' };
  return { value: result.value % 360 };
}

export function parseDistance(input: string): ParseResult {
  return parseDecimal(input, '(?:sm|nm|seemeilen?)', 'Gib die Distanz in Seemeilen ein, zum Beispiel 6,1.');
}

export function parseSpeed(input: string): ParseResult {
  return parseDecimal(input, '(?:kn|kts?|knoten)', 'Gib die Fahrt in Knoten ein, zum Beispiel 7,5.');
}

/** Returns minutes. Accepts `67`, `67 min`, `1:07`, `1 h 7 min` and `1,5 h`. */
export function parseDuration(input: string): ParseResult {
  const match =
    matchInput(input, String.raw`(\d{1,2}):([0-5]\d) ?h?`) ??
    matchInput(input, String.raw`${DECIMAL} ?(?:h|std\.?|stunden?)(?: ?(\d{1,2}) ?${MINUTE_UNIT}?)?`);
  if (match) return { value: toNumber(match[1]) * MINUTES_PER_HOUR + toNumber(match[2]) };
  return parseDecimal(input, MINUTE_UNIT, 'Gib die Fahrzeit in Minuten ein, zum Beispiel 46.');
}

/** Returns minutes since midnight. The comma is accepted because German decimal keypads have no other separator. */
export function parseClockTime(input: string): ParseResult {
  const match =
    matchInput(input, String.raw`(\d{1,2})[:., ]?(\d{2}) ?(?:uhr|h)?`) ?? matchInput(input, String.raw`(\d{1,2}) ?uhr`);
  if (!match) return { hint: 'Gib Stunde und Minute ein, zum Beispiel 14:30.' };
  const [hours, minutes] = [toNumber(match[1]), toNumber(match[2])];
  if (hours > 23) return { hint: 'Die Stunde geht nur bis 23.' };
  if (minutes >= MINUTES_PER_HOUR) return { hint: 'Eine Stunde hat nur 60 Minuten. Rechne den Übertrag um.' };
  return { value: hours * MINUTES_PER_HOUR + minutes };
}

type CoordinateFormat = {
  maxDegrees: number;
  positiveLetters: string;
  negativeLetter: string;
  example: string;
  hemisphereHint: string;
};

function parseCoordinate(input: string, format: CoordinateFormat): ParseResult {
  const separator = `(?: ?${DEGREE_UNIT} ?| ?- ?| )`;
  const match = matchInput(input, String.raw`([nsewo])? ?(\d{1,3})${separator}${DECIMAL} ?'? ?([nsewo])?`);
  if (!match || (match[1] && match[4])) {
    return { hint: `Gib Grad und Minuten so ein: ${format.example}` };
  }
  const hemisphere = match[1] ?? match[4] ?? '';
  const isNegative = hemisphere === format.negativeLetter;
  if (!isNegative && !format.positiveLetters.includes(hemisphere)) return { hint: format.hemisphereHint };

  const minutes = toNumber(match[3]);
  if (minutes >= MINUTES_PER_DEGREE) return { hint: 'Ein Grad hat nur 60 Minuten. Fehlt das Komma?' };
  const degrees = toNumber(match[2]) + minutes / MINUTES_PER_DEGREE;
  if (degrees > format.maxDegrees) return { hint: `Mehr als ${format.maxDegrees}° sind hier nicht möglich.` };
  return { value: isNegative ? -degrees : degrees };
}

/** Returns decimal degrees. Without a hemisphere letter the latitude is north. */
export function parseLatitude(input: string): ParseResult {
  return parseCoordinate(input, {
    maxDegrees: 90,
    positiveLetters: 'n',
    negativeLetter: 's',
    example: '53\u00A047,2',
    hemisphereHint: 'Die Breite ist N oder S. Hast du Breite und Länge vertauscht?',
  });
}

/** Returns decimal degrees. Without a hemisphere letter the longitude is east; `O` is German for east. */
export function parseLongitude(input: string): ParseResult {
  return parseCoordinate(input, {
    maxDegrees: 180,
    positiveLetters: 'eo',
    negativeLetter: 'w',
    example: '7\u00A029,1',
    hemisphereHint: 'Die Länge ist E oder W. Hast du Breite und Länge vertauscht?',
  });
}
