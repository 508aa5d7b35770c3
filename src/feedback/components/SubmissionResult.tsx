import { type ReactNode, useEffect } from 'react';

import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { closeScreen } from '@/ui/navigation';
import { announceOutcome } from '@/ui/outcome';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';

import type { FeedbackDraft } from '../drafts';
import { useDeliveryStatus } from '../hooks/useDeliveryStatus';
import { DraftList } from './DraftList';

type SubmissionResultProps = { draft: FeedbackDraft; onCompose: () => void; onEdit: (draftId: string) => void };

/** Follows the delivery of the draft that was just submitted. */
export function SubmissionResult({ draft, onCompose, onEdit }: SubmissionResultProps): ReactNode {
  const { state, icon, tone, title, message } = useDeliveryStatus(draft);

  useEffect(() => {
    if (state !== 'sending') announceOutcome(state !== 'failed', message);
  }, [state, message]);

  return (
    <Screen
      presentation="sheet"
      header={<ScreenHeader dismiss="close" title="Feedback" />}
      footer={
        state === 'failed' ? (
          <Button label="Nachricht bearbeiten" onPress={() => onEdit(draft.id)} />
        ) : (
          <Button label="Fertig" onPress={closeScreen} />
        )
      }
    >
      <EmptyState icon={icon} tone={tone} title={title} message={message} />
      <Button label="Neue Nachricht" icon="create-outline" variant="plain" onPress={onCompose} />
      <DraftList onEdit={onEdit} />
    </Screen>
  );
}
