import { PALETTE, type LightColour, type PaintColour } from '../palette';
import type { TimeOfDay } from '../scenery';
import { drawShape, drawStroke, translateMarkup } from '../svg';
import { drawLights } from './lights';
import { drawShapeStack, SHAPE_SPACING, type ShapeName } from './shapes';

interface MastSignal {
  shapes: readonly ShapeName[];
  shapeColour: PaintColour;
  lights: readonly LightColour[];
}

/** Shapes and lights are listed from top to bottom. */
const MAST_SIGNALS = {
  protectedInstallation: { shapes: ['tallCylinder'], shapeColour: 'red', lights: ['white', 'red', 'white'] },
  closure: { shapes: ['ball', 'coneDown', 'coneUp'], shapeColour: 'black', lights: ['red', 'green', 'white'] },
  obstruction: { shapes: ['ball', 'ball', 'coneDown'], shapeColour: 'black', lights: ['red', 'red', 'green'] },
} satisfies Record<string, MastSignal>;

export type MastSignalName = keyof typeof MAST_SIGNALS;

const HOIST_X = 24;
const HOIST_TOP_Y = -80;

/** A shore mast, 120 units high, with the origin at its foot. */
export function drawSignalMast(name: MastSignalName, timeOfDay: TimeOfDay): string {
  const { shapes, shapeColour, lights }: MastSignal = MAST_SIGNALS[name];
  const mastColour = timeOfDay === 'day' ? PALETTE.secondary : PALETTE.steel;
  const lightSymbols = lights.map((colour, index) => ({ colour, isAllRound: true, x: 0, y: index * SHAPE_SPACING }));
  const signal = timeOfDay === 'day' ? drawShapeStack(shapes, shapeColour) : drawLights(lightSymbols, 9);
  return (
    drawShape('M-50 4Q-40-6-8-6T42 4Z', timeOfDay === 'day' ? PALETTE.land : '#22385A') +
    drawStroke('M-8-4V-120M-44-102H30', mastColour, 3.5) +
    drawStroke(`M${HOIST_X}-102V-18L-8-8`, mastColour, 1) +
    translateMarkup(signal, HOIST_X, HOIST_TOP_Y)
  );
}
