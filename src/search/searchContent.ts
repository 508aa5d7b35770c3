import { partition } from 'es-toolkit/array/partition';
import { uniq } from 'es-toolkit/array/uniq';
import MiniSearch, { type Query } from 'minisearch';

import { getQuestionNumber } from '@/content/content';
import type { ContentBundle, Question, WikiArticle } from '@/content/schema';

import { getArticleText } from './articlePassages';
import { createTermPattern, getWordBoost, parseQuestionNumber, splitWords } from './queryTerms';

const HEAD_FIELDS = ['title', 'detail'];
const ALL_FIELDS = [...HEAD_FIELDS, 'body'];
const FIELD_BOOSTS = { title: 2, detail: 1, body: 0.25 };
/** A query of only shorter terms matches nearly every article body. */
const MIN_BODY_TERM_LENGTH = 3;
const MIN_TYPO_TERM_LENGTH = 5;
/** The edit distance that a misspelt term may have, as a fraction of its length. */
const TYPO_TOLERANCE = 0.2;

type SearchableContent = Pick<ContentBundle, 'questions' | 'wikiArticles'>;

/** `id` is the index into `SearchIndex.records`. */
type SearchDocument = { id: number; title: string; detail?: string; body?: string };

type SearchIndex = {
  records: (Question | WikiArticle)[];
  engine: MiniSearch<SearchDocument>;
  /** Every distinct word of the documents. */
  vocabulary: string[];
};

export type SearchResults = {
  /** Best match first. */
  questions: Question[];
  /** Articles whose title and summary contain every term. */
  articles: WikiArticle[];
  /** The other matching articles. */
  bodyMatches: WikiArticle[];
  /** One pattern per query term, for `segmentText`. */
  patterns: RegExp[];
};

const indexByContent = new WeakMap<SearchableContent, SearchIndex>();

export function isQuestion(record: Question | WikiArticle): record is Question {
  return 'answers' in record;
}

/** Answers and explanations are not indexed, because a match would reveal the answer. */
function createDocument(record: Question | WikiArticle, id: number): SearchDocument {
  if (isQuestion(record)) return { id, title: record.text, detail: record.imageDescription };
  return { id, title: record.title, detail: record.summary, body: getArticleText(record) };
}

function createIndex({ questions, wikiArticles }: SearchableContent): SearchIndex {
  const records = [...questions, ...wikiArticles];
  const documents = records.map(createDocument);
  const engine = new MiniSearch<SearchDocument>({ fields: ALL_FIELDS, tokenize: splitWords });
  engine.addAll(documents);
  const vocabulary = uniq(
    documents.flatMap(({ title, detail = '', body = '' }) => splitWords(`${title} ${detail} ${body}`)),
  );
  return { records, engine, vocabulary };
}

/** Builds the index of `content` on the first call and returns the cached one afterwards. */
export function prepareSearchIndex(content: SearchableContent): SearchIndex {
  const index = indexByContent.get(content) ?? createIndex(content);
  indexByContent.set(content, index);
  return index;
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

function matchesTitleOrSummary({ title, summary }: WikiArticle, patterns: RegExp[]): boolean {
  const words = splitWords(`${title} ${summary}`);
  return patterns.every((pattern) => words.some((word) => pattern.test(word)));
}

/** Finds the records that contain every term of `query`. It builds the index unless `prepareSearchIndex` has. */
export function searchContent(content: SearchableContent, query: string): SearchResults {
  const index = prepareSearchIndex(content);
  const queryWords = uniq(splitWords(query));
  const terms = queryWords.map((term) => expandTerm(index, term));
  const patterns = terms.map((term) => term.pattern);
  const queries = terms.map(({ words, pattern }): Query => ({
    queries: words,
    combineWith: 'OR',
    boostTerm: (word) => getWordBoost(word, pattern),
  }));
  const includesBody = queryWords.some((word) => word.length >= MIN_BODY_TERM_LENGTH);
  const records = index.engine
    .search({ queries, combineWith: 'AND' }, { fields: includesBody ? ALL_FIELDS : HEAD_FIELDS, boost: FIELD_BOOSTS })
    .map((result) => index.records[result.id]);

  const questionNumber = parseQuestionNumber(query);
  const numberMatches = content.questions.filter((question) => getQuestionNumber(question) === questionNumber);
  const [articles, bodyMatches] = partition(
    records.filter((record): record is WikiArticle => !isQuestion(record)),
    (article) => matchesTitleOrSummary(article, patterns),
  );
  return { questions: uniq([...numberMatches, ...records.filter(isQuestion)]), articles, bodyMatches, patterns };
}
