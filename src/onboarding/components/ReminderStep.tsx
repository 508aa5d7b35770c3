import type { ReactNode } from 'react';

import { ReminderProblemNotice } from '@/reminders/components/ReminderProblemNotice';
import { ReminderTimePicker } from '@/reminders/components/ReminderTimePicker';
import { disableReminder, enableReminder } from '@/reminders/reminderActions';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';

import { OnboardingStep, type StepProps } from './OnboardingStep';

export function ReminderStep({ onNext, ...stepProps }: StepProps): ReactNode {
  const services = useServices();

  async function acceptReminder(): Promise<void> {
    if (await enableReminder(services)) onNext();
  }

  function declineReminder(): void {
    disableReminder();
    onNext();
  }

  return (
    <OnboardingStep
      {...stepProps}
      icon="notifications"
      title="Sollen wir dich erinnern?"
      message="Einmal am Tag, und nur solange dein Tagesziel noch offen ist."
      footer={
        <>
          <Button label="Erinnere mich" onPress={acceptReminder} />
          <Button label="Nicht jetzt" variant="plain" isCompact onPress={declineReminder} />
        </>
      }
    >
      <ReminderProblemNotice />
      <Card>
        <ReminderTimePicker />
      </Card>
    </OnboardingStep>
  );
}
