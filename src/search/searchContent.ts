import { uniq } from 'es-toolkit';
import MiniSearch, { type Query } from 'minisearch';

import { getQuestionNumber } from '@/content/content';
import type { ContentBundle, Question, WikiArticle } from '@/content/schema';

import { createTermPattern, parseQuestionNumber, splitWords } from './queryTerms';

const TITLE_BOOST = 2;
const WORD_BOOSTS = { whole: 8, prefix: 3, infix: 1 };
const MIN_TYPO_TERM_LENGTH = 5;
/** The edit distance that a misspelt term may have, as a fraction of its length. */
const TYPO_TOLERANCE = 0.2;

type SearchableContent = Pick<ContentBundle, 'questions' | 'wikiArticles'>;

/** `id` is the index into `SearchIndex.records`. */
type SearchDocument = { id: number; title: string; detail: string | undefined };

type SearchIndex = {
  records: (Question | WikiArticle)[];
  engine: MiniSearch<SearchDocument>;
  /** Every distinct word of the documents. */
  vocabulary: string[];
};

export type SearchResults = {
  /** Best match first. */
  questions: Question[];
  articles: WikiArticle[];
  /** One pattern per query term, for `segmentText`. */
  patterns: RegExp[];
};

const indexByContent = new WeakMap<SearchableContent, SearchIndex>();

export function isQuestion(record: Question | WikiArticle): record is Question {
  return 'answers' in record;
}

/** Answers are not indexed, because a match would reveal them. */
function createDocument(record: Question | WikiArticle, id: number): SearchDocument {
  if (isQuestion(record)) return { id, title: record.text, detail: record.imageDescription };
  return { id, title: record.title, detail: record.summary };
}

function createIndex({ questions, wikiArticles }: SearchableContent): SearchIndex {
  const records = [...questions, ...wikiArticles];
  const documents = records.map(createDocument);
  const engine = new MiniSearch<SearchDocument>({ fields: ['title', 'detail'], tokenize: splitWords });
  engine.addAll(documents);
  const vocabulary = uniq(documents.flatMap(({ title, detail = '' }) => splitWords(`${title} ${detail}`)));
  return { records, engine, vocabulary };
}

function getIndex(content: SearchableContent): SearchIndex {
  const index = indexByContent.get(content) ?? createIndex(content);
  indexByContent.set(content, index);
  return index;
}

function getWordBoost(word: string, pattern: RegExp): number {
  const match = pattern.exec(word);
  if (match?.index !== 0) return WORD_BOOSTS.infix;
  return match[0] === word ? WORD_BOOSTS.whole : WORD_BOOSTS.prefix;
}

/** The indexed words that contain `term`. If there are none, the words that it may be a misspelling of. */
function expandTerm({ engine, vocabulary }: SearchIndex, term: string): { words: string[]; pattern: RegExp } {
  const pattern = createTermPattern(term);
  const words = vocabulary.filter((word) => pattern.test(word));
  if (words.length > 0 || term.length < MIN_TYPO_TERM_LENGTH) return { words, pattern };

  const similarWords = uniq(engine.search(term, { fuzzy: TYPO_TOLERANCE }).flatMap((result) => result.terms));
  if (similarWords.length === 0) return { words, pattern };
  return { words: similarWords, pattern: new RegExp(`^(?:${similarWords.join('|')})$`, 'i') };
}

/** Finds the records that contain every term of `query`. The first call for a `content` builds its index. */
export function searchContent(content: SearchableContent, query: string): SearchResults {
  const index = getIndex(content);
  const terms = uniq(splitWords(query)).map((term) => expandTerm(index, term));
  const queries = terms.map(({ words, pattern }): Query => ({
    queries: words,
    combineWith: 'OR',
    boostTerm: (word) => getWordBoost(word, pattern),
  }));
  const records = index.engine
    .search({ queries, combineWith: 'AND' }, { boost: { title: TITLE_BOOST } })
    .map((result) => index.records[result.id]);

  const questionNumber = parseQuestionNumber(query);
  const numberMatches = content.questions.filter((question) => getQuestionNumber(question) === questionNumber);
  return {
    questions: uniq([...numberMatches, ...records.filter(isQuestion)]),
    articles: records.filter((record): record is WikiArticle => !isQuestion(record)),
    patterns: terms.map((term) => term.pattern),
  };
}
