import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useIsCompactLayout } from './compactLayout';
import { hyphenateChildren } from './hyphenation';
import { spaceSignalSymbols } from './signalSpacing';
import { useColors } from './theme';
import { type ColorRole, typography } from './tokens';

type TextProps = NativeTextProps & {
  variant?: keyof typeof typography;
  color?: ColorRole;
  /** Equal digit widths, for numbers that change. */
  isTabular?: boolean;
  isCentered?: boolean;
};

const styles = StyleSheet.create({
  ...typography,
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});

export function Text({
  variant = 'body',
  color = 'text',
  isTabular,
  isCentered,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const isHyphenated = useIsCompactLayout();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      android_hyphenationFrequency="normal"
      style={[
        styles[variant],
        { color: colors[color] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    >
      {spaceSignalSymbols(isHyphenated ? hyphenateChildren(children) : children)}
    </NativeText>
  );
}
