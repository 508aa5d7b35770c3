import * as v from 'valibot';

import { createRecordSchema, integerSchema, utcTimestampSchema } from '@/services/validation';

import { examVariantSchema } from './passRule';

export const finishedAttemptSchema = v.object({
  id: v.string(),
  sheetNumber: integerSchema,
  variant: examVariantSchema,
  startedAt: utcTimestampSchema,
  finishedAt: utcTimestampSchema,
  status: v.picklist(['submitted', 'expired']),
  /** Catalogue answer index by question id, in the order of the sheet. Null means unanswered. */
  answers: createRecordSchema(v.nullable(integerSchema)),
  basicCorrect: integerSchema,
  specificCorrect: integerSchema,
  passed: v.boolean(),
});

export type FinishedAttempt = v.InferOutput<typeof finishedAttemptSchema>;

export function countCorrectAnswers(attempt: FinishedAttempt): number {
  return attempt.basicCorrect + attempt.specificCorrect;
}

export function countAttemptQuestions(attempt: FinishedAttempt): number {
  return Object.keys(attempt.answers).length;
}
