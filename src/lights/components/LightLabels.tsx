import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Text } from '@/ui/Text';
import { defineStyles, useColors } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import type { Viewport } from '../camera';
import { getLeaderEnd, LABEL_FONT_SIZE, LABEL_LINE_HEIGHT, placeLabels } from '../labelLayout';
import type { LightGroup } from '../lightGroups';

/** Leader lines start this many points from a light's centre, outside its core. */
const LEADER_GAP = 6;

type LightLabelsProps = {
  groups: LightGroup[];
  viewport: Viewport;
  horizonY: number;
  showsNames: boolean;
  showsColours: boolean;
};

/** Covers the canvas. Screen readers get the same facts from the label of the scene. */
export function LightLabels({ groups, viewport, horizonY, showsNames, showsColours }: LightLabelsProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const labels = placeLabels(
    groups.map(({ name, colourNames, points }) => ({
      lines: [...(showsNames ? [name] : []), ...(showsColours ? [colourNames] : [])],
      points,
    })),
    viewport,
    horizonY,
  );
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width={viewport.width} height={viewport.top + viewport.height}>
        {labels.flatMap((label, labelIndex) =>
          label.points.map((point, pointIndex) => {
            const end = getLeaderEnd(label, point);
            const angle = Math.atan2(end.y - point.y, end.x - point.x);
            return (
              <Line
                key={`${labelIndex} ${pointIndex}`}
                x1={point.x + LEADER_GAP * Math.cos(angle)}
                y1={point.y + LEADER_GAP * Math.sin(angle)}
                x2={end.x}
                y2={end.y}
                stroke={colors.text}
                strokeOpacity={0.5}
              />
            );
          }),
        )}
      </Svg>
      {labels.map(({ lines, x, y, width, height }, index) => (
        <View key={index} style={[styles.label, { left: x, top: y, width, height }]}>
          {lines.map((line) => (
            <Text key={line} variant="secondaryStrong" allowFontScaling={false} numberOfLines={1} style={styles.text}>
              {line}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  label: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.onBrandTrack,
    backgroundColor: colors.background,
  },
  text: { fontSize: LABEL_FONT_SIZE, lineHeight: LABEL_LINE_HEIGHT },
}));
