import type { DayShape, LightConfig } from '@/content/scenarioSchema';

import { HULL_DIMENSIONS } from '../hullDimensions';
import { PAINTS } from './paints';
import { createLathe, createRod, createSphere, createSurface, type Triangle } from './primitives';

/** `[radius, y]` pairs in units of the hull's `dayShapeSize`. */
const LATHE_PROFILES: Record<'diamond' | 'cylinder' | 'coneDown' | 'hourglass', [number, number][]> = {
  diamond: [
    [0, -0.7],
    [0.48, 0],
    [0, 0.7],
  ],
  cylinder: [
    [0.5, -0.9],
    [0.5, 0.9],
  ],
  coneDown: [
    [0, -0.55],
    [0.55, 0.55],
  ],
  hourglass: [
    [0.6, -1],
    [0.03, 0],
    [0.6, 1],
  ],
};

/** The swallow-tailed flag streams aft and to port, so it is never edge-on from ahead or abeam. */
function createFlagB([x, y, z]: DayShape['position'], size: number): Triangle[] {
  const rows = [
    { offsetY: 0.85, length: 2.4 },
    { offsetY: 0, length: 1.6 },
    { offsetY: -0.85, length: 2.4 },
  ].map(({ offsetY, length }): DayShape['position'][] => [
    [x, y + offsetY * size, z],
    [x - length * size, y + (offsetY - 0.1) * size, z - 0.5 * length * size],
  ]);
  return createSurface(rows, PAINTS.red);
}

function createDayShape({ kind, position }: DayShape, size: number): Triangle[] {
  if (kind === 'flagB') return createFlagB(position, size);
  if (kind === 'ball') return createSphere(position, size / 2, PAINTS.black);
  const profile = LATHE_PROFILES[kind].map(([radius, y]): [number, number] => [radius * size, y * size]);
  return createLathe(position, profile, PAINTS.black);
}

/** Each day shape with a staff down to the deck. */
export function createDayShapes({ hull, dayShapes }: LightConfig): Triangle[] {
  const { dayShapeSize, bodies } = HULL_DIMENSIONS[hull];
  return dayShapes.flatMap((shape) => {
    const [x, , z] = shape.position;
    const staff = createRod([[x, bodies[0].deckY, z], shape.position], dayShapeSize * 0.03, PAINTS.wire);
    return [...createDayShape(shape, dayShapeSize), ...staff];
  });
}
