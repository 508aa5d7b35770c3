import { sum } from 'es-toolkit/math/sum';
import { type ReactNode, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { LIGHT_COLOURS } from '@/content/lightColours';
import type { LightCharacteristic } from '@/content/schema';
import { PlayIcon } from '@/questions/sound/components/PlayIcon';
import { usePlayback } from '@/questions/sound/hooks/usePlayback';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { COLORS_BY_SCHEME, radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { isLightOn, repeatPhases } from '../lightPhases';

const LAMP_SIZE = 56;
/** A single period of a quick light would look like an isophase light. */
const MIN_DIAGRAM_SECONDS = 8;
const NIGHT_COLORS = COLORS_BY_SCHEME.dark;

function LampGlow({ color }: { color: string }): ReactNode {
  const gradientId = useId();
  return (
    <Svg width={LAMP_SIZE} height={LAMP_SIZE} viewBox="0 0 100 100">
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset="0.2" stopColor={color} stopOpacity={0.8} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
      <Circle cx={50} cy={50} r={15} fill={color} />
    </Svg>
  );
}

/** A lamp and its timing diagram. A tap runs both in real time. */
export function LightCharacteristicRow({ characteristic }: { characteristic: LightCharacteristic }): ReactNode {
  const { label, colour } = characteristic;
  const phaseSeconds = repeatPhases(characteristic.phaseSeconds, MIN_DIAGRAM_SECONDS);
  const diagramSeconds = sum(phaseSeconds);
  const { isPlaying, togglePlayback } = usePlayback();
  const elapsedFraction = useSharedValue(0);

  useEffect(() => {
    if (!isPlaying) return;
    // The rhythm is the content and starts only on a tap, so it runs with reduced motion too.
    const timing = { duration: diagramSeconds * 1000, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    elapsedFraction.set(withRepeat(withTiming(1, timing), -1, false, undefined, ReduceMotion.Never));
    return () => {
      cancelAnimation(elapsedFraction);
      elapsedFraction.set(0);
    };
  }, [isPlaying, diagramSeconds, elapsedFraction]);

  const glowStyle = useAnimatedStyle(() => ({
    opacity: isPlaying && isLightOn(phaseSeconds, elapsedFraction.get() * diagramSeconds) ? 1 : 0,
  }));
  const cursorStyle = useAnimatedStyle(() => ({ transform: [{ translateX: `${elapsedFraction.get() * 100}%` }] }));

  return (
    <Touchable label={`${label} ${isPlaying ? 'stoppen' : 'ansehen'}`} onPress={togglePlayback} style={styles.row}>
      <Row style={styles.header}>
        <PlayIcon isPlaying={isPlaying} />
        <Text variant="answer" style={styles.label}>
          {label}
        </Text>
      </Row>
      <Row style={styles.panel}>
        <View style={styles.lamp}>
          <View style={styles.unlitBulb} />
          <Animated.View testID="lamp-glow" style={[StyleSheet.absoluteFill, glowStyle]}>
            <LampGlow color={LIGHT_COLOURS[colour].hex} />
          </Animated.View>
        </View>
        <View style={styles.diagram}>
          {phaseSeconds.map((seconds, index) => (
            <View
              key={index}
              style={{
                flexGrow: seconds,
                backgroundColor: index % 2 === 0 ? LIGHT_COLOURS[colour].hex : NIGHT_COLORS.border,
              }}
            />
          ))}
          {isPlaying && <Animated.View style={[styles.cursor, cursorStyle]} />}
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
  header: { columnGap: spacing.md },
  label: { flex: 1 },
  panel: {
    paddingRight: spacing.lg,
    borderRadius: radius.badge,
    backgroundColor: NIGHT_COLORS.background,
    overflow: 'hidden',
  },
  lamp: { width: LAMP_SIZE, height: LAMP_SIZE, alignItems: 'center', justifyContent: 'center' },
  unlitBulb: { width: 16, height: 16, borderRadius: radius.pill, backgroundColor: NIGHT_COLORS.level0 },
  diagram: { flex: 1, height: 12, flexDirection: 'row' },
  cursor: {
    position: 'absolute',
    top: -6,
    bottom: -6,
    width: '100%',
    borderLeftWidth: 2,
    borderColor: NIGHT_COLORS.primary,
  },
});
