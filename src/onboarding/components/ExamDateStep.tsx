import type { ReactNode } from 'react';

import { updatePreferences, usePreferences } from '@/preferences/hooks/usePreferences';
import { MonthCalendar } from '@/readiness/components/MonthCalendar';
import { useStudyPlan } from '@/readiness/hooks/useStudyPlan';
import { formatCountdown } from '@/readiness/wording';
import { Button } from '@/ui/Button';

import { OnboardingStep, type StepProps } from './OnboardingStep';

export function ExamDateStep({ onNext, ...stepProps }: StepProps): ReactNode {
  const { examDate } = usePreferences();
  const plan = useStudyPlan();
  return (
    <OnboardingStep
      {...stepProps}
      icon="calendar"
      title="Wann ist Prüfung?"
      message={plan ? formatCountdown(plan) : 'Mit Termin bekommst du einen Lernplan.'}
      footer={
        examDate === null ? (
          <Button label="Noch kein Termin" variant="secondary" onPress={onNext} />
        ) : (
          <Button label="Weiter" onPress={onNext} />
        )
      }
    >
      <MonthCalendar selectedDayKey={examDate} onSelect={(dayKey) => updatePreferences({ examDate: dayKey })} />
      {examDate !== null && (
        <Button label="Termin entfernen" variant="plain" onPress={() => updatePreferences({ examDate: null })} />
      )}
    </OnboardingStep>
  );
}
