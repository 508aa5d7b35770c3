import type { ReactNode } from 'react';
import { G, Text } from 'react-native-svg';

import { fontFamily } from '@/ui/tokens';

import { getSymbolScale } from '../../chart/camera';
import { projectPosition } from '../../chart/projection';
import type { Position } from '../../navigation/rhumbLine';
import { CHART_COLORS } from './chartColors';

type ChartSymbolProps = { position: Position; scale: number; children: ReactNode };

/** Draws `children` around `position` in screen points. */
export function ChartSymbol({ position, scale, children }: ChartSymbolProps): ReactNode {
  const { x, y } = projectPosition(position);
  return <G transform={`translate(${x} ${y}) scale(${getSymbolScale(scale) / scale})`}>{children}</G>;
}

type ChartLabelProps = {
  x?: number;
  y?: number;
  size?: number;
  color?: string;
  anchor?: 'start' | 'middle' | 'end';
  /** Charts set floating and submerged objects in italics, and fixed objects upright. */
  isItalic?: boolean;
  isStrong?: boolean;
  children: string;
};

export function ChartLabel({
  x = 0,
  y = 0,
  size = 11,
  color = CHART_COLORS.ink,
  anchor = 'middle',
  isItalic = false,
  isStrong = false,
  children,
}: ChartLabelProps): ReactNode {
  return (
    <Text
      transform={`translate(${x} ${y}) skewX(${isItalic ? -12 : 0})`}
      fontFamily={isStrong ? fontFamily.semiBold : fontFamily.regular}
      fontSize={size}
      fill={color}
      textAnchor={anchor}
    >
      {children}
    </Text>
  );
}
