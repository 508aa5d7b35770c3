import { omit } from 'es-toolkit/object/omit';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import * as v from 'valibot';

import { integerSchema } from '@/services/validation';
import { formatCount } from '@/ui/format';

import type { ContentBundle } from '../schema';

const recordChangesSchema = v.object({
  addedCount: integerSchema,
  changedCount: integerSchema,
  removedCount: integerSchema,
});

export const contentChangesSchema = v.object({
  questions: recordChangesSchema,
  articles: recordChangesSchema,
  scenarios: recordChangesSchema,
});

type RecordChanges = v.InferOutput<typeof recordChangesSchema>;
export type ContentChanges = v.InferOutput<typeof contentChangesSchema>;

function compareRecords(previousRecords: { id: string }[], nextRecords: { id: string }[]): RecordChanges {
  const previousById = new Map(previousRecords.map((record) => [record.id, record]));
  const keptRecords = nextRecords.filter((record) => previousById.has(record.id));
  return {
    addedCount: nextRecords.length - keptRecords.length,
    changedCount: keptRecords.filter((record) => !isEqual(record, previousById.get(record.id))).length,
    removedCount: previousRecords.length - keptRecords.length,
  };
}

/** Each question with its figure and without `contentVersion`, which every build rewrites. */
function getComparableQuestions({ questions, images }: ContentBundle): { id: string }[] {
  return questions.map((question) => ({
    ...omit(question, ['contentVersion']),
    image: question.imageRef && images[question.imageRef],
  }));
}

export function compareContent(previous: ContentBundle, next: ContentBundle): ContentChanges {
  return {
    questions: compareRecords(getComparableQuestions(previous), getComparableQuestions(next)),
    articles: compareRecords(previous.wikiArticles, next.wikiArticles),
    scenarios: compareRecords(previous.scenarios, next.scenarios),
  };
}

/** "2 neue Fragen und 1 überarbeiteter Artikel." */
export function formatContentChanges({ questions, articles, scenarios }: ContentChanges): string {
  const countsWithNouns: [number, string, string][] = [
    [questions.addedCount, 'neue Frage', 'neue Fragen'],
    [questions.changedCount, 'überarbeitete Frage', 'überarbeitete Fragen'],
    [questions.removedCount, 'gestrichene Frage', 'gestrichene Fragen'],
    [articles.addedCount, 'neuer Artikel', 'neue Artikel'],
    [articles.changedCount, 'überarbeiteter Artikel', 'überarbeitete Artikel'],
    [scenarios.addedCount, 'neue Lichterübung', 'neue Lichterübungen'],
    [scenarios.changedCount, 'überarbeitete Lichterübung', 'überarbeitete Lichterübungen'],
  ];
  const phrases = countsWithNouns.filter(([count]) => count > 0).map((parts) => formatCount(...parts));
  const lastPhrase = phrases.pop() ?? 'Kleine Verbesserungen';
  return phrases.length > 0 ? `${phrases.join(', ')} und ${lastPhrase}.` : `${lastPhrase}.`;
}
