import { sortBy } from 'es-toolkit/array/sortBy';
import { clamp } from 'es-toolkit/math/clamp';
import { meanBy } from 'es-toolkit/math/meanBy';
import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { ScreenPoint, Viewport } from './camera';

type Rectangle = { x: number; y: number; width: number; height: number };

export type LabelRequest = { lines: string[]; points: ScreenPoint[] };
export type PlacedLabel = LabelRequest & Rectangle;
type Layout = { labels: PlacedLabel[]; cost: number };

export const LABEL_FONT_SIZE = 12;
export const LABEL_LINE_HEIGHT = 14;
/** Upper estimate for Inter SemiBold, so that labels can be placed without measuring text. */
const CHARACTER_WIDTH = 6.6;
const LABEL_PADDING = { x: 6, y: 3 };
const EDGE_MARGIN = 4;
const LIGHT_CLEARANCE = 8;
const LABEL_GAP = 2;
/** The approximate band below the horizon that a hull occupies. */
const HULL_HEIGHT = 20;
const CANDIDATE_GAPS = [12, 22, 36, 54, 80, 115];
const CANDIDATE_DIRECTION_COUNT = 16;
/** Costs in points of leader line: per square point of overlap, and per light that a leader line passes over. */
const OVERLAP_COST = 50;
const HULL_OVERLAP_COST = 0.04;
const CROSSING_COST = 60;

function getOverlapArea(first: Rectangle, second: Rectangle): number {
  const width = Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height = Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return Math.max(0, width) * Math.max(0, height);
}

function expandRectangle({ x, y, width, height }: Rectangle, margin: number): Rectangle {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

function getDistance(first: ScreenPoint, second: ScreenPoint): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Where the leader line from the light at `point` meets `label`. */
export function getLeaderEnd(label: Rectangle, point: ScreenPoint): ScreenPoint {
  return {
    x: clamp(point.x, label.x, label.x + label.width),
    y: clamp(point.y, label.y + label.height / 4, label.y + (label.height * 3) / 4),
  };
}

function getCandidates({ lines, points }: LabelRequest, viewport: Viewport): Rectangle[] {
  const width = Math.max(...lines.map((line) => line.length)) * CHARACTER_WIDTH + 2 * LABEL_PADDING.x;
  const height = lines.length * LABEL_LINE_HEIGHT + 2 * LABEL_PADDING.y;
  const centerY = meanBy(points, (point) => point.y);
  return CANDIDATE_GAPS.flatMap((gap) =>
    range(CANDIDATE_DIRECTION_COUNT).map((index) => {
      const angle = (2 * Math.PI * index) / CANDIDATE_DIRECTION_COUNT;
      const x = points[0].x + Math.cos(angle) * (gap + width / 2) - width / 2;
      const y = centerY + Math.sin(angle) * (gap + height / 2) - height / 2;
      return {
        x: clamp(x, EDGE_MARGIN, viewport.width - width - EDGE_MARGIN),
        y: clamp(y, viewport.top, viewport.top + viewport.height - height),
        width,
        height,
      };
    }),
  );
}

function getLeaderCost(candidate: Rectangle, point: ScreenPoint, lightPoints: ScreenPoint[]): number {
  const end = getLeaderEnd(candidate, point);
  const length = getDistance(point, end);
  // A light is on the line if the detour through it adds almost no length.
  const crossedLights = lightPoints.filter(
    (other) => other !== point && getDistance(point, other) + getDistance(other, end) - length < 3,
  );
  return length + CROSSING_COST * crossedLights.length;
}

/** Places each label inside `viewport`, near its lights, clear of all lights and labels, and off the hull if it can. */
export function placeLabels(requests: LabelRequest[], viewport: Viewport, horizonY: number): PlacedLabel[] {
  const lightPoints = requests.flatMap((request) => request.points);
  const lightAreas = lightPoints.map((point) => expandRectangle({ ...point, width: 0, height: 0 }, LIGHT_CLEARANCE));
  const hullArea = { x: 0, y: horizonY, width: viewport.width, height: HULL_HEIGHT };

  function placeInOrder(orderedRequests: LabelRequest[]): Layout {
    const layout: Layout = { labels: [], cost: 0 };
    for (const request of orderedRequests) {
      const obstacles = [...lightAreas, ...layout.labels.map((label) => expandRectangle(label, LABEL_GAP))];
      const choices = getCandidates(request, viewport).map((rectangle) => ({
        rectangle,
        cost:
          OVERLAP_COST * sumBy(obstacles, (obstacle) => getOverlapArea(rectangle, obstacle)) +
          HULL_OVERLAP_COST * getOverlapArea(rectangle, hullArea) +
          meanBy(request.points, (point) => getLeaderCost(rectangle, point, lightPoints)),
      }));
      const [{ rectangle, cost }] = sortBy(choices, ['cost']);
      layout.labels.push({ ...request, ...rectangle });
      layout.cost += cost;
    }
    return layout;
  }

  // Placement is greedy, so the order matters: try from the left, from the right and the tallest stacks first.
  const orders = [requests, [...requests].reverse(), sortBy(requests, [({ points }) => -points.length])];
  return sortBy(orders.map(placeInOrder), ['cost'])[0].labels;
}
