import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SoundElement } from '@/content/schema';
import { Icon } from '@/ui/Icon';
import { useColors } from '@/ui/theme';
import { type ColorRole, radius, spacing } from '@/ui/tokens';

const SYMBOL_ICONS = { bell: 'notifications', bellStroke: 'notifications-outline', gong: 'disc' } as const;

function SignalSymbol({ element, color }: { element: SoundElement; color: ColorRole }): ReactNode {
  const colors = useColors();
  if (element === 'pause') return <View style={styles.pause} />;
  if (element === 'short' || element === 'long') {
    return <View style={[styles[element], { backgroundColor: colors[color] }]} />;
  }
  return <Icon name={SYMBOL_ICONS[element]} size={20} color={color} />;
}

type SignalSymbolsProps = { elements: readonly SoundElement[]; activeIndex: number | undefined };

/** Decorative: the play button's label names the tones. The element at `activeIndex` is highlighted. */
export function SignalSymbols({ elements, activeIndex }: SignalSymbolsProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.symbols}>
      {elements.map((element, index) => {
        const isActive = index === activeIndex;
        return (
          <View
            key={index}
            testID={isActive ? `active-symbol-${index}` : undefined}
            style={[styles.cell, isActive && { backgroundColor: colors.primary }]}
          >
            <SignalSymbol element={element} color={isActive ? 'onPrimary' : 'text'} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  symbols: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  cell: { height: 24, paddingHorizontal: 3, borderRadius: 6, justifyContent: 'center' },
  short: { width: 9, height: 9, borderRadius: radius.pill },
  long: { width: 24, height: 9, borderRadius: 2 },
  pause: { width: spacing.sm },
});
