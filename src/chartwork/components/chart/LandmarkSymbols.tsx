import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { getReciprocal } from '@/services/angles';

import { formatPoint, getPolarPoint } from '../../chart/geometry';
import { type Building, formatLighthouse, type Lighthouse } from '../../chart/landmarks';
import { CHART_UNITS_PER_NM, projectPosition } from '../../chart/projection';
import { LightFlare } from './BuoySymbol';
import { CHART_COLORS, SECTOR_COLORS } from './chartColors';
import { ChartLabel } from './ChartSymbol';

const { ink, paper, grid } = CHART_COLORS;
const STAR_PATH = 'M0-8L1.9-2.6L7.6-2.5L3.1 1L4.7 6.5L0 3.2L-4.7 6.5L-3.1 1L-7.6-2.5L-1.9-2.6Z';
const SECTOR_RADIUS = 0.9 * CHART_UNITS_PER_NM;

export function LighthouseSymbol({
  lighthouse,
  isDetailed,
}: {
  lighthouse: Lighthouse;
  isDetailed: boolean;
}): ReactNode {
  const isAbove = lighthouse.labelSide === 'above';
  return (
    <>
      <LightFlare />
      <Path d={STAR_PATH} fill={ink} />
      <Circle r={1.3} fill={paper} />
      <ChartLabel y={isAbove ? -12 - (isDetailed ? 12 : 0) : 26} size={12} isStrong>
        {lighthouse.name}
      </ChartLabel>
      {isDetailed && <ChartLabel y={isAbove ? -12 : 38}>{formatLighthouse(lighthouse)}</ChartLabel>}
    </>
  );
}

/** In chart units, since the limits are directions on the chart. */
export function LightSectors({ lighthouse, scale }: { lighthouse: Lighthouse; scale: number }): ReactNode {
  const center = projectPosition(lighthouse.position);
  const getLimitPoint = (bearingDeg: number, radius: number): string =>
    formatPoint(getPolarPoint(center, getReciprocal(bearingDeg), radius));
  return lighthouse.sectors.map(({ colour, startDeg, endDeg }) => (
    <G key={colour} fill="none">
      <Path
        d={`M${getLimitPoint(startDeg, SECTOR_RADIUS * 1.3)}L${formatPoint(center)}L${getLimitPoint(endDeg, SECTOR_RADIUS * 1.3)}`}
        stroke={grid}
        strokeWidth={0.7 / scale}
      />
      <Path
        d={`M${getLimitPoint(startDeg, SECTOR_RADIUS)}A${SECTOR_RADIUS} ${SECTOR_RADIUS} 0 0 1 ${getLimitPoint(endDeg, SECTOR_RADIUS)}`}
        stroke={SECTOR_COLORS[colour]}
        strokeWidth={3 / scale}
      />
    </G>
  ));
}

export function BuildingSymbol({ building }: { building: Building }): ReactNode {
  const isChurch = building.kind === 'church';
  return (
    <>
      {isChurch ? (
        <Path
          d="M0 0L-2.5-6H2.5ZM0 0L6-2.5V2.5ZM0 0L2.5 6H-2.5ZM0 0L-6 2.5V-2.5Z"
          fill={ink}
          stroke={ink}
          strokeWidth={0.6}
        />
      ) : (
        <Path d="M-6 0H6M-3.5 0L-2.2-11H-3.2V-14H3.2V-11H2.2L3.5 0" fill="none" stroke={ink} strokeWidth={1.1} />
      )}
      <Circle r={1.4} fill={paper} stroke={ink} strokeWidth={0.8} />
      <ChartLabel y={17}>{isChurch ? 'Kirche' : 'Turm'}</ChartLabel>
    </>
  );
}
