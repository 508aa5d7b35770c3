import { format } from 'date-fns/format';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { FEEDBACK_CATEGORY_LABELS } from '../categoryLabels';
import { flushFeedbackQueue } from '../delivery';
import type { FeedbackDraft } from '../drafts';
import { useDeliveryStatus } from '../hooks/useDeliveryStatus';
import { deleteDraft } from '../hooks/useFeedbackDrafts';

type DraftCardProps = { draft: FeedbackDraft; onEdit: (draftId: string) => void };

export function DraftCard({ draft, onEdit }: DraftCardProps): ReactNode {
  const services = useServices();
  const { state, icon, tone, label } = useDeliveryStatus(draft);
  const details = [
    FEEDBACK_CATEGORY_LABELS[draft.category],
    draft.questionId && `Frage ${draft.questionId.slice(2)}`,
    format(draft.createdAt, 'dd.MM.yyyy'),
  ];
  return (
    <Card>
      <Row>
        <Icon name={icon} size={18} color={tone} />
        <Text variant="secondaryStrong" color={tone} style={styles.statusLabel}>
          {label}
        </Text>
      </Row>
      <Text variant="answer" numberOfLines={4}>
        {draft.text}
      </Text>
      <Text variant="secondary" color="textSecondary">
        {details.filter(Boolean).join(' · ')}
      </Text>
      {state === 'unreachable' && (
        <Button label="Jetzt senden" variant="secondary" isCompact onPress={() => void flushFeedbackQueue(services)} />
      )}
      {state === 'failed' && <FailedDraftActions draft={draft} onEdit={onEdit} />}
    </Card>
  );
}

function FailedDraftActions({ draft, onEdit }: DraftCardProps): ReactNode {
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  return (
    <>
      <Row style={styles.actions}>
        <Button
          label="Bearbeiten"
          variant="secondary"
          isCompact
          style={styles.action}
          onPress={() => onEdit(draft.id)}
        />
        <Button
          label="Löschen"
          variant="destructive"
          isCompact
          style={styles.action}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </Row>
      {isConfirmingDeletion && (
        <ConfirmDialog
          title="Nachricht löschen?"
          message="Sie ist nicht bei uns angekommen und geht dann verloren."
          confirmLabel="Nachricht löschen"
          isDestructive
          onConfirm={() => deleteDraft(draft.id)}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  statusLabel: { flex: 1 },
  actions: { flexWrap: 'wrap', rowGap: spacing.sm, marginTop: spacing.xs },
  action: { flexGrow: 1 },
});
