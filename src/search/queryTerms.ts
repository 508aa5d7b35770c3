const WORD_PATTERN = /[\p{L}\p{N}]+/gu;
/** Shorter terms occur inside too many words, so they match only at the start of one. */
const MIN_INFIX_LENGTH = 3;
const WORD_BOOSTS = { whole: 8, prefix: 3, infix: 1 };

const TRANSLITERATIONS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' };

/** What a transliterated spelling can stand for. "öe?" lets "boen" find "Böen". */
const SPELLING_PATTERNS: Record<string, string> = {
  ae: '(?:ae|äe?)',
  oe: '(?:oe|öe?)',
  ue: '(?:ue|üe?)',
  ss: '(?:ss|ßs?)',
  a: '[aä]',
  o: '[oö]',
  u: '[uü]',
  s: '[sß]',
};

/** Lower-case words. Every other character is a separator, so none has a special meaning. */
export function splitWords(text: string): string[] {
  return text.normalize('NFC').toLowerCase().match(WORD_PATTERN) ?? [];
}

/** Matches `term`, a result of `splitWords`, inside one word and in any spelling of its umlauts and ß. */
export function createTermPattern(term: string): RegExp {
  const source = term
    .replace(/[äöüß]/g, (letter) => TRANSLITERATIONS[letter])
    .replace(/[aou]e?|ss?/g, (spelling) => SPELLING_PATTERNS[spelling]);
  const isWordStartOnly = term.length < MIN_INFIX_LENGTH || /^\d/.test(term);
  return new RegExp(isWordStartOnly ? `^${source}` : source, 'i');
}

/** The weight of a match of `pattern` in `word`, or 0 without a match. */
export function getWordBoost(word: string, pattern: RegExp): number {
  const match = pattern.exec(word);
  if (!match) return 0;
  if (match.index > 0) return WORD_BOOSTS.infix;
  return match[0] === word ? WORD_BOOSTS.whole : WORD_BOOSTS.prefix;
}

/** The number in a query such as "142", "S-142", "Frage 142" or "Nr. 142". */
export function parseQuestionNumber(query: string): number | undefined {
  const match = /^(?:frage ?)?(?:nr ?|nummer ?|[bs] ?)?(\d+)$/.exec(splitWords(query).join(' '));
  return match ? Number(match[1]) : undefined;
}

export type TextSegment = { text: string; isMatch: boolean };

/** Splits `text` into the parts that the term patterns match and the parts between them. */
export function segmentText(text: string, patterns: readonly RegExp[]): TextSegment[] {
  const isMatchByIndex = new Array<boolean>(text.length).fill(false);
  for (const word of text.matchAll(WORD_PATTERN)) {
    for (const pattern of patterns) {
      const match = pattern.exec(word[0]);
      if (match) isMatchByIndex.fill(true, word.index + match.index, word.index + match.index + match[0].length);
    }
  }

  const segments: TextSegment[] = [];
  isMatchByIndex.forEach((isMatch, index) => {
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += text[index];
    else segments.push({ text: text[index], isMatch });
  });
  return segments;
}
