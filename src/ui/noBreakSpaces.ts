const BREAKABLE_SPACE_PATTERN = /(\d) (?=(?:m|sm|kn|km|kW|PS|hPa|Bft|s)(?!\p{L}))|(§) /gu;

/** Keeps a number and its unit, and a section sign and its number, on one line. */
export function insertNoBreakSpaces(text: string): string {
  return text.replace(BREAKABLE_SPACE_PATTERN, '$1$2\u00A0');
}
