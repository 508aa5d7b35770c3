import * as v from 'valibot';

import { createPersistentStore, getStoreValue, updateStore, useStoreValue } from '@/storage/persistentStore';

import { type FeedbackDraft, feedbackDraftSchema, pruneSentDrafts } from '../drafts';

export const feedbackDraftsStore = createPersistentStore<FeedbackDraft[]>({
  name: 'feedbackDrafts',
  version: 1,
  schema: v.array(feedbackDraftSchema),
  initialValue: [],
});

/** In submission order. */
export function useFeedbackDrafts(): FeedbackDraft[] {
  return useStoreValue(feedbackDraftsStore);
}

export function getQueuedDrafts(): FeedbackDraft[] {
  return getStoreValue(feedbackDraftsStore).filter((draft) => draft.status === 'queued');
}

export function addDraft(draft: FeedbackDraft): void {
  updateStore(feedbackDraftsStore, (drafts) => pruneSentDrafts([...drafts, draft]));
}

export function updateDraft(draftId: string, changes: Partial<FeedbackDraft>): void {
  updateStore(feedbackDraftsStore, (drafts) =>
    drafts.map((draft) => (draft.id === draftId ? { ...draft, ...changes } : draft)),
  );
}

export function deleteDraft(draftId: string): void {
  updateStore(feedbackDraftsStore, (drafts) => drafts.filter((draft) => draft.id !== draftId));
}
