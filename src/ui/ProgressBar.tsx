import { clamp, sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useColors } from './theme';
import type { ColorRole } from './tokens';

const BAR_HEIGHT = 8;

type Segment = { fraction: number; color: ColorRole };

/** Adjacent coloured shares on a track. Decorative: the text beside it states the values. */
export function SegmentBar({ segments }: { segments: Segment[] }): ReactNode {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={{ height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, overflow: 'hidden', backgroundColor: colors.track }}
    >
      <Svg width="100%" height={BAR_HEIGHT} viewBox="0 0 1 1" preserveAspectRatio="none">
        {segments.map(({ fraction, color }, index) => (
          <Rect
            key={color}
            x={sumBy(segments.slice(0, index), (segment) => segment.fraction)}
            width={clamp(fraction, 0, 1)}
            height={1}
            fill={colors[color]}
          />
        ))}
      </Svg>
    </View>
  );
}

export function ProgressBar({ fraction, color = 'primary' }: { fraction: number; color?: ColorRole }): ReactNode {
  return <SegmentBar segments={[{ fraction, color }]} />;
}
