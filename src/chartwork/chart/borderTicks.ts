import { range } from 'es-toolkit/math/range';

import { TENTHS_PER_DEGREE } from '../navigation/rhumbLine';
import { NORTH_WEST_CORNER, projectPosition, SOUTH_EAST_CORNER } from './projection';

export type Axis = 'latitude' | 'longitude';

export type BorderTick = {
  /** The coordinate in tenths of a minute. */
  tenths: number;
  /** Along the axis, in chart units. */
  offset: number;
  hasLabel: boolean;
};

const MIN_TICK_SPACING = 2.9;
const MIN_LABEL_SPACING = 46;

/** Offset of a latitude or longitude along its border scale, in chart units. */
export function getAxisOffset(axis: Axis, degrees: number): number {
  const point = projectPosition({ ...NORTH_WEST_CORNER, [axis]: degrees });
  return axis === 'latitude' ? point.y : point.x;
}

/** Ticks in ascending coordinate order, as fine as `scale` keeps them apart on screen. */
export function getBorderTicks(axis: Axis, scale: number): BorderTick[] {
  const limits = [NORTH_WEST_CORNER[axis], SOUTH_EAST_CORNER[axis]].map((degrees) =>
    Math.round(degrees * TENTHS_PER_DEGREE),
  );
  const [first, last] = [Math.min(...limits), Math.max(...limits)];
  const getOffset = (tenths: number): number => getAxisOffset(axis, tenths / TENTHS_PER_DEGREE);
  const tenthSpacing = Math.abs(getOffset(first + 1) - getOffset(first)) * scale;
  const tickStep = tenthSpacing >= MIN_TICK_SPACING ? 1 : 5;
  const labelStep = [10, 20].find((step) => step * tenthSpacing >= MIN_LABEL_SPACING) ?? 50;
  return range(first, last + 1, tickStep).map((tenths) => ({
    tenths,
    offset: getOffset(tenths),
    hasLabel: tenths % labelStep === 0,
  }));
}
