import type { Position } from '../../../src/content/scenarioSchema';
import type { HullDimensions } from '../../../src/lights/hullDimensions';

/** Screen offset per metre to starboard: the near side moves left and down. */
const DEPTH_SHIFT = { x: -0.8, y: 0.26 };
/** Narrow panels stretch heights up to this factor, so that stacked signals stay separate. */
const MAX_VERTICAL_STRETCH = 1.5;
const MARGIN = { side: 12, bottom: 12 };

export interface Viewport {
  width: number;
  height: number;
}

export interface Projection {
  /** Figure units per metre of height. */
  verticalScale: number;
  horizonY: number;
  /** Lowest point of the leading hull. */
  waterlineY: number;
  projectPoint: (position: Position) => { x: number; y: number };
  /** The projected point as "x y" for path data. */
  formatPoint: (x: number, y: number, z: number) => string;
}

/**
 * Oblique view from starboard, bow to the right, fitted into `viewport`. The keel stays level, so a light that is
 * higher on the vessel is higher in the figure, and the port side stays visible, as in the exam.
 */
export function createProjection({ bodies, masts }: HullDimensions, { width, height }: Viewport): Projection {
  const halfBeam = Math.max(...bodies.map(({ beam }) => beam)) / 2;
  const minX = Math.min(...bodies.map(({ sternX }) => sternX)) + halfBeam * DEPTH_SHIFT.x;
  const maxX = Math.max(...bodies.map(({ bowX }) => bowX));
  const topY = Math.max(...masts.map((mast) => mast.topY));
  const topMargin = height * 0.12;
  const bottomMargin = MARGIN.bottom + height * 0.05;
  const maxVerticalScale = (height - topMargin - bottomMargin) / (topY + halfBeam * DEPTH_SHIFT.y);
  const horizontalScale = Math.min((width - 2 * MARGIN.side) / (maxX - minX), maxVerticalScale * 1.1);
  const verticalScale = Math.min(maxVerticalScale, horizontalScale * MAX_VERTICAL_STRETCH);
  const originX = (width - (minX + maxX) * horizontalScale) / 2;
  const waterlineY = height - bottomMargin;
  const originY = waterlineY - halfBeam * DEPTH_SHIFT.y * verticalScale;

  const projectPoint: Projection['projectPoint'] = ([x, y, z]) => ({
    x: Number((originX + (x + z * DEPTH_SHIFT.x) * horizontalScale).toFixed(1)),
    y: Number((originY + (z * DEPTH_SHIFT.y - y) * verticalScale).toFixed(1)),
  });
  const formatPoint: Projection['formatPoint'] = (...position) => {
    const { x, y } = projectPoint(position);
    return `${Math.round(x)} ${Math.round(y)}`;
  };
  return { verticalScale, horizonY: Math.round(originY - height * 0.08), waterlineY, projectPoint, formatPoint };
}
