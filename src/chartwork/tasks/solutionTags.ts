import { minBy } from 'es-toolkit/array/minBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';

import { getSymbolScale, type Size } from '../chart/camera';
import { interpolatePoint } from '../chart/geometry';
import { type Point, projectPosition, unprojectPoint } from '../chart/projection';
import type { Position } from '../navigation/rhumbLine';
import type { SolutionDrawing } from './types';

// Sizes are in the units of a `ChartSymbol`.
const TAG_HEIGHT = 16;
const CHARACTER_WIDTH = 6.4;
const TAG_PADDING = 10;
const TAG_GAP = 2;
/** The square that stays free around a solution point and around the object that a line ends at. */
const POINT_SIZE = 18;
const LINE_FRACTIONS = [0.55, 0.4, 0.7, 0.25];

export type SolutionTag = Size & { text: string; center: Position };

/** `x` and `y` are the centre. */
type Box = Point & Size;

function getOverlapArea(first: Box, second: Box): number {
  const width = (first.width + second.width) / 2 + TAG_GAP - Math.abs(first.x - second.x);
  const height = (first.height + second.height) / 2 + TAG_GAP - Math.abs(first.y - second.y);
  return Math.max(width, 0) * Math.max(height, 0);
}

/** Centres for a tag below, above, right and left of `point`, then in a second row below and above. */
function getCentersAround({ x, y }: Point, { width, height }: Size): Point[] {
  const xOffset = (POINT_SIZE + width) / 2 + TAG_GAP + 1;
  const yOffset = (POINT_SIZE + height) / 2 + TAG_GAP + 1;
  return [
    { x, y: y + yOffset },
    { x, y: y - yOffset },
    { x: x + xOffset, y },
    { x: x - xOffset, y },
    { x, y: y + 2 * yOffset },
    { x, y: y - 2 * yOffset },
  ];
}

/** Gives each label the first candidate centre that covers no point and no earlier tag, else the least covering one. */
export function layOutSolutionTags(drawings: SolutionDrawing[], scale: number): SolutionTag[] {
  const symbolUnitsPerChartUnit = scale / getSymbolScale(scale);

  function getSymbolPoint(position: Position): Point {
    const { x, y } = projectPosition(position);
    return { x: x * symbolUnitsPerChartUnit, y: y * symbolUnitsPerChartUnit };
  }

  function getCandidateCenters(drawing: SolutionDrawing, size: Size): Point[] {
    if ('position' in drawing) return getCentersAround(getSymbolPoint(drawing.position), size);
    const [start, end] = [getSymbolPoint(drawing.start), getSymbolPoint(drawing.end)];
    const linePoints = LINE_FRACTIONS.map((fraction) => interpolatePoint(start, end, fraction));
    return [...linePoints, ...linePoints.flatMap((point) => getCentersAround(point, size))];
  }

  function getProtectedPoints(drawing: SolutionDrawing): Point[] {
    if ('position' in drawing) return [getSymbolPoint(drawing.position)];
    const [start, end] = [getSymbolPoint(drawing.start), getSymbolPoint(drawing.end)];
    // An offset is so short that a tag would hide its direction.
    if (drawing.kind === 'offset') return range(1, 10).map((step) => interpolatePoint(start, end, step / 10));
    return [end];
  }

  const occupiedBoxes = drawings
    .flatMap(getProtectedPoints)
    .map((point): Box => ({ ...point, width: POINT_SIZE, height: POINT_SIZE }));
  const tags: SolutionTag[] = [];
  // The tags of points come first, because they have fewer candidates.
  for (const drawing of sortBy(drawings, [(candidate) => ('position' in candidate ? 0 : 1)])) {
    if (drawing.label === undefined) continue;
    const size = { width: drawing.label.length * CHARACTER_WIDTH + TAG_PADDING, height: TAG_HEIGHT };
    const boxes = getCandidateCenters(drawing, size).map((center): Box => ({ ...center, ...size }));
    const box =
      minBy(boxes, (candidate) => sumBy(occupiedBoxes, (other) => getOverlapArea(candidate, other))) ?? boxes[0];
    occupiedBoxes.push(box);
    const center = unprojectPoint({ x: box.x / symbolUnitsPerChartUnit, y: box.y / symbolUnitsPerChartUnit });
    tags.push({ text: drawing.label, center, ...size });
  }
  return tags;
}
