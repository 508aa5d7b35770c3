import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { DETAIL_SCALE } from '../../chart/camera';
import { formatPoint, getPolarPoint } from '../../chart/geometry';
import { COMPASS_ROSE } from '../../chart/landmarks';
import { CHART_UNITS_PER_NM, projectPosition } from '../../chart/projection';
import { formatChartedVariation, padNumber } from '../../navigation/formatting';
import { MINUTES_PER_DEGREE } from '../../navigation/rhumbLine';
import { CHART_COLORS } from './chartColors';
import { ChartLabel } from './ChartSymbol';

const { magenta } = CHART_COLORS;
const ORIGIN = { x: 0, y: 0 };
const RADIUS = COMPASS_ROSE.radiusNm * CHART_UNITS_PER_NM;

function createTicksPath(stepDeg: number): string {
  return range(0, 360, stepDeg)
    .map((degrees) => {
      const length = degrees % 10 === 0 ? 7 : degrees % 5 === 0 ? 5 : 3;
      return `M${formatPoint(getPolarPoint(ORIGIN, degrees, RADIUS))}L${formatPoint(getPolarPoint(ORIGIN, degrees, RADIUS - length))}`;
    })
    .join('');
}

export function CompassRose({ scale }: { scale: number }): ReactNode {
  const { position, variation } = COMPASS_ROSE;
  const isDetailed = scale >= DETAIL_SCALE;
  return (
    <G transform={`translate(${formatPoint(projectPosition(position))})`}>
      <G fill="none" stroke={magenta} strokeWidth={0.7 / scale}>
        <Circle r={RADIUS} />
        <Path d={`${createTicksPath(isDetailed ? 1 : 10)}M-4 0H4M0-4V4`} />
        <Path
          d={`M0 0V${20 - RADIUS}l3 9h-3`}
          transform={`rotate(${variation.minutes / MINUTES_PER_DEGREE})`}
          strokeWidth={1.1 / scale}
        />
      </G>
      {range(0, 360, isDetailed ? 30 : 90).map((degrees) => (
        <G key={degrees} transform={`rotate(${degrees})`}>
          <ChartLabel y={(isDetailed ? 16 : 21) - RADIUS} size={isDetailed ? 8 : 14} color={magenta}>
            {padNumber(degrees, 3)}
          </ChartLabel>
        </G>
      ))}
      <ChartLabel y={18} size={11} color={magenta} isItalic isStrong>
        {formatChartedVariation(variation)}
      </ChartLabel>
      <ChartLabel y={34} size={8} color={magenta}>
        Nicht zur Navigation
      </ChartLabel>
    </G>
  );
}
