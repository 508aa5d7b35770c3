import type { ReactNode } from 'react';
import { Ellipse, Line, Path } from 'react-native-svg';

import type { Feature } from '../../chart/features';
import { CHART_COLORS, ZONE_COLORS } from './chartColors';
import { ChartLabel } from './ChartSymbol';

const { ink, magenta, sounding } = CHART_COLORS;
const WRECK_PATH = 'M-8 0H8M0-5V5M-4.5-3V3M4.5-3V3';

/** Metres with the decimetres as a subscript. The metres of a drying height are underlined. */
export function DepthFigure({ depthM, color = sounding }: { depthM: number; color?: string }): ReactNode {
  const [metres = '', decimetres] = String(Math.abs(depthM)).split('.');
  const metresEndX = metres.length * 3.2 - (decimetres ? 2.5 : 0);
  return (
    <>
      <ChartLabel x={metresEndX} y={3.5} size={10.5} anchor="end" color={color} isItalic>
        {metres}
      </ChartLabel>
      {decimetres !== undefined && (
        <ChartLabel x={metresEndX} y={6} size={8} anchor="start" color={color} isItalic>
          {decimetres}
        </ChartLabel>
      )}
      {depthM < 0 && (
        <Line x1={metresEndX - 7} x2={metresEndX - 1} y1={5.5} y2={5.5} stroke={color} strokeWidth={0.8} />
      )}
    </>
  );
}

function DangerLine({ radiusX }: { radiusX: number }): ReactNode {
  return (
    <Ellipse
      rx={radiusX}
      ry={9}
      fill={ZONE_COLORS.depth5.fill}
      stroke={ink}
      strokeWidth={1.2}
      strokeDasharray="0.1 2.6"
      strokeLinecap="round"
    />
  );
}

export function FeatureSymbol({ feature }: { feature: Feature }): ReactNode {
  switch (feature.kind) {
    case 'soundedWreck':
    case 'obstruction':
      return (
        <>
          <DangerLine radiusX={13} />
          {feature.depthM !== undefined && <DepthFigure depthM={feature.depthM} color={ink} />}
          <ChartLabel y={20} size={10} isItalic>
            {feature.kind === 'obstruction' ? 'Obstn' : 'Wk'}
          </ChartLabel>
        </>
      );
    case 'dangerousWreck':
      return (
        <>
          <DangerLine radiusX={12} />
          <Path d={WRECK_PATH} stroke={ink} strokeWidth={1.1} />
        </>
      );
    case 'harmlessWreck':
      return <Path d={WRECK_PATH} stroke={ink} strokeWidth={1.1} />;
    case 'rock':
      return (
        <>
          <DangerLine radiusX={9} />
          <Path d="M-5 0H5M0-5V5" stroke={ink} strokeWidth={1.1} />
        </>
      );
    case 'anchorage':
      return (
        <Path
          d="M0-6V8M-4-3H4M-7 2Q-5 8 0 8Q5 8 7 2M0-6a1.7 1.7 0 1 1 .01 0"
          fill="none"
          stroke={magenta}
          strokeWidth={1.3}
          strokeLinecap="round"
        />
      );
    case 'tidalDiamond':
      return (
        <>
          <Path d="M0-11L10 0L0 11L-10 0Z" fill="none" stroke={magenta} strokeWidth={1.1} />
          <ChartLabel y={3.5} size={10} color={magenta}>
            A
          </ChartLabel>
        </>
      );
  }
}
