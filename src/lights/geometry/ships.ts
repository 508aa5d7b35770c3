import { range } from 'es-toolkit/math/range';

import { HULL_DIMENSIONS } from '../hullDimensions';
import { createCabin, createFunnel, createMasts, createRadar } from './fittings';
import { createHullBody, createRailing, createSideDiscs, type HullForm } from './hullBody';
import { PAINTS } from './paints';
import { createBox, createLathe, createRod, mirrorTriangles, type Triangle } from './primitives';

const CONTAINER_COLOURS = [
  PAINTS.rust,
  PAINTS.blue,
  PAINTS.ochre,
  PAINTS.steel,
  PAINTS.green,
  PAINTS.orange,
  PAINTS.navy,
];
const CONTAINER_BAYS = [
  { aftX: -24.5, tierCount: 2 },
  { aftX: -15.5, tierCount: 2 },
  { aftX: -6.5, tierCount: 1 },
  { aftX: 6, tierCount: 2 },
  { aftX: 15, tierCount: 2 },
  { aftX: 24, tierCount: 1 },
];

function createContainers(): Triangle[] {
  return CONTAINER_BAYS.flatMap(({ aftX, tierCount }, bayIndex) =>
    range(tierCount).flatMap((tierIndex) =>
      range(4).flatMap((rowIndex) => {
        const baseY = 7.3 + tierIndex * 2.6;
        const colour = CONTAINER_COLOURS[(bayIndex * 3 + tierIndex * 2 + rowIndex * 5) % CONTAINER_COLOURS.length];
        return createBox(
          { x: [aftX, aftX + 8.4], y: [baseY, baseY + 2.45], width: 3.1, centerZ: (rowIndex - 1.5) * 3.3 },
          colour,
        );
      }),
    ),
  );
}

export function createCargoShip(): Triangle[] {
  const dimensions = HULL_DIMENSIONS.cargoShip;
  const [body] = dimensions.bodies;
  const { aftX, foreX, topY } = dimensions.deckhouse;
  const colours = { bottom: PAINTS.rust, side: PAINTS.navy, stripe: PAINTS.navy, deck: PAINTS.deck };
  const form: HullForm = { bowTaper: 0.25, transomWidth: 0.72, sheer: 0.7, rake: 0.065, colours };
  return [
    ...createHullBody(body, form),
    ...createRailing(body, form, 0, 1.1),
    ...createBox({ x: [-25.5, 33], y: [6, 7.2], width: 13.6 }, PAINTS.deck),
    ...createContainers(),
    ...createCabin({ x: [aftX - 3, foreX], y: [6, 9], width: 13.5 }, 8),
    ...createCabin({ x: [aftX + 3, foreX], y: [9, 11.6], width: 13 }, 6),
    ...createCabin({ x: [aftX + 4, foreX], y: [11.6, 14.1], width: 12 }, 6),
    ...createCabin({ x: [aftX + 7, foreX], topX: [aftX + 7, foreX + 0.8], y: [14.1, topY], width: 17.6 }, 5),
    ...createFunnel({ x: [aftX - 1, aftX + 3.5], y: [9, 19], width: 4.5 }, PAINTS.blue),
    ...createRadar(-30.5, topY, 4.5),
    ...createMasts(dimensions, 0.65, PAINTS.steel),
    ...createRod(
      [
        [51, 10, 0],
        [38, 22, 0],
      ],
      0.07,
      PAINTS.wire,
    ),
    ...createRod(
      [
        [-51.5, 6, 0],
        [-51.5, 11, 0],
      ],
      0.18,
      PAINTS.steel,
    ),
    ...mirrorTriangles([
      ...createRod(
        [
          [-36.5, topY, 4],
          [-34, 33, 0],
        ],
        0.2,
        PAINTS.steel,
      ),
      ...createRod(
        [
          [4, 6, 7.8],
          [4, 22, 0],
        ],
        0.2,
        PAINTS.steel,
      ),
      ...createBox({ x: [-46.5, -41.5], topX: [-47, -41], y: [9.4, 11], width: 1.8, centerZ: 5.8 }, PAINTS.orange),
    ]),
  ];
}

export function createTrawler(): Triangle[] {
  const dimensions = HULL_DIMENSIONS.trawler;
  const [body] = dimensions.bodies;
  const { aftX, foreX, topY } = dimensions.deckhouse;
  const colours = { bottom: PAINTS.black, side: PAINTS.red, stripe: PAINTS.white, deck: PAINTS.deck };
  const form: HullForm = { bowTaper: 0.4, transomWidth: 0.8, sheer: 0.85, rake: 0.1, colours };
  return [
    ...createHullBody(body, form),
    ...createRailing(body, form, 0.55, 0.9),
    ...createSideDiscs(body, form, [0.42, 0.48, 0.54, 0.6], 0.28),
    ...createCabin({ x: [aftX - 3, foreX + 1], topX: [aftX - 2, foreX], y: [4, 8], width: 8.4 }, 7),
    ...createCabin({ x: [aftX + 4, foreX - 2], topX: [aftX + 4, foreX - 1.2], y: [8, topY], width: 9.4 }, 5),
    ...createFunnel({ x: [-1, 2.4], y: [8, 12], width: 2.6 }, PAINTS.red),
    ...createRadar(10.8, topY, 2.6),
    ...createMasts(dimensions, 0.36, PAINTS.white),
    ...createLathe(
      [-7, 4, 0],
      [
        [2.2, 0],
        [2.2, 1.4],
        [1.2, 2.3],
      ],
      PAINTS.green,
    ),
    ...createRod(
      [
        [25.5, 7.4, 0],
        [8, 15, 0],
      ],
      0.04,
      PAINTS.wire,
    ),
    ...createRod(
      [
        [-12, 21, 0],
        [-24.5, 11.5, 0],
      ],
      0.04,
      PAINTS.wire,
    ),
    ...mirrorTriangles([
      ...createRod(
        [
          [-22, 4, 4],
          [-24.5, 11.5, 3],
          [-24.5, 11.5, 0],
        ],
        0.42,
        PAINTS.ochre,
      ),
      ...createRod(
        [
          [-12, 4, 4.6],
          [-12, 15, 0],
        ],
        0.26,
        PAINTS.white,
      ),
      ...createRod(
        [
          [-12, 6, 3.6],
          [-19, 15, 5],
        ],
        0.18,
        PAINTS.ochre,
      ),
      ...createRod(
        [
          [-12, 21, 0],
          [-19, 15, 5],
          [-19, 4, 4.6],
        ],
        0.04,
        PAINTS.wire,
      ),
    ]),
  ];
}
