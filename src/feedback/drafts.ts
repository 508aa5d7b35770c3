import * as v from 'valibot';

import { FEEDBACK_CATEGORIES } from '@/services/backendContract';

const MAX_SENT_DRAFT_COUNT = 20;

export const feedbackInputSchema = v.object({ category: v.picklist(FEEDBACK_CATEGORIES), text: v.string() });

// Looser than the wire format: a failed draft holds whatever the learner is typing.
export const feedbackDraftSchema = v.object({
  ...feedbackInputSchema.entries,
  id: v.string(),
  questionId: v.optional(v.string()),
  createdAt: v.string(),
  status: v.picklist(['queued', 'sent', 'failed']),
  /** The field that the server named for a failed draft. */
  rejectedField: v.optional(v.string()),
});

export type FeedbackInput = v.InferOutput<typeof feedbackInputSchema>;
export type FeedbackDraft = v.InferOutput<typeof feedbackDraftSchema>;

/** Drops the oldest sent drafts. Queued and failed drafts are never dropped. `drafts` is in submission order. */
export function pruneSentDrafts(drafts: FeedbackDraft[]): FeedbackDraft[] {
  const obsoleteDrafts = drafts.filter((draft) => draft.status === 'sent').slice(0, -MAX_SENT_DRAFT_COUNT);
  return drafts.filter((draft) => !obsoleteDrafts.includes(draft));
}
