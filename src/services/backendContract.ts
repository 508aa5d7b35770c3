import { z } from 'zod';

// The wire format of the backend. The app, the server and the fake all validate with these schemas.

export const FEEDBACK_CATEGORIES = ['questionError', 'wish', 'other'] as const;
export const MIN_FEEDBACK_LENGTH = 10;
export const MAX_FEEDBACK_LENGTH = 2000;

/** Removes NUL, which PostgreSQL rejects in `text` columns, and surrounding whitespace. */
export function normalizeFeedbackText(text: string): string {
  return text.replaceAll('\0', '').trim();
}

/** Length of the normalized text in code points, so a surrogate pair counts once. */
export function getFeedbackLength(text: string): number {
  return Array.from(normalizeFeedbackText(text)).length;
}

export function getFeedbackLengthError(text: string): 'tooShort' | 'tooLong' | undefined {
  const length = getFeedbackLength(text);
  if (length < MIN_FEEDBACK_LENGTH) return 'tooShort';
  if (length > MAX_FEEDBACK_LENGTH) return 'tooLong';
  return undefined;
}

export const feedbackMessageSchema = z.object({
  id: z.uuid(),
  category: z.enum(FEEDBACK_CATEGORIES),
  text: z
    .string()
    .overwrite(normalizeFeedbackText)
    .refine((text) => getFeedbackLengthError(text) === undefined, {
      error: `Expected ${MIN_FEEDBACK_LENGTH} to ${MAX_FEEDBACK_LENGTH} characters`,
    }),
  questionId: z
    .string()
    .regex(/^[BS]-\d{1,4}$/, { error: 'Expected a question id such as S-142' })
    .optional(),
  createdAt: z.iso.datetime({ offset: true }),
});

export const contentVersionResponseSchema = z.object({ version: z.int().nonnegative() });

export const feedbackResponseSchema = z.object({ id: z.string() });

/** The error body for input that can never succeed. `field` is `body` if no single field is at fault. */
export const invalidInputResponseSchema = z.object({
  error: z.literal('invalid_input'),
  field: z.string(),
  message: z.string(),
});

export type FeedbackMessage = z.infer<typeof feedbackMessageSchema>;
export type FeedbackCategory = FeedbackMessage['category'];
export type InvalidInputResponse = z.infer<typeof invalidInputResponseSchema>;
