import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from './compactLayout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { radius, spacing, type Tone } from './tokens';
import { Touchable } from './Touchable';

type NoticeProps = {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  /** Makes the whole notice a button with a chevron. */
  onPress?: () => void;
  trailing?: ReactNode;
  /** Limits large text where the notice does not scroll. */
  maxFontSizeMultiplier?: number;
};

/** A tinted banner for a hint, a warning or a promotion. The compact layout hides the icon. */
export function Notice({
  icon,
  tone = 'primary',
  title,
  message,
  onPress,
  trailing,
  maxFontSizeMultiplier = 2,
}: NoticeProps): ReactNode {
  const colors = useColors();
  const isCompact = useIsCompactLayout();
  const style = [styles.notice, { backgroundColor: colors[`${tone}Container`] }];
  const body = (
    <>
      {!isCompact && <Icon name={icon} size={24} color={tone} />}
      <View style={styles.texts}>
        {title !== undefined && (
          <Text maxFontSizeMultiplier={maxFontSizeMultiplier} variant="bodyStrong">
            {title}
          </Text>
        )}
        <Text maxFontSizeMultiplier={maxFontSizeMultiplier} variant="secondary">
          {message}
        </Text>
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View aria-live="polite" style={style}>
        {body}
        {trailing}
      </View>
    );
  }
  return (
    <Touchable label={title ? `${title}, ${message}` : message} onPress={onPress} style={style}>
      {body}
      <Icon name="chevron-forward" size={18} color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: 56,
    borderRadius: radius.card,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
});
