import type { FeedbackCategory } from '../services/backendContract';

/** Shown in the form and in the subject of the feedback mail. */
export const FEEDBACK_CATEGORY_LABELS: Record<FeedbackCategory, string> = {
  questionError: 'Fehler in Frage',
  wish: 'Wunsch',
  other: 'Sonstiges',
};
