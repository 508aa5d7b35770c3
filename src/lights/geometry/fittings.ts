import { range } from 'es-toolkit/math/range';

import type { HullDimensions } from '../hullDimensions';
import { PAINTS } from './paints';
import { createBox, createLathe, createRod, type Box, type Triangle } from './primitives';

/** One white deck of a superstructure with `windowCount` windows a side and a roof. */
export function createCabin(box: Omit<Box, 'centerZ'>, windowCount: number): Triangle[] {
  const { x, y, width, topX = x } = box;
  const height = y[1] - y[0];
  const getX = (heightShare: number, margin: number): [number, number] => [
    x[0] + (topX[0] - x[0]) * heightShare - margin,
    x[1] + (topX[1] - x[1]) * heightShare + margin,
  ];
  // Glass stands slightly proud of the wall, which avoids depth fighting.
  const offset = width * 0.012;
  const windowY: [number, number] = [y[0] + height * 0.45, y[0] + height * 0.8];
  const [aftX, foreX] = getX(0.8, -height * 0.15);
  const pitch = (foreX - aftX) / windowCount;

  const sideWindows = range(windowCount).flatMap((index) =>
    createBox(
      { x: [aftX + pitch * (index + 0.14), aftX + pitch * (index + 0.86)], y: windowY, width: width + 2 * offset },
      PAINTS.glass,
    ),
  );
  const endWindows = range(windowCount).flatMap((index) =>
    createBox(
      {
        x: getX(0.45, offset),
        topX: getX(0.8, offset),
        y: windowY,
        width: (width * 0.68) / windowCount,
        centerZ: width * 0.9 * ((index + 0.5) / windowCount - 0.5),
      },
      PAINTS.glass,
    ),
  );
  const roof = createBox(
    { x: getX(1, height * 0.12), y: [y[1], y[1] + height * 0.08], width: width + height * 0.2 },
    PAINTS.white,
  );
  return [...createBox(box, PAINTS.white), ...sideWindows, ...endWindows, ...roof];
}

/** Tapered masts from the deck up, each with a short yard. */
export function createMasts({ masts, bodies }: HullDimensions, radius: number, colour: string): Triangle[] {
  return masts.flatMap(({ x, topY }) => {
    const yardY = topY * 0.885;
    const yardHalfWidth = bodies[0].beam * 0.16;
    return [
      ...createLathe(
        [x, 0, 0],
        [
          [radius, bodies[0].deckY],
          [radius * 0.4, topY],
        ],
        colour,
      ),
      ...createRod(
        [
          [x, yardY, -yardHalfWidth],
          [x, yardY, yardHalfWidth],
        ],
        radius * 0.3,
        colour,
      ),
    ];
  });
}

/** A raked funnel with a black top. */
export function createFunnel({ x: [aftX, foreX], y: [baseY, topY], width, centerZ }: Box, colour: string): Triangle[] {
  const rake = (topY - baseY) * 0.08;
  const topX: [number, number] = [aftX - rake, foreX - 2 * rake];
  return [
    ...createBox({ x: [aftX, foreX], topX, y: [baseY, topY], width, centerZ }, colour),
    ...createBox({ x: topX, y: [topY, topY + (topY - baseY) * 0.12], width, centerZ }, PAINTS.black),
  ];
}

/** A radar scanner of `size` metres on a pedestal. */
export function createRadar(x: number, baseY: number, size: number): Triangle[] {
  const y = baseY + size * 0.45;
  const reach = size * 0.35;
  return [
    ...createRod(
      [
        [x, baseY, 0],
        [x, y, 0],
      ],
      size * 0.09,
      PAINTS.white,
    ),
    ...createRod(
      [
        [x - reach, y, -reach],
        [x + reach, y, reach],
      ],
      size * 0.07,
      PAINTS.white,
    ),
  ];
}
