import { memoize } from 'es-toolkit/function/memoize';
import { once } from 'es-toolkit/function/once';
import createHyphenator, { type HyphenationFunctionSync } from 'hyphen';
import { Children, type ReactNode } from 'react';

import { loadGermanPatterns } from './hyphenationPatterns';

const SOFT_HYPHEN = '\u00AD';

/** Shorter words fit the narrowest text column at 200 % text on 320 points. */
const LONG_WORD_PATTERN = /[A-Za-zÀ-ÖØ-öø-ÿ\u00AD]{9,}/g;
/** In a mail or web address, a hyphen would read as part of the address. */
const ADDRESS_PATTERN = /\w@\w|www\.|:\/\//;

/** A break that would leave only two letters for the next line. */
const FINAL_BREAK_PATTERN = /\u00AD(?=..$)/;

const getHyphenator = once(() => createHyphenator(loadGermanPatterns()) as HyphenationFunctionSync);

const hyphenateWord = memoize((word: string) =>
  word.includes(SOFT_HYPHEN) ? word : getHyphenator()(word).replace(FINAL_BREAK_PATTERN, ''),
);

/** Inserts soft hyphens into long German words. iOS has no automatic hyphenation and would break them at any letter. */
export function hyphenateText(text: string): string {
  return text.replace(/\S+/g, (token) =>
    ADDRESS_PATTERN.test(token) ? token : token.replace(LONG_WORD_PATTERN, hyphenateWord),
  );
}

/** Hyphenates the string children. A nested `Text` hyphenates its own. */
export function hyphenateChildren(children: ReactNode): ReactNode {
  return Children.map(children, (child) => (typeof child === 'string' ? hyphenateText(child) : child));
}

/** Splits `text` into characters, each with the soft hyphen that follows it. */
function splitCharacters(text: string): string[] {
  return text.match(/[^\u00AD]\u00AD?/g) ?? [];
}

/** Hyphenates `segments` as one text, because a word can span several. */
export function hyphenateSegments<Segment extends { text: string }>(segments: Segment[]): Segment[] {
  const characters = splitCharacters(hyphenateText(segments.map(({ text }) => text).join('')));
  return segments.map((segment) => ({
    ...segment,
    text: characters.splice(0, splitCharacters(segment.text).length).join(''),
  }));
}
