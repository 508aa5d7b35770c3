import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { updatePreferences, usePreferences } from '@/preferences/hooks/usePreferences';
import { MonthCalendar } from '@/readiness/components/MonthCalendar';
import { useStudyPlan } from '@/readiness/hooks/useStudyPlan';
import { formatCountdown } from '@/readiness/wording';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';

import { OnboardingStep, type StepProps } from './OnboardingStep';

/** On a narrower window the padding of a card would shrink the days below the minimum touch size. */
const MIN_WIDTH_FOR_CARD = 352;

export function ExamDateStep({ onNext, ...stepProps }: StepProps): ReactNode {
  const { examDate } = usePreferences();
  const plan = useStudyPlan();
  const CalendarContainer = useWindowDimensions().width >= MIN_WIDTH_FOR_CARD ? Card : View;
  return (
    <OnboardingStep
      {...stepProps}
      icon="calendar"
      title="Wann ist deine Prüfung?"
      message={plan ? formatCountdown(plan) : 'Danach richtet sich dein Lernplan.'}
      footer={
        examDate === null ? (
          <Button label="Noch kein Termin" variant="secondary" maxFontSizeMultiplier={1.6} onPress={onNext} />
        ) : (
          <Button label="Weiter" onPress={onNext} />
        )
      }
    >
      <CalendarContainer>
        <MonthCalendar selectedDayKey={examDate} onSelect={(dayKey) => updatePreferences({ examDate: dayKey })} />
      </CalendarContainer>
      {examDate !== null && (
        <Button label="Termin entfernen" variant="plain" onPress={() => updatePreferences({ examDate: null })} />
      )}
    </OnboardingStep>
  );
}
