import { range } from 'es-toolkit/math/range';

import type { Position } from '@/content/scenarioSchema';

import { HULL_DIMENSIONS } from '../hullDimensions';
import { createCabin, createMasts, createRadar } from './fittings';
import { createHullBody, createRailing, createSideDiscs, type HullForm } from './hullBody';
import { PAINTS } from './paints';
import { createBox, createRod, createSphere, createSurface, mirrorTriangles, type Triangle } from './primitives';

export function createMotorBoat(): Triangle[] {
  const dimensions = HULL_DIMENSIONS.motorBoat;
  const [body] = dimensions.bodies;
  const { aftX, foreX, topY } = dimensions.deckhouse;
  const colours = { bottom: PAINTS.navy, side: PAINTS.white, stripe: PAINTS.navy, deck: PAINTS.teak };
  const form: HullForm = { bowTaper: 0.5, transomWidth: 0.9, sheer: 0.5, rake: 0.13, colours };
  return [
    ...createHullBody(body, form),
    ...createRailing(body, form, 0.4, 0.55),
    ...createSideDiscs(body, form, [0.5, 0.56, 0.62], 0.11),
    ...createCabin({ x: [aftX, foreX], topX: [aftX + 0.2, foreX - 1.3], y: [1.4, topY], width: 3.3 }, 3),
    ...createBox({ x: [1.5, 5], topX: [1.5, 3.6], y: [1.5, 2.15], width: 2 }, PAINTS.white),
    ...createBox({ x: [-5.6, aftX], y: [topY, topY + 0.12], width: 3.4 }, PAINTS.white),
    ...createBox({ x: [-3, 0.9], topX: [-3.2, 0.1], y: [topY, 3.95], width: 2.6 }, PAINTS.white),
    ...createBox({ x: [-7.5, -6.6], y: [0.3, 0.42], width: 3.2 }, PAINTS.teak),
    ...createRadar(-2.2, 3.95, 1),
    ...createMasts(dimensions, 0.08, PAINTS.white),
    ...createRod(
      [
        [-7, 1.4, 0],
        [-7, 1.9, 0],
      ],
      0.03,
      PAINTS.steel,
    ),
    ...mirrorTriangles(
      createRod(
        [
          [-5.7, 1.4, 1.7],
          [-5.4, topY, 1.6],
        ],
        0.04,
        PAINTS.steel,
      ),
    ),
  ];
}

/** A triangular sail that bellies to port. */
function createSail(tack: Position, clew: Position, head: Position): Triangle[] {
  const shares = range(9).map((index) => index / 8);
  const rows = shares.map((heightShare) =>
    shares.map((chordShare): Position => {
      const getCoordinate = (axis: number): number =>
        (tack[axis] + (clew[axis] - tack[axis]) * chordShare) * (1 - heightShare) + head[axis] * heightShare;
      const roach = 0.4 * chordShare * Math.sin(Math.PI * heightShare);
      const belly = 0.6 * Math.sin(Math.PI * chordShare) * (1 - heightShare ** 2);
      return [getCoordinate(0) - roach, getCoordinate(1), getCoordinate(2) - belly - roach];
    }),
  );
  return createSurface(rows, PAINTS.sail);
}

export function createSailingYacht(): Triangle[] {
  const dimensions = HULL_DIMENSIONS.sailingYacht;
  const [body] = dimensions.bodies;
  const { aftX, foreX, topY } = dimensions.deckhouse;
  const colours = { bottom: PAINTS.red, side: PAINTS.navy, stripe: PAINTS.white, deck: PAINTS.teak };
  const form: HullForm = { bowTaper: 0.5, transomWidth: 0.72, sheer: 0.25, rake: 0.1, colours };
  const boomEnd: Position = [-3.9, 2.6, -1.2];
  return [
    ...createHullBody(body, form),
    ...createRailing(body, form, 0, 0.55),
    ...createCabin({ x: [aftX, foreX], topX: [aftX, foreX - 1.1], y: [1.1, topY], width: 2.2 }, 3),
    ...createBox({ x: [-2.6, -1.2], topX: [-2.7, -2], y: [1.3, 2.25], width: 2 }, PAINTS.navy),
    ...createMasts(dimensions, 0.11, PAINTS.steel),
    ...createRod([[1, 2.5, 0], boomEnd], 0.08, PAINTS.steel),
    ...createSail([0.88, 2.62, 0], boomEnd, [0.92, 12.3, 0]),
    ...createSail([5.5, 1.7, 0], [1.7, 2.3, -1.3], [1.5, 11, 0]),
    ...createRod(
      [
        [5.7, 1.35, 0],
        [1, 12.2, 0],
        [-5.7, 1.15, 0],
      ],
      0.014,
      PAINTS.wire,
    ),
    ...mirrorTriangles(
      createRod(
        [
          [0.8, 1.1, 1.8],
          [1, 7, 1.1],
          [1, 12.2, 0],
        ],
        0.014,
        PAINTS.wire,
      ),
    ),
  ];
}

export function createPatrolBoat(): Triangle[] {
  const dimensions = HULL_DIMENSIONS.patrolBoat;
  const [body] = dimensions.bodies;
  const { aftX, foreX, topY } = dimensions.deckhouse;
  const colours = { bottom: PAINTS.black, side: PAINTS.blue, stripe: PAINTS.white, deck: PAINTS.deck };
  const form: HullForm = { bowTaper: 0.48, transomWidth: 0.9, sheer: 0.5, rake: 0.12, colours };
  return [
    ...createHullBody(body, form),
    ...createRailing(body, form, 0, 0.75),
    ...createCabin({ x: [aftX, foreX + 1.5], topX: [aftX + 0.5, foreX], y: [2.2, 3.9], width: 4.4 }, 5),
    ...createCabin({ x: [aftX + 2.5, foreX - 2], topX: [aftX + 3, foreX - 1.5], y: [3.9, topY], width: 4.6 }, 4),
    ...createBox({ x: [-11, -7], topX: [-11.2, -6.2], y: [2.6, 3.4], width: 1.9 }, PAINTS.orange),
    ...createSphere([-3.6, 4.6, 0], 0.55, PAINTS.white),
    ...createRadar(2, topY, 1.8),
    ...createMasts(dimensions, 0.17, PAINTS.white),
    ...createRod(
      [
        [-13, 2.2, 0],
        [-13, 3, 0],
      ],
      0.05,
      PAINTS.steel,
    ),
    ...mirrorTriangles([
      ...createRod(
        [
          [-1.7, topY, 1.2],
          [0, 8.2, 0],
        ],
        0.08,
        PAINTS.white,
      ),
      ...createRod(
        [
          [-4.2, 3.9, 1.9],
          [-4.9, 8.6, 1.9],
        ],
        0.025,
        PAINTS.wire,
      ),
    ]),
  ];
}
