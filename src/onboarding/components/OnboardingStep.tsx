import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconBadge, type IconName } from '@/ui/Icon';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

/** On a lower window the icon would push the step's control out of view. */
const MIN_HEIGHT_FOR_ICON = 700;

/** What `OnboardingScreen` passes to every step. */
export type StepProps = { progressFraction: number; onBack: () => void; onNext: () => void };

type OnboardingStepProps = Omit<StepProps, 'onNext'> & {
  icon: IconName;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
};

export function OnboardingStep({
  progressFraction,
  onBack,
  icon,
  title,
  message,
  footer,
  children,
}: OnboardingStepProps): ReactNode {
  const hasIcon = useWindowDimensions().height >= MIN_HEIGHT_FOR_ICON;
  return (
    <Screen
      header={
        <ScreenHeader onDismiss={onBack}>
          <ProgressBar fraction={progressFraction} />
        </ScreenHeader>
      }
      footer={footer}
    >
      <View style={hasIcon ? styles.introduction : styles.shortIntroduction}>
        {hasIcon && <IconBadge name={icon} size={56} />}
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.md, marginVertical: spacing.md },
  shortIntroduction: { gap: spacing.xs },
});
