import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useColors } from './theme';

/** Fills its parent with the brand gradient and two waves. The parent clips it with `overflow: 'hidden'`. */
export function BrandBackground(): ReactNode {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colors.brandStart }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.brandStart} />
            <Stop offset="1" stopColor={colors.brandEnd} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        <Path d="M0 78C20 68 35 82 55 72S85 56 100 61V100H0Z" fill={colors.onBrand} opacity={0.05} />
        <Path d="M0 90C25 82 40 96 62 88S88 78 100 82V100H0Z" fill={colors.onBrand} opacity={0.05} />
      </Svg>
    </View>
  );
}
