import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { Buoy } from '../../chart/buoys';
import { BUOY_TYPES, type BuoyType } from '../../chart/buoyTypes';
import { formatLight } from '../../chart/lights';
import { CHART_COLORS } from './chartColors';
import { ChartLabel } from './ChartSymbol';

const { ink, paper, magenta } = CHART_COLORS;

const PILLAR = 'M-6 0L-2.5-4L-1.5-14H1.5L2.5-4L6 0Z';
const BODIES: Partial<Record<BuoyType, string>> = {
  starboard: 'M-6 0Q-5-8 0-14Q5-8 6 0Z',
  port: 'M-5.5 0V-11H5.5V0Z',
  safeWater: `${PILLAR}M0 0V-14`,
};

const drawConeUp = (baseY: number): string => `M-3.5 ${baseY}h7l-3.5-6Z`;
const drawConeDown = (tipY: number): string => `M0 ${tipY}l3.5-6h-7Z`;
const drawBall = (centerY: number): string => `M-2.8 ${centerY}a2.8 2.8 0 1 0 5.6 0a2.8 2.8 0 1 0-5.6 0Z`;

/** Black and green parts are printed solid, other colours in outline. */
const TOPMARKS: Record<BuoyType, { path: string; isSolid: boolean }> = {
  starboard: { path: drawConeUp(-17), isSolid: true },
  port: { path: 'M0-11V-15M-2.5-15h5v-7h-5Z', isSolid: false },
  safeWater: { path: drawBall(-19), isSolid: false },
  north: { path: drawConeUp(-16.5) + drawConeUp(-24), isSolid: true },
  east: { path: drawConeDown(-16) + drawConeUp(-24), isSolid: true },
  south: { path: drawConeDown(-16) + drawConeDown(-23.5), isSolid: true },
  west: { path: drawConeUp(-16.5) + drawConeDown(-23), isSolid: true },
  isolatedDanger: { path: drawBall(-19) + drawBall(-26), isSolid: true },
  special: { path: 'M-3-16.5l6-6M3-16.5l-6-6', isSolid: false },
};

/** The magenta flare that marks a light. */
export function LightFlare(): ReactNode {
  return (
    <Path d="M0 0L13-3.2A3.3 3.3 0 1 1 13 3.2Z" transform="rotate(38) translate(3 0)" fill={magenta} opacity={0.75} />
  );
}

export function BuoySymbol({ buoy, isDetailed }: { buoy: Buoy; isDetailed: boolean }): ReactNode {
  const topmark = TOPMARKS[buoy.type];
  const label = buoy.labelSide === 'left' ? ({ x: -9, anchor: 'end' } as const) : ({ x: 13, anchor: 'start' } as const);
  return (
    <>
      <LightFlare />
      <G transform="skewX(-12)" stroke={ink} strokeWidth={1} strokeLinejoin="round">
        <Path d={`${BODIES[buoy.type] ?? PILLAR}M-8.5 0H8.5`} fill={buoy.type === 'starboard' ? ink : paper} />
        {buoy.hasTopmark && <Path d={topmark.path} fill={topmark.isSolid ? ink : paper} />}
      </G>
      <Circle r={1.8} fill={paper} stroke={ink} strokeWidth={0.9} />
      <ChartLabel {...label} y={isDetailed ? -14 : -4} size={12} isItalic isStrong>
        {buoy.name}
      </ChartLabel>
      {isDetailed && (
        <>
          <ChartLabel {...label} y={-2} isItalic>
            {formatLight(buoy.light)}
          </ChartLabel>
          <ChartLabel x={5} y={13} size={9.5} anchor="end" isItalic>
            {BUOY_TYPES[buoy.type].colourCode}
          </ChartLabel>
        </>
      )}
    </>
  );
}
