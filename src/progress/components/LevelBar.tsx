import { sum } from 'es-toolkit/math/sum';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useColors } from '@/ui/theme';

import type { LevelSummary } from '../levelSummary';
import { LEVEL_COLOR_ROLES } from './LevelDot';

/** Shares of levels 3, 2, 1 and new, from left to right. Decorative: the enclosing control's label has the counts. */
export function LevelBar({ summary: { countByLevel, questionCount } }: { summary: LevelSummary }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.bar}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${questionCount} 1`} preserveAspectRatio="none">
        {countByLevel.map((count, level) => (
          <Rect
            key={level}
            x={sum(countByLevel.slice(level + 1))}
            width={count}
            height={1}
            fill={colors[LEVEL_COLOR_ROLES[level]]}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4, overflow: 'hidden' } });
