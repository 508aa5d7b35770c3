import { omit } from 'es-toolkit/object/omit';

import { createRecordSchema } from '@/services/validation';
import { createPersistentStore, updateStore, useStoreValue } from '@/storage/persistentStore';

import { type FeedbackInput, feedbackInputSchema } from '../drafts';

const GENERAL_INPUT_KEY = 'general';

/** Unsubmitted form input by question id, so it survives a dismissed sheet and a restart. */
export const feedbackInputStore = createPersistentStore<Record<string, FeedbackInput>>({
  name: 'feedbackInput',
  version: 1,
  schema: createRecordSchema(feedbackInputSchema),
  initialValue: {},
});

export function useFeedbackInput(questionId: string | undefined): FeedbackInput {
  const input: FeedbackInput | undefined = useStoreValue(feedbackInputStore)[questionId ?? GENERAL_INPUT_KEY];
  return input ?? { category: questionId ? 'questionError' : 'wish', text: '' };
}

export function saveFeedbackInput(questionId: string | undefined, input: FeedbackInput): void {
  updateStore(feedbackInputStore, (inputs) => ({ ...inputs, [questionId ?? GENERAL_INPUT_KEY]: input }));
}

export function clearFeedbackInput(questionId: string | undefined): void {
  updateStore(feedbackInputStore, (inputs) => omit(inputs, [questionId ?? GENERAL_INPUT_KEY]));
}
