import { range } from 'es-toolkit/math/range';

import type { Position } from '@/content/scenarioSchema';

import type { HullBody, HullDimensions } from '../hullDimensions';
import { createCabin, createFunnel, createMasts } from './fittings';
import { createHullBody, createSideDiscs, type HullForm } from './hullBody';
import { PAINTS } from './paints';
import { createBox, createLathe, createRod, mirrorTriangles, type Triangle } from './primitives';

function createTug(dimensions: HullDimensions): Triangle[] {
  const [body] = dimensions.bodies;
  const { aftX, foreX, topY } = dimensions.deckhouse;
  const colours = { bottom: PAINTS.black, side: PAINTS.red, stripe: PAINTS.black, deck: PAINTS.deck };
  const form: HullForm = { bowTaper: 0.36, transomWidth: 0.7, sheer: 0.9, rake: 0.07, colours };
  return [
    ...createHullBody(body, form),
    ...createSideDiscs(body, form, [0.2, 0.32, 0.44, 0.56, 0.68], 0.75),
    ...createCabin({ x: [aftX, foreX + 1], topX: [aftX, foreX], y: [2.6, 6.2], width: 7.4 }, 4),
    ...createCabin({ x: [aftX + 5, foreX - 1.5], topX: [aftX + 4.4, foreX - 0.7], y: [6.2, topY], width: 5.6 }, 3),
    ...createMasts(dimensions, 0.42, PAINTS.steel),
    ...createBox({ x: [-9, -6], y: [2.6, 4.4], width: 3.4 }, PAINTS.ochre),
    ...createRod(
      [
        [-14, 2.6, 0],
        [-14, 9.5, 0],
      ],
      0.17,
      PAINTS.steel,
    ),
    ...mirrorTriangles([
      ...createFunnel({ x: [-3, -0.8], y: [6.2, 9.2], width: 1.4, centerZ: 2.4 }, PAINTS.red),
      ...createRod(
        [
          [-3, 24, 0],
          [-3, 24, 4.6],
        ],
        0.16,
        PAINTS.steel,
      ),
      ...createRod(
        [
          [-3, 24, 4.5],
          [-3, 2.6, 4.5],
        ],
        0.06,
        PAINTS.wire,
      ),
    ]),
  ];
}

function createBarge(body: HullBody): Triangle[] {
  const { sternX, bowX, deckY } = body;
  const colours = { bottom: PAINTS.rust, side: PAINTS.navy, stripe: PAINTS.steel, deck: PAINTS.deck };
  return [
    ...createHullBody(body, { bowTaper: 0.12, transomWidth: 0.92, sheer: 0.25, rake: 0.08, colours }),
    ...createBox({ x: [sternX + 3, bowX - 4.5], y: [deckY, deckY + 0.9], width: 7.4 }, PAINTS.rust),
    ...[7, 12.5, 17.5].flatMap((offset) =>
      createLathe(
        [sternX + offset, deckY + 0.9, 0],
        [
          [3.6, 0],
          [2, 1.5],
          [0.3, 2.4],
        ],
        PAINTS.sand,
      ),
    ),
    ...createRod(
      [
        [sternX, deckY, 0],
        [sternX, 4.5, 0],
      ],
      0.17,
      PAINTS.steel,
    ),
    ...mirrorTriangles(
      createRod(
        [
          [bowX - 3, deckY, 4],
          [bowX - 3, 4.5, 4],
        ],
        0.17,
        PAINTS.steel,
      ),
    ),
  ];
}

function createTowline(towing: HullBody, towed: HullBody): Triangle[] {
  const points = range(7).map((index): Position => {
    const share = index / 6;
    return [towing.sternX + (towed.bowX - towing.sternX) * share, 2.9 - 6 * share * (1 - share), 0];
  });
  return createRod(points, 0.13, PAINTS.sand);
}

export function createTow(dimensions: HullDimensions): Triangle[] {
  const { bodies } = dimensions;
  return [
    ...createTug(dimensions),
    ...bodies.slice(1).flatMap((barge, index) => [...createBarge(barge), ...createTowline(bodies[index], barge)]),
  ];
}
