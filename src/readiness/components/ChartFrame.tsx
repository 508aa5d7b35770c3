import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

export const CHART_HEIGHT = 112;

type ChartFrameProps = {
  /** What a screen reader says instead of the drawing. */
  label: string;
  /** Spread below the drawing from left to right. */
  axisLabels: string[];
  /** Space for a scale at the left edge. */
  axisInset?: number;
  renderMarks: (width: number) => ReactNode;
};

/** A drawing at the available width, with its time axis. */
export function ChartFrame({ label, axisLabels, axisInset = 0, renderMarks }: ChartFrameProps): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <View style={styles.drawing} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <Svg width={width} height={CHART_HEIGHT}>
            {renderMarks(width)}
          </Svg>
        )}
      </View>
      <Row isSpread style={{ marginLeft: axisInset }}>
        {axisLabels.map((axisLabel, index) => (
          <Text key={index} variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {axisLabel}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginTop: spacing.xs, gap: spacing.xs },
  drawing: { height: CHART_HEIGHT },
});
