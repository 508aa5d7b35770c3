import * as v from 'valibot';

import { nonArraySchema, nonNegativeIntegerSchema, timestampSchema, uuidSchema } from './validation';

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

export const feedbackMessageSchema = v.pipe(
  nonArraySchema,
  v.object({
    id: uuidSchema,
    category: v.picklist(FEEDBACK_CATEGORIES),
    text: v.pipe(
      v.string(),
      v.transform(normalizeFeedbackText),
      v.check(
        (text) => getFeedbackLengthError(text) === undefined,
        `Expected ${MIN_FEEDBACK_LENGTH} to ${MAX_FEEDBACK_LENGTH} characters`,
      ),
    ),
    questionId: v.optional(v.pipe(v.string(), v.regex(/^[BS]-\d{1,4}$/, 'Expected a question id such as S-142'))),
    createdAt: timestampSchema,
  }),
);

export const contentVersionResponseSchema = v.object({ version: nonNegativeIntegerSchema });

export const feedbackResponseSchema = v.object({ id: v.string() });

/** The error body for input that can never succeed. `field` is `body` if no single field is at fault. */
export const invalidInputResponseSchema = v.object({
  error: v.literal('invalid_input'),
  field: v.string(),
  message: v.string(),
});

export type FeedbackMessage = v.InferOutput<typeof feedbackMessageSchema>;
export type FeedbackCategory = FeedbackMessage['category'];
export type InvalidInputResponse = v.InferOutput<typeof invalidInputResponseSchema>;
