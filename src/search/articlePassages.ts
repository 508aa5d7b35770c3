import { maxBy } from 'es-toolkit/array/maxBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { WikiArticle } from '@/content/schema';

import { getWordBoost, splitWords } from './queryTerms';

/** Images, the markers of headings and list items, and bold. */
const MARKUP_PATTERN = /!\[.*\]\(.*\)|^(?:#+|-|\d+\.) |\*\*/gm;
/** Two letters before the full stop keep "z. B." and ordinal numbers inside their sentence. */
const PASSAGE_BOUNDARY_PATTERN = /\n+|(?<=\p{L}{2}[.!?]) (?=\p{Lu})/u;

/** The body and the mnemonic as plain text. */
export function getArticleText({ bodyMarkdown, mnemonic }: WikiArticle): string {
  return `${bodyMarkdown.replace(MARKUP_PATTERN, '').trim()}\n${mnemonic}`;
}

function scorePassage(passage: string, patterns: readonly RegExp[]): number {
  const words = splitWords(passage);
  return sumBy(patterns, (pattern) => Math.max(0, ...words.map((word) => getWordBoost(word, pattern))));
}

/** The sentence, heading or list item that matches `patterns` best. Of equal ones, the first. */
export function findBestPassage(article: WikiArticle, patterns: readonly RegExp[]): string {
  const passages = getArticleText(article).split(PASSAGE_BOUNDARY_PATTERN);
  return maxBy(passages, (passage) => scorePassage(passage, patterns)) ?? article.summary;
}
