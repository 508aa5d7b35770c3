import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useIsCompactLayout } from './compactLayout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { type ColorRole, MIN_TOUCH_SIZE, radius, spacing } from './tokens';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryContainer', foreground: 'primary' },
  destructive: { background: 'incorrectContainer', foreground: 'incorrect' },
  onBrand: { background: 'onBrand', foreground: 'brandStart' },
  plain: { background: undefined, foreground: 'primary' },
} satisfies Record<string, { background: ColorRole | undefined; foreground: ColorRole }>;

export type ButtonAction = { label: string; onPress: () => void };

type ButtonProps = ButtonAction & {
  /** Shown in place of `label`, which screen readers still read. */
  shortLabel?: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isRepeatable?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores taps. */
  isBusy?: boolean;
  /** Limits large text where the button shares a row that cannot wrap. */
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  shortLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isRepeatable,
  isDisabled = false,
  isBusy = false,
  maxFontSizeMultiplier = 2,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const isIconVisible = !useIsCompactLayout() && icon !== undefined && !isBusy;
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      isRepeatable={isRepeatable}
      aria-busy={isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {isIconVisible && <Icon name={icon} size={20} color={foreground} />}
      <Text
        variant={isCompact ? 'secondaryStrong' : 'bodyStrong'}
        color={foreground}
        isCentered
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {shortLabel}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    borderRadius: radius.pill,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
