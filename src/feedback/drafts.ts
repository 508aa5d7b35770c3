import { z } from 'zod';

import { FEEDBACK_CATEGORIES } from '@/services/backendContract';

const MAX_SENT_DRAFT_COUNT = 20;

export const feedbackInputSchema = z.object({ category: z.enum(FEEDBACK_CATEGORIES), text: z.string() });

// Looser than the wire format: a failed draft holds whatever the learner is typing.
export const feedbackDraftSchema = feedbackInputSchema.extend({
  id: z.string(),
  questionId: z.string().optional(),
  createdAt: z.string(),
  status: z.enum(['queued', 'sent', 'failed']),
  /** The field that the server named for a failed draft. */
  rejectedField: z.string().optional(),
});

export type FeedbackInput = z.infer<typeof feedbackInputSchema>;
export type FeedbackDraft = z.infer<typeof feedbackDraftSchema>;

/** Drops the oldest sent drafts. Queued and failed drafts are never dropped. `drafts` is in submission order. */
export function pruneSentDrafts(drafts: FeedbackDraft[]): FeedbackDraft[] {
  const obsoleteDrafts = drafts.filter((draft) => draft.status === 'sent').slice(0, -MAX_SENT_DRAFT_COUNT);
  return drafts.filter((draft) => !obsoleteDrafts.includes(draft));
}
