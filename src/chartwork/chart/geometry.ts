import { clamp } from 'es-toolkit/math/clamp';

import { toRadians } from '@/services/angles';

import type { Point } from './projection';

export function getPointDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** `directionDeg` is clockwise from north. */
export function getPolarPoint(origin: Point, directionDeg: number, radius: number): Point {
  const angle = toRadians(directionDeg);
  return { x: origin.x + radius * Math.sin(angle), y: origin.y - radius * Math.cos(angle) };
}

export function getSegmentDistance(point: Point, start: Point, end: Point): number {
  const squaredLength = getPointDistance(start, end) ** 2;
  if (squaredLength === 0) return getPointDistance(point, start);
  const dotProduct = (point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y);
  return getPointDistance(point, interpolatePoint(start, end, clamp(dotProduct / squaredLength, 0, 1)));
}

export function getEdges(polygon: Point[]): [Point, Point][] {
  return polygon.map((vertex, index) => [vertex, polygon[(index + 1) % polygon.length] ?? vertex]);
}

/** Even-odd rule with a ray to the east. */
export function isInsidePolygon(point: Point, polygon: Point[]): boolean {
  const crossedEdges = getEdges(polygon).filter(
    ([start, end]) =>
      start.y > point.y !== end.y > point.y &&
      point.x < interpolatePoint(start, end, (point.y - start.y) / (end.y - start.y)).x,
  );
  return crossedEdges.length % 2 === 1;
}

export function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** SVG path data of a closed quadratic B-spline with `polygon` as its control points. */
export function createSmoothPath(polygon: Point[]): string {
  const segments = getEdges(polygon).map(([start, end]) => ({
    control: formatPoint(start),
    midpoint: formatPoint(interpolatePoint(start, end, 0.5)),
  }));
  const curves = segments.map(({ control, midpoint }) => `Q${control} ${midpoint}`);
  return `M${segments.at(-1)?.midpoint}${curves.join('')}Z`;
}
