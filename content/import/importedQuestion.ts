import * as v from 'valibot';

import { integerSchema } from '../../src/services/validation';

export const importedQuestionSchema = v.object({
  number: integerSchema,
  text: v.string(),
  /** In catalogue order, so the correct answer is at index 0. */
  answers: v.array(v.string()),
});

export type ImportedQuestion = v.InferOutput<typeof importedQuestionSchema>;

export const ANSWER_LETTERS = ['a', 'b', 'c', 'd'];
