import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { type Axis, type BorderTick, getAxisOffset, getBorderTicks } from '../../chart/borderTicks';
import type { Camera } from '../../chart/camera';
import { type Position, TENTHS_PER_DEGREE } from '../../navigation/rhumbLine';
import { CameraLayer } from './CameraLayer';
import { CHART_COLORS } from './chartColors';
import { ChartLabel } from './ChartSymbol';
import type { RegionProps } from './RegionSvg';

const { ink, paper, annotation } = CHART_COLORS;

export const BORDER_THICKNESS: Record<Axis, number> = { latitude: 38, longitude: 28 };

/** Screen points beside the corner over which a label fades out. */
const FADE_LENGTH = 20;
const FADE_DIRECTIONS = { latitude: { x2: 0, y2: 1 }, longitude: { x2: 1, y2: 0 } };
/** Screen points across a scale that its labels take, without the ticks. */
const LABEL_THICKNESS: Record<Axis, number> = { latitude: 25, longitude: 15 };

type BorderScaleProps = RegionProps & { axis: Axis; liveCamera: SharedValue<Camera>; cursor: Position | undefined };

function getTickLength(tenths: number): number {
  if (tenths % 10 === 0) return 13;
  return tenths % 5 === 0 ? 10 : 6;
}

function TickLabel({ axis, tick, screenOffset }: { axis: Axis; tick: BorderTick; screenOffset: number }): ReactNode {
  const degrees = `${Math.floor(tick.tenths / TENTHS_PER_DEGREE)}°`;
  const minutes = `${(tick.tenths % TENTHS_PER_DEGREE) / 10}'`;
  if (axis === 'longitude') {
    return (
      <ChartLabel x={screenOffset} y={12} isStrong>
        {degrees + minutes}
      </ChartLabel>
    );
  }
  return (
    <G transform={`translate(13 ${screenOffset})`}>
      <ChartLabel y={-8} size={10}>
        {degrees}
      </ChartLabel>
      <ChartLabel y={4} isStrong>
        {minutes}
      </ChartLabel>
    </G>
  );
}

/** The latitude or longitude scale, pinned to the edge of the viewport so that it is readable at any zoom. */
export function BorderScale({ axis, region, scale, liveCamera, cursor }: BorderScaleProps): ReactNode {
  const isLatitude = axis === 'latitude';
  const thickness = BORDER_THICKNESS[axis];
  const [start, extent] = isLatitude ? [region.y, region.height] : [region.x, region.width];
  const getScreenOffset = (offset: number): number => (offset - start) * scale;
  /** `depth` is the distance from the inner edge of the scale. */
  const formatVertex = (offset: number, depth: number): string =>
    isLatitude ? `${thickness - depth} ${getScreenOffset(offset)}` : `${getScreenOffset(offset)} ${thickness - depth}`;
  const drawTick = (offset: number, length: number): string =>
    `M${formatVertex(offset, 0)}L${formatVertex(offset, length)}`;

  const allTicks = getBorderTicks(axis, scale);
  const ticks = allTicks.filter(({ offset }) => offset >= start && offset <= start + extent);
  // Every other minute is a solid bar, as on a printed chart.
  const minuteBars = allTicks
    .filter(({ tenths }) => tenths % 10 === 0)
    .map(({ offset }, index) => `${index % 2 === 0 ? 'M' : 'L'}${formatVertex(offset, 1)}`);

  return (
    <View style={[styles.strip, isLatitude ? styles.latitudeStrip : styles.longitudeStrip]}>
      <CameraLayer liveCamera={liveCamera} origin={region} scale={scale} axes={isLatitude ? 'y' : 'x'}>
        <Svg
          width={isLatitude ? thickness : extent * scale}
          height={isLatitude ? extent * scale : thickness}
          style={styles.canvas}
        >
          <Path
            d={ticks.map(({ offset, tenths }) => drawTick(offset, getTickLength(tenths))).join('')}
            stroke={ink}
            strokeWidth={0.8}
          />
          <Path d={minuteBars.join('')} stroke={ink} strokeWidth={2.5} />
          {cursor && <Path d={drawTick(getAxisOffset(axis, cursor[axis]), 15)} stroke={annotation} strokeWidth={2} />}
          {ticks
            .filter(({ hasLabel }) => hasLabel)
            .map((tick) => (
              <TickLabel key={tick.tenths} axis={axis} tick={tick} screenOffset={getScreenOffset(tick.offset)} />
            ))}
        </Svg>
      </CameraLayer>
    </View>
  );
}

/** Covers the corner where the two scales overlap. Labels fade out beside it, because a clipped 6 reads as a 3. */
export function BorderCorner(): ReactNode {
  const { latitude: width, longitude: height } = BORDER_THICKNESS;
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={width + FADE_LENGTH} height={height + FADE_LENGTH}>
        <Defs>
          {Object.entries(FADE_DIRECTIONS).map(([axis, direction]) => (
            <LinearGradient key={axis} id={gradientId + axis} x1={0} y1={0} {...direction}>
              <Stop offset={0.3} stopColor={paper} />
              <Stop offset={1} stopColor={paper} stopOpacity={0} />
            </LinearGradient>
          ))}
        </Defs>
        <Rect width={width} height={height} fill={paper} />
        <Rect x={width} width={FADE_LENGTH} height={LABEL_THICKNESS.longitude} fill={`url(#${gradientId}longitude)`} />
        <Rect y={height} width={LABEL_THICKNESS.latitude} height={FADE_LENGTH} fill={`url(#${gradientId}latitude)`} />
        <Path d="M3 2L35 26" stroke={CHART_COLORS.grid} strokeWidth={0.6} />
        <ChartLabel x={10} y={24} isStrong>
          N
        </ChartLabel>
        <ChartLabel x={29} y={12} isStrong>
          E
        </ChartLabel>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    left: 0,
    top: 0,
    overflow: 'hidden',
    backgroundColor: paper,
    borderColor: ink,
    pointerEvents: 'none',
  },
  corner: { position: 'absolute', pointerEvents: 'none' },
  latitudeStrip: { bottom: 0, width: BORDER_THICKNESS.latitude, borderRightWidth: StyleSheet.hairlineWidth },
  longitudeStrip: { right: 0, height: BORDER_THICKNESS.longitude, borderBottomWidth: StyleSheet.hairlineWidth },
  canvas: { position: 'absolute' },
});
