import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DailyGoalStepper } from '@/preferences/components/DailyGoalStepper';
import { usePreferences } from '@/preferences/hooks/usePreferences';
import { FREE_QUESTIONS_PER_DAY } from '@/premium/access';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { OnboardingStep, type StepProps } from './OnboardingStep';

export function GoalStep({ onNext, ...stepProps }: StepProps): ReactNode {
  const { dailyGoal } = usePreferences();
  return (
    <OnboardingStep
      {...stepProps}
      icon="flag"
      title="Dein Tagesziel"
      message="Jeden Tag ein bisschen bleibt besser hängen als alles am Vorabend."
      footer={<Button label="Weiter" onPress={onNext} />}
    >
      <Card style={styles.card}>
        <DailyGoalStepper size="large" />
        <Text variant="secondary" color="textSecondary">
          Fragen pro Tag
        </Text>
      </Card>
      {dailyGoal > FREE_QUESTIONS_PER_DAY && (
        <Notice
          icon="information-circle"
          message={`Gratis übst du ${FREE_QUESTIONS_PER_DAY} Fragen am Tag. Ein höheres Ziel erreichst du mit dem Gratisbogen oder mit Premium.`}
        />
      )}
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', paddingVertical: spacing.xl } });
