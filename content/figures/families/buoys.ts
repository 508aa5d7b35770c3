import { PALETTE, type PaintColour } from '../palette';
import { drawOutlinedShape, drawShading, drawShape, drawStroke, translateMarkup } from '../svg';
import { drawShapeStack, SHAPE_SPACING, type ShapeName } from './shapes';

interface BuoyBody {
  height: number;
  pathData: string;
  /** Struts of an open tower, drawn as strokes. */
  latticePathData?: string;
}

const TOWER_CAP = 'M-11-84H11V-78H-11Z';
const TOWER_LATTICE = 'M-13-22-8-78M13-22 8-78M-13-24 11-43-9-61 8-77M13-24-11-43 9-61-8-77';

/** The origin is the centre of the waterline. */
const BUOY_BODIES = {
  lightBuoy: { height: 84, pathData: `M-28 4V-18Q0-30 28-18V4Z${TOWER_CAP}`, latticePathData: TOWER_LATTICE },
  wideLightBuoy: { height: 84, pathData: `M-48 4V-20Q0-32 48-20V4Z${TOWER_CAP}`, latticePathData: TOWER_LATTICE },
  beaconBuoy: {
    height: 84,
    pathData: 'M-22 4Q-21-52 0-84Q21-52 22 4ZM-12-16H-5L-3-64Q-11-42-12-16ZM12-16Q11-42 3-64L5-16Z',
  },
  sparBuoy: { height: 84, pathData: 'M-19 4V-20H-6V-84H6V-20H19V4Z' },
  taperedSparBuoy: { height: 84, pathData: 'M-17 4-6-34V-84H6V-34L17 4Z' },
  pole: { height: 84, pathData: 'M-5 4V-84H5V4Z' },
  conicalBuoy: { height: 50, pathData: 'M-22 4Q-20-30 0-50Q20-30 22 4Z' },
  canBuoy: { height: 38, pathData: 'M-19 4-17-34Q0-40 17-34L19 4Z' },
} satisfies Record<string, BuoyBody>;

export type BuoyBodyName = keyof typeof BUOY_BODIES;

export interface Marking {
  /** Horizontal bands of equal height, from top to bottom. */
  bands: readonly PaintColour[];
  topmark?: { shapes: readonly ShapeName[]; colour: PaintColour };
}

export interface Buoy extends Marking {
  body: BuoyBodyName;
  /** An optional topmark is drawn in brackets, as in the exam. */
  isTopmarkOptional?: boolean;
  /** Vertical stripes on the float of a light buoy. */
  stripes?: { colour: PaintColour; centresX: readonly number[] };
}

function defineBandGradient(id: string, bands: readonly PaintColour[], height: number): string {
  const stops = bands.map((colour, index) => {
    const percentages = [(100 * index) / bands.length + 0.1, (100 * (index + 1)) / bands.length];
    return percentages.map((offset) => `<stop offset="${offset}%" stop-color="${PALETTE[colour]}"/>`).join('');
  });
  return `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" x1="0" y1="${-height}" x2="0" y2="0">${stops.join('')}</linearGradient>`;
}

/** Draws the topmark above a body of `bodyHeight`. */
export function drawTopmark(topmark: Marking['topmark'], bodyHeight: number, isOptional = false): string {
  if (!topmark) return '';
  const topY = -bodyHeight - 19 - (topmark.shapes.length - 1) * SHAPE_SPACING;
  const support = isOptional
    ? drawStroke(`M-15 ${topY - 12}q-7 12 0 24m30 0q7-12 0-24`, PALETTE.secondary, 1.5)
    : drawStroke(`M0 ${topY}V${-bodyHeight}`, PALETTE.secondary, 2);
  return support + translateMarkup(drawShapeStack(topmark.shapes, topmark.colour), 0, topY);
}

function drawStripes(stripes: Buoy['stripes']): string {
  if (!stripes) return '';
  const pathData = stripes.centresX.map((x) => `M${x - 5.5} 4V${Math.abs(x) / 10 - 23.7}h11V4Z`).join('');
  return drawShape(pathData, PALETTE[stripes.colour]);
}

export function drawBuoy(buoy: Buoy): string {
  const { height, pathData, latticePathData }: BuoyBody = BUOY_BODIES[buoy.body];
  const gradientId = `${buoy.bands.join('-')}${height}`;
  const isBanded = buoy.bands.length > 1;
  const paint = isBanded ? `url(#${gradientId})` : PALETTE[buoy.bands[0] ?? 'black'];
  return [
    isBanded ? defineBandGradient(gradientId, buoy.bands, height) : '',
    drawTopmark(buoy.topmark, height, buoy.isTopmarkOptional),
    latticePathData ? drawStroke(latticePathData, PALETTE.ink, 5.4) + drawStroke(latticePathData, paint, 4) : '',
    drawOutlinedShape(pathData, paint),
    drawStripes(buoy.stripes),
    drawShading(pathData),
  ].join('');
}

export const BARREL_HEIGHT = 50;

/** A barrel buoy, optionally with a painted cross. `lettering` is markup that tilts with the barrel. */
export function drawBarrel(colour: PaintColour, crossColour?: PaintColour, lettering = ''): string {
  const bodyPathData = 'M-42-21Q0-31 42-21A9 21 0 0 1 42 21Q0 31-42 21A9 21 0 0 1-42-21Z';
  const cross = crossColour
    ? drawShape('M-51-4-49-12-35-12Q5-17 49-12L51-4Q5-9-34-4ZM0-26H9Q21 0 9 26H0Q12 0 0-26Z', PALETTE[crossColour])
    : '';
  return `<g transform="translate(0 -21) rotate(-12)">${drawShape(bodyPathData, PALETTE[colour])}${cross}
    ${drawStroke(`${bodyPathData}A9 21 0 0 1-42 21`, PALETTE.ink, 1)}${drawShading(bodyPathData)}${lettering}</g>`;
}
