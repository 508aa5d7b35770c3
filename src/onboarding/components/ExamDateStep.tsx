import type { ReactNode } from 'react';

import { updatePreferences, usePreferences } from '@/preferences/hooks/usePreferences';
import { MonthCalendar } from '@/readiness/components/MonthCalendar';
import { useStudyPlan } from '@/readiness/hooks/useStudyPlan';
import { describeEffort, formatCountdown } from '@/readiness/wording';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import { OnboardingStep, type StepProps } from './OnboardingStep';

export function ExamDateStep({ onNext, ...stepProps }: StepProps): ReactNode {
  const { examDate } = usePreferences();
  const plan = useStudyPlan();
  return (
    <OnboardingStep
      {...stepProps}
      icon="calendar"
      title="Wann ist Prüfung?"
      message="Mit Termin bekommst du einen Lernplan."
      footer={
        <Button
          label={examDate === null ? 'Ohne Termin weiter' : 'Weiter'}
          variant={examDate === null ? 'secondary' : 'primary'}
          onPress={onNext}
        />
      }
    >
      <MonthCalendar selectedDayKey={examDate} onSelect={(dayKey) => updatePreferences({ examDate: dayKey })} />
      {plan?.kind === 'upcoming' && <Notice icon="flag" title={formatCountdown(plan)} message={describeEffort(plan)} />}
      {examDate !== null && (
        <Button label="Termin entfernen" variant="plain" onPress={() => updatePreferences({ examDate: null })} />
      )}
    </OnboardingStep>
  );
}
