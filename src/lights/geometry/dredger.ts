import { HULL_DIMENSIONS } from '../hullDimensions';
import { createCabin, createFunnel, createMasts, createRadar } from './fittings';
import { createHullBody, createRailing, type HullForm } from './hullBody';
import { PAINTS } from './paints';
import { createBox, createLathe, createRod, mirrorTriangles, type Triangle } from './primitives';

export function createDredger(): Triangle[] {
  const dimensions = HULL_DIMENSIONS.dredger;
  const [body] = dimensions.bodies;
  const { aftX, foreX, topY } = dimensions.deckhouse;
  const colours = { bottom: PAINTS.rust, side: PAINTS.green, stripe: PAINTS.white, deck: PAINTS.deck };
  const form: HullForm = { bowTaper: 0.22, transomWidth: 0.85, sheer: 0.55, rake: 0.05, colours };
  return [
    ...createHullBody(body, form),
    ...createRailing(body, form, 0, 0.9),
    ...createCabin({ x: [aftX - 2, foreX], y: [4, 6.8], width: 12 }, 6),
    ...createCabin({ x: [aftX + 2, foreX], y: [6.8, 9.3], width: 13.4 }, 5),
    ...createCabin({ x: [aftX + 5, foreX], topX: [aftX + 5, foreX + 0.7], y: [9.3, topY], width: 11 }, 4),
    ...createFunnel({ x: [aftX - 1, aftX + 2], y: [6.8, 13], width: 3.4 }, PAINTS.ochre),
    ...createRadar(-21, topY, 3.2),
    ...createMasts(dimensions, 0.48, PAINTS.steel),
    ...createBox({ x: [-15, 20], y: [4, 5.8], width: 10 }, PAINTS.steel),
    ...[-3, 4.5, 15].flatMap((x) =>
      createLathe(
        [x, 5.8, 0],
        [
          [4.6, 0],
          [2.6, 1.4],
          [0.5, 2.1],
        ],
        PAINTS.sand,
      ),
    ),
    ...createRod(
      [
        [22, 4.5, 0],
        [22, 8.5, 0],
        [30, 8.5, 0],
        [35, 11, 0],
      ],
      0.6,
      PAINTS.ochre,
    ),
    ...mirrorTriangles([
      ...createRod(
        [
          [11, 19.3, 0],
          [11, 19.3, 7.6],
        ],
        0.2,
        PAINTS.steel,
      ),
      ...createRod(
        [
          [11, 19.3, 7.5],
          [11, 4, 7.3],
        ],
        0.06,
        PAINTS.wire,
      ),
      ...createRod(
        [
          [16, 4.8, 7.9],
          [1, 3.6, 8.2],
          [-14, 0.5, 8.4],
        ],
        0.42,
        PAINTS.ochre,
      ),
      ...[-12, 1].flatMap((x) => [
        ...createRod(
          [
            [x - 1.8, 4, 6],
            [x, 10.5, 8.3],
            [x + 1.8, 4, 6],
          ],
          0.28,
          PAINTS.ochre,
        ),
        ...createRod(
          [
            [x, 10.5, 8.3],
            [x, 1, 8.3],
          ],
          0.06,
          PAINTS.wire,
        ),
      ]),
    ]),
  ];
}
