import { sortBy } from 'es-toolkit/array/sortBy';

import type { ContentBundle, Question, Topic, WikiArticle } from './schema';

/** A bundle with its lookup tables. */
export type Content = ContentBundle & {
  questionsById: ReadonlyMap<string, Question>;
  topicsById: ReadonlyMap<string, Topic>;
  articlesById: ReadonlyMap<string, WikiArticle>;
};

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function indexContent(bundle: ContentBundle): Content {
  return {
    ...bundle,
    topics: sortBy(bundle.topics, ['order']),
    questionsById: indexById(bundle.questions),
    topicsById: indexById(bundle.topics),
    articlesById: indexById(bundle.wikiArticles),
  };
}

/** The questions with the given ids, in that order. Ids that the content lacks are skipped. */
export function findQuestions(content: Content, questionIds: readonly string[]): Question[] {
  return questionIds.flatMap((questionId) => content.questionsById.get(questionId) ?? []);
}

/** The catalogue number: 142 for "S-142". */
export function getQuestionNumber(question: Question): number {
  return Number(question.id.slice(2));
}
