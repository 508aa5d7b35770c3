import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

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
          <Button label="Nachricht bearbeiten" maxFontSizeMultiplier={1.4} onPress={() => onEdit(draft.id)} />
        ) : (
          <Button label="Fertig" onPress={closeScreen} />
        )
      }
    >
      <View style={styles.status}>
        {/* The wrapper keeps EmptyState from growing, so the button stays next to its message. */}
        <View>
          <EmptyState icon={icon} tone={tone} title={title} message={message} />
        </View>
        <Button
          label="Neue Nachricht"
          icon="create-outline"
          variant="secondary"
          isCompact
          onPress={onCompose}
          style={styles.composeButton}
        />
      </View>
      <DraftList onEdit={onEdit} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, justifyContent: 'center' },
  composeButton: { alignSelf: 'center' },
});
