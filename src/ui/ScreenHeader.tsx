import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { closeScreen } from './navigation';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, spacing } from './tokens';

type ScreenHeaderProps = {
  /** "back" for pushed screens, "close" for full-screen flows and sheets. */
  dismiss?: 'back' | 'close';
  onDismiss?: () => void;
  title?: string;
  /** Takes the place of the title. */
  children?: ReactNode;
  trailing?: ReactNode;
};

export function ScreenHeader({
  dismiss = 'back',
  onDismiss = closeScreen,
  title,
  children,
  trailing,
}: ScreenHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton
        icon={dismiss === 'back' ? 'chevron-back' : 'close'}
        label={dismiss === 'back' ? 'Zurück' : 'Schließen'}
        onPress={onDismiss}
      />
      <View style={styles.center}>
        {title !== undefined && (
          <Text variant="bodyStrong" role="heading" isCentered numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
        {children}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

/** The large title of a tab. */
export function TabHeader({ title, trailing }: Pick<ScreenHeaderProps, 'title' | 'trailing'>): ReactNode {
  return (
    <View style={styles.header}>
      <Text variant="title" role="heading" maxFontSizeMultiplier={1.3} style={styles.center}>
        {title}
      </Text>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE + 2 * spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  center: { flex: 1 },
  trailing: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
