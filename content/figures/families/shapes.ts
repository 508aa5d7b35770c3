import { PALETTE, type PaintColour } from '../palette';
import { drawOutlinedShape, drawShading, getCirclePath, translateMarkup } from '../svg';

/** Outlines that are 20 units high and centred on the origin. */
const SHAPE_PATHS = {
  ball: getCirclePath(0, 0, 10),
  coneUp: 'M0-10 11 10H-11Z',
  coneDown: 'M0 10 11-10H-11Z',
  diamond: 'M0-11 8 0 0 11-8 0Z',
  cylinder: 'M-8-10H8V10H-8Z',
  tallCylinder: 'M-8-10H8V34H-8Z',
  hourglass: 'M-11-10H11L0 8 11 26H-11L0 8Z',
  cross: 'M0-4 6-10 10-6 4 0 10 6 6 10 0 4-6 10-10 6-4 0-10-6-6-10Z',
} as const;

export type ShapeName = keyof typeof SHAPE_PATHS;

export const SHAPE_SPACING = 25;

/** Day shapes or topmarks from top to bottom. The first is centred on the origin. */
export function drawShapeStack(shapes: readonly ShapeName[], colour: PaintColour = 'black'): string {
  return shapes
    .map((shape, index) => {
      const pathData = SHAPE_PATHS[shape];
      const markup = drawOutlinedShape(pathData, PALETTE[colour]) + drawShading(pathData);
      return translateMarkup(markup, 0, index * SHAPE_SPACING);
    })
    .join('');
}
