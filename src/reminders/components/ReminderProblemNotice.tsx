import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { Notice } from '@/ui/Notice';

import { useReminderProblem } from '../hooks/useReminderProblem';

const PERMISSION_TITLE = 'Mitteilungen sind aus';

export function ReminderProblemNotice(): ReactNode {
  const { reminders } = useServices();
  const problem = useReminderProblem();

  useEffect(() => {
    if (problem === 'permissionDenied') AccessibilityInfo.announceForAccessibility(PERMISSION_TITLE);
  }, [problem]);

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
      title={PERMISSION_TITLE}
      message="Erlaube sie in den Einstellungen deines Geräts."
      onPress={() => void reminders.openSystemSettings()}
    />
  );
}
