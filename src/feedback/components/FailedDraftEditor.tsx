import type { ReactNode } from 'react';

import { useServices } from '@/services/ServicesContext';
import { Notice } from '@/ui/Notice';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { useHardwareBack } from '@/ui/useHardwareBack';

import { submitFeedback } from '../delivery';
import type { FeedbackDraft } from '../drafts';
import { deleteDraft, updateDraft } from '../hooks/useFeedbackDrafts';
import { FeedbackForm } from './FeedbackForm';

const REJECTION_REASONS: Partial<Record<string, string>> = {
  text: 'Dein Text wurde nicht angenommen. Ändere ihn und sende ihn noch einmal.',
  body: 'Deine Nachricht war zu groß oder nicht lesbar. Kürze sie und sende sie noch einmal.',
  category: 'Die Kategorie wurde nicht angenommen. Wähle bitte eine andere.',
  questionId: 'Die angehängte Frage wurde nicht angenommen. Nenne ihre Nummer bitte im Text.',
};
const DEFAULT_REJECTION_REASON = 'Deine Nachricht wurde nicht angenommen. Sende sie bitte noch einmal.';

type FailedDraftEditorProps = { draft: FeedbackDraft; onSubmitted: (draftId: string) => void; onBack: () => void };

/** Edits go straight into the stored draft. Submitting replaces it by a new one. */
export function FailedDraftEditor({ draft, onSubmitted, onBack }: FailedDraftEditorProps): ReactNode {
  const services = useServices();
  const { category, text, rejectedField = '' } = draft;
  const questionId = rejectedField === 'questionId' ? undefined : draft.questionId;
  useHardwareBack(onBack);

  function resubmitDraft(): void {
    onSubmitted(submitFeedback(services, { category, text, questionId }));
    deleteDraft(draft.id);
  }

  return (
    <FeedbackForm
      header={<ScreenHeader title="Nachricht bearbeiten" onDismiss={onBack} />}
      notice={
        <Notice
          icon="alert-circle"
          tone="incorrect"
          message={REJECTION_REASONS[rejectedField] ?? DEFAULT_REJECTION_REASON}
        />
      }
      questionId={questionId}
      input={{ category, text }}
      onChange={(input) => updateDraft(draft.id, input)}
      onSubmit={resubmitDraft}
    />
  );
}
