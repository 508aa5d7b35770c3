import { type ReactNode, useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { updatePreferences } from '@/preferences/hooks/usePreferences';

import { ExamDateStep } from './ExamDateStep';
import { GoalStep } from './GoalStep';
import { LicenceStep } from './LicenceStep';
import { ReminderStep } from './ReminderStep';
import { WelcomeStep } from './WelcomeStep';

const STEPS = [WelcomeStep, LicenceStep, GoalStep, ExamDateStep, ReminderStep];

export function OnboardingScreen(): ReactNode {
  const [stepIndex, setStepIndex] = useState(0);
  const Step = STEPS[stepIndex];

  useEffect(() => {
    if (stepIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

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
