import { type ReactNode, useState } from 'react';

import { updatePreferences } from '@/preferences/hooks/usePreferences';
import { useHardwareBack } from '@/ui/useHardwareBack';

import { ExamDateStep } from './ExamDateStep';
import { GoalStep } from './GoalStep';
import { LicenceStep } from './LicenceStep';
import { ReminderStep } from './ReminderStep';
import { WelcomeStep } from './WelcomeStep';

const STEPS = [WelcomeStep, LicenceStep, GoalStep, ExamDateStep, ReminderStep];

export function OnboardingScreen(): ReactNode {
  const [stepIndex, setStepIndex] = useState(0);
  const Step = STEPS[stepIndex];

  useHardwareBack(stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined);

  function showNextStep(): void {
    if (stepIndex < STEPS.length - 1) setStepIndex(stepIndex + 1);
    else updatePreferences({ hasCompletedOnboarding: true });
  }

  return (
    <Step
      stepNumber={stepIndex}
      stepCount={STEPS.length - 1}
      onBack={() => setStepIndex(stepIndex - 1)}
      onNext={showNextStep}
    />
  );
}
