import { z } from 'zod';

export const importedQuestionSchema = z.object({
  number: z.number().int(),
  text: z.string(),
  /** In catalogue order, so the correct answer is at index 0. */
  answers: z.array(z.string()),
});

export type ImportedQuestion = z.infer<typeof importedQuestionSchema>;

export const ANSWER_LETTERS = ['a', 'b', 'c', 'd'];
