import { clamp } from 'es-toolkit/math/clamp';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from './theme';
import type { ColorRole } from './tokens';

type ProgressRingProps = {
  fraction: number;
  size: number;
  label: string;
  color?: ColorRole;
  trackColor?: ColorRole;
  /** Shown in the centre. */
  children: ReactNode;
};

export function ProgressRing({
  fraction,
  size,
  label,
  color = 'primary',
  trackColor = 'track',
  children,
}: ProgressRingProps): ReactNode {
  const colors = useColors();
  const strokeWidth = size / 10;
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View accessible role="img" aria-label={label} style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors[trackColor]} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference * clamp(fraction, 0, 1), circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ center: { alignItems: 'center', justifyContent: 'center' } });
