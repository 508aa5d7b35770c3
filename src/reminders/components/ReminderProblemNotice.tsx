import type { ReactNode } from 'react';

import { useServices } from '@/services/ServicesContext';
import { Notice } from '@/ui/Notice';

import { useReminderProblem } from '../hooks/useReminderProblem';

export function ReminderProblemNotice(): ReactNode {
  const { reminders } = useServices();
  const problem = useReminderProblem();
  if (problem === undefined) return null;
  if (problem === 'schedulingFailed') {
    return (
      <Notice
        icon="alert-circle"
        tone="incorrect"
        message="Die Erinnerung ließ sich nicht einrichten. Schalte sie bitte neu ein."
      />
    );
  }
  return (
    <Notice
      icon="notifications-off"
      tone="highlight"
      title="Mitteilungen sind aus"
      message="Tippe hier und erlaube sie in den Systemeinstellungen."
      onPress={() => void reminders.openSystemSettings()}
    />
  );
}
