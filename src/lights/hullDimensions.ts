import type { HullKind } from '../content/scenarioSchema';

/** One floating body. A tow has several. Metres, on the axes of `Position`. */
export type HullBody = { sternX: number; bowX: number; beam: number; deckY: number };

export type HullDimensions = {
  /** From the leading vessel aft. */
  bodies: HullBody[];
  deckhouse: { aftX: number; foreX: number; topY: number };
  /** On the centre line. Masts are taller than in reality so that stacked lights stay separate on a phone. */
  masts: { x: number; topY: number }[];
  /** Diameter of a ball, and the reference size of the other day shapes. */
  dayShapeSize: number;
};

/** A coaster is a scaled cargo ship and a cutter a scaled trawler, so the silhouette does not reveal the length. */
export const COASTER_SCALE = 0.42;
export const CUTTER_SCALE = 0.5;

function scaleDimensions({ bodies, deckhouse, masts, dayShapeSize }: HullDimensions, scale: number): HullDimensions {
  return {
    bodies: bodies.map((body) => ({
      sternX: body.sternX * scale,
      bowX: body.bowX * scale,
      beam: body.beam * scale,
      deckY: body.deckY * scale,
    })),
    deckhouse: { aftX: deckhouse.aftX * scale, foreX: deckhouse.foreX * scale, topY: deckhouse.topY * scale },
    masts: masts.map((mast) => ({ x: mast.x * scale, topY: mast.topY * scale })),
    dayShapeSize: dayShapeSize * scale,
  };
}

const cargoShip: HullDimensions = {
  bodies: [{ sternX: -52, bowX: 52, beam: 17, deckY: 6 }],
  deckhouse: { aftX: -44, foreX: -28, topY: 17 },
  masts: [
    { x: 38, topY: 22.5 },
    { x: 4, topY: 39.5 },
    { x: -34, topY: 44 },
  ],
  dayShapeSize: 4,
};

const trawler: HullDimensions = {
  bodies: [{ sternX: -26, bowX: 26, beam: 11, deckY: 4 }],
  deckhouse: { aftX: 0, foreX: 14, topY: 11 },
  masts: [
    { x: 8, topY: 22 },
    { x: -12, topY: 26 },
  ],
  dayShapeSize: 2.6,
};

const tugBody: HullBody = { sternX: -15, bowX: 15, beam: 10, deckY: 2.6 };
const firstBarge: HullBody = { sternX: -52, bowX: -26, beam: 9, deckY: 2.4 };
const secondBarge: HullBody = { sternX: -86, bowX: -60, beam: 9, deckY: 2.4 };

const tugWithOneBarge: HullDimensions = {
  bodies: [tugBody, firstBarge],
  deckhouse: { aftX: -4, foreX: 8, topY: 9.5 },
  masts: [
    { x: 4, topY: 26 },
    { x: -3, topY: 24.5 },
  ],
  dayShapeSize: 3.2,
};

export const HULL_DIMENSIONS: Record<HullKind, HullDimensions> = {
  motorBoat: {
    bodies: [{ sternX: -7, bowX: 7, beam: 4.4, deckY: 1.4 }],
    deckhouse: { aftX: -3.5, foreX: 2.5, topY: 3.3 },
    masts: [{ x: 0.3, topY: 6.3 }],
    dayShapeSize: 0.7,
  },
  sailingYacht: {
    bodies: [{ sternX: -5.8, bowX: 5.8, beam: 3.8, deckY: 1.1 }],
    deckhouse: { aftX: -2, foreX: 2.6, topY: 1.7 },
    masts: [{ x: 1, topY: 12.8 }],
    dayShapeSize: 1,
  },
  coaster: scaleDimensions(cargoShip, COASTER_SCALE),
  cargoShip,
  tugWithOneBarge,
  tugWithTwoBarges: { ...tugWithOneBarge, bodies: [tugBody, firstBarge, secondBarge] },
  cutter: scaleDimensions(trawler, CUTTER_SCALE),
  trawler,
  dredger: {
    bodies: [{ sternX: -36, bowX: 36, beam: 15, deckY: 4 }],
    deckhouse: { aftX: -31, foreX: -19, topY: 12 },
    masts: [
      { x: 27, topY: 19 },
      { x: 11, topY: 20 },
      { x: -8, topY: 32.5 },
      { x: -24, topY: 36 },
    ],
    dayShapeSize: 3,
  },
  patrolBoat: {
    bodies: [{ sternX: -13, bowX: 13, beam: 6, deckY: 2.2 }],
    deckhouse: { aftX: -5, foreX: 5, topY: 5.6 },
    masts: [{ x: 0, topY: 11.4 }],
    dayShapeSize: 1.2,
  },
};
