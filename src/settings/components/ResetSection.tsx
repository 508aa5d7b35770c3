import { type ReactNode, useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { announceOutcome } from '@/ui/outcome';

import { resetProgress } from '../resetProgress';

const SUCCESS_MESSAGE = 'Dein Lernstand ist zurückgesetzt.';

export function ResetSection(): ReactNode {
  const services = useServices();
  const [status, setStatus] = useState<'idle' | 'confirming' | 'done'>('idle');

  function confirmReset(): void {
    resetProgress(services);
    setStatus('done');
    announceOutcome(true, SUCCESS_MESSAGE);
  }

  if (status === 'done') return <Notice icon="checkmark-circle" tone="correct" message={SUCCESS_MESSAGE} />;
  return (
    <>
      <ListGroup>
        <ListRow icon="trash" tone="incorrect" title="Lernstand zurücksetzen" onPress={() => setStatus('confirming')} />
      </ListGroup>
      {status === 'confirming' && (
        <ConfirmDialog
          title="Von vorn anfangen?"
          message="Endgültig gelöscht werden Stufen, Fehler, Merkliste, Prüfungen, Navigationsaufgaben und Serie. Dein Abo und deine Einstellungen bleiben erhalten."
          confirmLabel="Lernstand löschen"
          isDestructive
          onConfirm={confirmReset}
          onCancel={() => setStatus('idle')}
        />
      )}
    </>
  );
}
