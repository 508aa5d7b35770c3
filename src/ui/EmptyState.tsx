import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonAction } from './Button';
import { useIsCompactLayout } from './compactLayout';
import { IconBadge, type IconName } from './Icon';
import { Text } from './Text';
import { spacing, type Tone } from './tokens';

type EmptyStateProps = { icon: IconName; tone?: Tone; title: string; message: string; action?: ButtonAction };

/** An empty, locked or failed state: an icon, one sentence and one action. */
export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactNode {
  const isCompact = useIsCompactLayout();
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      {!isCompact && <IconBadge name={icon} tone={tone} size={80} isRound />}
      <Text variant="heading" role="heading" isCentered maxFontSizeMultiplier={1.8} style={styles.spaced}>
        {title}
      </Text>
      <Text color="textSecondary" isCentered maxFontSizeMultiplier={1.6} style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={[styles.spaced, styles.action]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.lg,
    gap: spacing.sm,
  },
  compactContainer: { paddingVertical: spacing.sm, paddingHorizontal: spacing.sm },
  spaced: { marginTop: spacing.md, maxWidth: '100%' },
  message: { maxWidth: '100%' },
  action: { paddingHorizontal: spacing.xl },
});
