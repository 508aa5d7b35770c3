import type { HullKind } from '@/content/scenarioSchema';

import { COASTER_SCALE, CUTTER_SCALE, HULL_DIMENSIONS } from '../hullDimensions';
import { createMotorBoat, createPatrolBoat, createSailingYacht } from './boats';
import { createDredger } from './dredger';
import { scaleTriangles, type Triangle } from './primitives';
import { createCargoShip, createTrawler } from './ships';
import { createTow } from './tow';

const MODEL_FACTORIES: Record<HullKind, () => Triangle[]> = {
  motorBoat: createMotorBoat,
  sailingYacht: createSailingYacht,
  coaster: () => scaleTriangles(createCargoShip(), COASTER_SCALE),
  cargoShip: createCargoShip,
  tugWithOneBarge: () => createTow(HULL_DIMENSIONS.tugWithOneBarge),
  tugWithTwoBarges: () => createTow(HULL_DIMENSIONS.tugWithTwoBarges),
  cutter: () => scaleTriangles(createTrawler(), CUTTER_SCALE),
  trawler: createTrawler,
  dredger: createDredger,
  patrolBoat: createPatrolBoat,
};

export function createVesselModel(hull: HullKind): Triangle[] {
  return MODEL_FACTORIES[hull]();
}
