import { z } from 'zod';

import { examVariantSchema } from './passRule';

export const finishedAttemptSchema = z.object({
  id: z.string(),
  sheetNumber: z.int(),
  variant: examVariantSchema,
  startedAt: z.iso.datetime(),
  finishedAt: z.iso.datetime(),
  status: z.enum(['submitted', 'expired']),
  /** Catalogue answer index by question id, in the order of the sheet. Null means unanswered. */
  answers: z.record(z.string(), z.int().nullable()),
  basicCorrect: z.int(),
  specificCorrect: z.int(),
  passed: z.boolean(),
});

export type FinishedAttempt = z.infer<typeof finishedAttemptSchema>;

export function countCorrectAnswers(attempt: FinishedAttempt): number {
  return attempt.basicCorrect + attempt.specificCorrect;
}

export function countAttemptQuestions(attempt: FinishedAttempt): number {
  return Object.keys(attempt.answers).length;
}
