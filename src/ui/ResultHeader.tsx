import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge, type IconName } from './Icon';
import { Text } from './Text';
import { spacing, type Tone } from './tokens';

type ResultHeaderProps = { icon: IconName; tone: Tone; title: string; subtitle: string };

/** The outcome at the top of a result or summary screen. */
export function ResultHeader({ icon, tone, title, subtitle }: ResultHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.badge}>
        <IconBadge name={icon} tone={tone} size={96} isRound />
      </View>
      <Text variant="title" role="heading" isCentered maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      <Text variant="secondary" color="textSecondary" isCentered isTabular>
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, marginBottom: spacing.xs },
  badge: { alignSelf: 'center', marginBottom: spacing.sm },
});
