import { type ReactNode, useState } from 'react';

import { useContent } from '@/content/hooks/useContent';
import { useIsOnline } from '@/services/connectivity';
import { useServices } from '@/services/ServicesContext';
import { Notice } from '@/ui/Notice';
import { ScreenHeader } from '@/ui/ScreenHeader';

import { submitFeedback } from '../delivery';
import { useFeedbackDrafts } from '../hooks/useFeedbackDrafts';
import { clearFeedbackInput, saveFeedbackInput, useFeedbackInput } from '../hooks/useFeedbackInput';
import { DraftList } from './DraftList';
import { FailedDraftEditor } from './FailedDraftEditor';
import { FeedbackForm } from './FeedbackForm';
import { SubmissionResult } from './SubmissionResult';

type DraftSelection = { view: 'result' | 'editor'; draftId: string };

/** Shows the form unless a draft is selected. A `requestedQuestionId` that the content lacks is ignored. */
export function FeedbackScreen({ requestedQuestionId = '' }: { requestedQuestionId?: string }): ReactNode {
  const services = useServices();
  const isOnline = useIsOnline();
  const questionId = useContent().questionsById.get(requestedQuestionId)?.id;
  const input = useFeedbackInput(questionId);
  const [selection, setSelection] = useState<DraftSelection>();
  const selectedDraft = useFeedbackDrafts().find((draft) => draft.id === selection?.draftId);

  const showForm = (): void => setSelection(undefined);
  const showResult = (draftId: string): void => setSelection({ view: 'result', draftId });
  const showEditor = (draftId: string): void => setSelection({ view: 'editor', draftId });

  function submitInput(): void {
    showResult(submitFeedback(services, { ...input, questionId }));
    clearFeedbackInput(questionId);
  }

  if (selectedDraft && selection?.view === 'editor') {
    return <FailedDraftEditor draft={selectedDraft} onSubmitted={showResult} onBack={showForm} />;
  }
  if (selectedDraft) {
    return <SubmissionResult draft={selectedDraft} onCompose={showForm} onEdit={showEditor} />;
  }
  return (
    <FeedbackForm
      header={<ScreenHeader dismiss="close" title={questionId ? 'Fehler melden' : 'Feedback'} />}
      notice={
        !isOnline && (
          <Notice
            icon="cloud-offline"
            message="Du bist offline. Wir speichern deine Nachricht und senden sie später."
          />
        )
      }
      questionId={questionId}
      input={input}
      onChange={(nextInput) => saveFeedbackInput(questionId, nextInput)}
      onSubmit={submitInput}
    >
      <DraftList onEdit={showEditor} />
    </FeedbackForm>
  );
}
