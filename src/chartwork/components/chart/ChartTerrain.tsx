import { once } from 'es-toolkit/function/once';
import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';

import { DEPTH_ZONES, getZonePolygons } from '../../chart/depthZones';
import { createSmoothPath } from '../../chart/geometry';
import { CHART_HEIGHT, CHART_WIDTH, createPosition, projectPosition } from '../../chart/projection';
import { CHART_COLORS, ZONE_COLORS } from './chartColors';

const FRAME_PATH = `M0 0H${CHART_WIDTH}V${CHART_HEIGHT}H0Z`;
/** Covers the parts of the outlines that lie outside the frame. */
const MARGIN_PATH = `M${-CHART_WIDTH} ${-CHART_HEIGHT}H${2 * CHART_WIDTH}V${2 * CHART_HEIGHT}H${-CHART_WIDTH}Z${FRAME_PATH}`;

const getZonePaths = once(() =>
  DEPTH_ZONES.map((zone) => ({ zone, path: getZonePolygons(zone).map(createSmoothPath).join('') })),
);

const getGraticulePath = once(() => {
  const parallels = range(25, 36, 5).map(
    (minutes) => `M0 ${projectPosition(createPosition(minutes, 0)).y}H${CHART_WIDTH}`,
  );
  const meridians = range(15, 34, 5).map(
    (minutes) => `M${projectPosition(createPosition(0, minutes)).x} 0V${CHART_HEIGHT}`,
  );
  return [...parallels, ...meridians].join('');
});

/** Depth tints, land, graticule and frame. */
export function ChartTerrain({ scale }: { scale: number }): ReactNode {
  return (
    <>
      <Rect width={CHART_WIDTH} height={CHART_HEIGHT} fill={CHART_COLORS.paper} />
      {getZonePaths().map(({ zone, path }) => (
        <Path key={zone} d={path} {...ZONE_COLORS[zone]} strokeWidth={(zone === 'land' ? 1.1 : 0.8) / scale} />
      ))}
      <Path d={getGraticulePath()} stroke={CHART_COLORS.grid} strokeWidth={0.5 / scale} />
      <Path d={MARGIN_PATH} fill={CHART_COLORS.margin} fillRule="evenodd" />
      <Path d={FRAME_PATH} fill="none" stroke={CHART_COLORS.ink} strokeWidth={1.2 / scale} />
    </>
  );
}
