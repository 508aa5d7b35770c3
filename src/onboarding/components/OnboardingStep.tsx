import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconBadge, type IconName } from '@/ui/Icon';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

/** On a lower window the icon and large text would push the step's control out of view. */
const MIN_TALL_WINDOW_HEIGHT = 700;

/** What `OnboardingScreen` passes to every step. The welcome step has `stepNumber` 0 and is not counted. */
export type StepProps = { stepNumber: number; stepCount: number; onBack: () => void; onNext: () => void };

type OnboardingStepProps = Omit<StepProps, 'onNext'> & {
  icon: IconName;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
};

export function OnboardingStep({
  stepNumber,
  stepCount,
  onBack,
  icon,
  title,
  message,
  footer,
  children,
}: OnboardingStepProps): ReactNode {
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  return (
    <Screen
      header={
        <ScreenHeader
          onDismiss={onBack}
          trailing={
            <Text
              variant="secondary"
              color="textSecondary"
              isTabular
              maxFontSizeMultiplier={1.4}
            >{`${stepNumber} / ${stepCount}`}</Text>
          }
        >
          <ProgressBar fraction={stepNumber / stepCount} />
        </ScreenHeader>
      }
      footer={footer}
    >
      <View style={isTall ? styles.introduction : styles.shortIntroduction}>
        {isTall && <IconBadge name={icon} size={56} />}
        <Text variant="title" role="heading" maxFontSizeMultiplier={isTall ? 1.3 : 1.1}>
          {title}
        </Text>
        <Text color="textSecondary" maxFontSizeMultiplier={isTall ? 2 : 1.5}>
          {message}
        </Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.md, marginVertical: spacing.md },
  shortIntroduction: { gap: spacing.xs },
});
