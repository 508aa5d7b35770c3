import { once } from 'es-toolkit/function/once';
import { range } from 'es-toolkit/math/range';

import type { Position } from '../navigation/rhumbLine';
import { BUOYS } from './buoys';
import { getZonePolygons } from './depthZones';
import { FEATURES } from './features';
import { getEdges, getPointDistance, getSegmentDistance, interpolatePoint, isInsidePolygon } from './geometry';
import { CHART_HEIGHT, CHART_UNITS_PER_NM, CHART_WIDTH, type Point, projectPosition } from './projection';

const HAZARD_CLEARANCE = 0.25 * CHART_UNITS_PER_NM;
const BORDER_CLEARANCE = 0.5 * CHART_UNITS_PER_NM;
const SAMPLE_INTERVAL = 0.2 * CHART_UNITS_PER_NM;

const getHazards = once(() => ({
  shallows: getZonePolygons('depth5'),
  // Water between the four cardinal marks is on the wrong side of at least one of them.
  cardinalArea: BUOYS.filter(({ name }) => name.startsWith('Kliff-')).map(({ position }) => projectPosition(position)),
  points: [
    ...FEATURES.filter(({ kind }) => kind !== 'tidalDiamond' && kind !== 'harmlessWreck'),
    ...BUOYS.filter(({ type }) => type === 'isolatedDanger'),
  ].map(({ position }) => projectPosition(position)),
}));

function isClearOfPolygon(point: Point, polygon: Point[]): boolean {
  return (
    !isInsidePolygon(point, polygon) &&
    getEdges(polygon).every(([start, end]) => getSegmentDistance(point, start, end) >= HAZARD_CLEARANCE)
  );
}

function isNavigablePoint(point: Point): boolean {
  const { shallows, cardinalArea, points } = getHazards();
  return (
    Math.min(point.x, point.y, CHART_WIDTH - point.x, CHART_HEIGHT - point.y) >= BORDER_CLEARANCE &&
    !isInsidePolygon(point, cardinalArea) &&
    points.every((hazard) => getPointDistance(point, hazard) >= HAZARD_CLEARANCE) &&
    shallows.every((polygon) => isClearOfPolygon(point, polygon))
  );
}

/** True if `position` is on the chart, deeper than 5 m and clear of all hazards. */
export function isNavigablePosition(position: Position): boolean {
  return isNavigablePoint(projectPosition(position));
}

/** Tests the water between `start` and `end`. The endpoints are excluded, since a cardinal mark may be one. */
export function isNavigableRoute(start: Position, end: Position): boolean {
  const [startPoint, endPoint] = [projectPosition(start), projectPosition(end)];
  const sampleCount = Math.ceil(getPointDistance(startPoint, endPoint) / SAMPLE_INTERVAL);
  return range(1, sampleCount).every((index) =>
    isNavigablePoint(interpolatePoint(startPoint, endPoint, index / sampleCount)),
  );
}
