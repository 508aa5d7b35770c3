import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import type { SoundElement } from '@/content/schema';
import { useServices } from '@/services/ServicesContext';
import { Text } from '@/ui/Text';
import { defineStyles } from '@/ui/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { usePlayback } from '../hooks/usePlayback';
import { playSignal } from '../playSignal';
import { describeSignal } from '../questionSignals';
import { PlayIcon } from './PlayIcon';
import { SignalSymbols } from './SignalSymbols';

type SignalButtonProps = {
  elements: readonly SoundElement[];
  /** The signal's meaning. With it the button is a list row, without it a pill. */
  title?: string;
};

export function SignalButton({ elements, title }: SignalButtonProps): ReactNode {
  const styles = useStyles();
  const { soundPlayer } = useServices();
  const { isPlaying, togglePlayback, stopPlayback } = usePlayback();
  const [activeIndex, setActiveIndex] = useState<number>();

  useEffect(() => {
    if (isPlaying) return playSignal(elements, soundPlayer, { onElementChange: setActiveIndex, onEnd: stopPlayback });
  }, [isPlaying, elements, soundPlayer, stopPlayback]);

  return (
    <Touchable
      label={`${title ?? 'Signal'} ${isPlaying ? 'stoppen' : 'anhören'}: ${describeSignal(elements)}`}
      onPress={togglePlayback}
      style={title === undefined ? styles.pill : styles.row}
    >
      <PlayIcon isPlaying={isPlaying} />
      <View style={styles.details}>
        {title !== undefined && <Text variant="answer">{title}</Text>}
        <SignalSymbols elements={elements} activeIndex={activeIndex} />
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radius.hero,
    backgroundColor: colors.primaryContainer,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  row: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  details: { flexShrink: 1, gap: spacing.xs },
}));
