import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useIsNarrowLayout } from '@/ui/compactLayout';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { MIN_TOUCH_SIZE, spacing } from '@/ui/tokens';

import { getAspectName } from '../aspect';
import type { Orbit } from '../hooks/useOrbit';

/** The vessel from above, bow up, with the observer as a dot on the ring. */
function AspectDial({ angle }: Pick<Orbit, 'angle'>): ReactNode {
  const colors = useColors();
  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));
  return (
    <View aria-hidden>
      <Svg width={MIN_TOUCH_SIZE} height={MIN_TOUCH_SIZE} viewBox="0 0 44 44">
        <Circle cx={22} cy={22} r={18} fill={colors.scrim} stroke={colors.level0} />
        <Path d="M22 11C26 15 26.5 20 26.5 24L26 32H18L17.5 24C17.5 20 18 15 22 11Z" fill={colors.textSecondary} />
      </Svg>
      <Animated.View testID="aspect-dial" style={[StyleSheet.absoluteFill, rotation]}>
        <Svg width={MIN_TOUCH_SIZE} height={MIN_TOUCH_SIZE} viewBox="0 0 44 44">
          <Path d="M22 4L13 20Q22 25 31 20Z" fill={colors.primary} opacity={0.22} />
          <Circle cx={22} cy={4} r={4} fill={colors.primary} />
        </Svg>
      </Animated.View>
    </View>
  );
}

export function AspectBar({ orbit }: { orbit: Orbit }): ReactNode {
  const isNarrow = useIsNarrowLayout();
  return (
    <Row style={styles.bar}>
      <AspectDial angle={orbit.angle} />
      <View style={styles.texts}>
        <Text variant="secondaryStrong" maxFontSizeMultiplier={1.3}>
          {getAspectName(orbit.bearingDeg)}
        </Text>
        {!isNarrow && (
          <Text variant="secondary" color="onBrandSecondary">
            Wischen zum Drehen
          </Text>
        )}
      </View>
      <IconButton icon="arrow-undo" label="Ansicht nach links drehen" onPress={() => orbit.rotateByStep(-1)} />
      <IconButton icon="arrow-redo" label="Ansicht nach rechts drehen" onPress={() => orbit.rotateByStep(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  texts: { flex: 1 },
});
