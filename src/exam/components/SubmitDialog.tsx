import type { ReactNode } from 'react';

import { useServices } from '@/services/ServicesContext';
import { ConfirmDialog } from '@/ui/ConfirmDialog';

import { countAnsweredItems, type RunningAttempt } from '../attempt';
import { submitAttempt } from '../hooks/useExamSession';

function describeUnanswered(unansweredCount: number): string {
  if (unansweredCount === 0) return 'Du hast alle Fragen beantwortet. Nach der Abgabe kannst du nichts mehr ändern.';
  if (unansweredCount === 1) return '1 Frage ist noch offen und zählt als falsch.';
  return `${unansweredCount} Fragen sind noch offen und zählen als falsch.`;
}

export function SubmitDialog({ attempt, onCancel }: { attempt: RunningAttempt; onCancel: () => void }): ReactNode {
  const services = useServices();
  return (
    <ConfirmDialog
      title="Bogen abgeben?"
      message={describeUnanswered(attempt.items.length - countAnsweredItems(attempt))}
      confirmLabel="Jetzt abgeben"
      cancelLabel="Weiter bearbeiten"
      onConfirm={() => submitAttempt(services)}
      onCancel={onCancel}
    />
  );
}
