import { maxBy } from 'es-toolkit/array/maxBy';
import { range } from 'es-toolkit/math/range';
import { round } from 'es-toolkit/math/round';

import { getAngleDifference, roundAngle } from '@/services/angles';

import { CHARTED_POSITIONS } from '../chart/annotations';
import { type Buoy, BUOYS } from '../chart/buoys';
import { BUILDINGS, COMPASS_ROSE, LIGHTHOUSES } from '../chart/landmarks';
import { isNavigablePosition, isNavigableRoute } from '../chart/navigability';
import { createPosition } from '../chart/projection';
import { type CompassError, getVariationMinutes } from '../navigation/compass';
import {
  type Bearing,
  getCrossFix,
  getDestination,
  getDistance,
  getTrueCourse,
  MINUTES_PER_DEGREE,
  type Position,
} from '../navigation/rhumbLine';
import { getDistanceRun, getDurationMinutes, MINUTES_PER_HOUR } from '../navigation/speedTimeDistance';
import type { Random } from './random';

/** One leg to a buoy. Course and distance are rounded as a navigator would note them. */
export type Voyage = CompassError & {
  year: number;
  departureMinutes: number;
  speedKn: number;
  start: Position;
  /** German dative phrase, for example `deinem Standort`. */
  startName: string;
  destination: Buoy;
  trueCourseDeg: number;
  distanceNm: number;
};

export type Sighting = Bearing & {
  name: string;
};

export type CrossFix = {
  position: Position;
  sightings: [Sighting, Sighting];
};

export type DeadReckoning = {
  elapsedMinutes: number;
  position: Position;
  /** Where wind and current have taken the boat by then. */
  actualPosition: Position;
};

// Keeps a position that the learner must plot out of the snap radius of charted objects.
const MIN_OBJECT_DISTANCE_NM = 0.6;

export function getBuoyName(buoy: Buoy): string {
  return `Tonne „${buoy.name}“`;
}

export function isOpenWater(position: Position): boolean {
  return (
    isNavigablePosition(position) &&
    CHARTED_POSITIONS.every((charted) => getDistance(position, charted) >= MIN_OBJECT_DISTANCE_NM)
  );
}

export function pickSeaPosition(random: Random): Position | undefined {
  const position = createPosition(random.getInteger(255, 350) / 10, random.getInteger(115, 300) / 10);
  return isOpenWater(position) ? position : undefined;
}

/** The deviation never cancels `variationDeg`, since a conversion without any change would test nothing. */
export function pickCompassError(variationDeg: number, random: Random): CompassError {
  const deviations = range(-8, 9).filter((deviationDeg) => deviationDeg !== 0 && deviationDeg !== -variationDeg);
  return { variationDeg, deviationDeg: random.pickItem(deviations) };
}

export function pickDepartureMinutes(random: Random): number {
  return random.getInteger(7, 16) * MINUTES_PER_HOUR + random.getInteger(0, 5) * 10;
}

/** Returns undefined if the randomly chosen destination has no navigable leg of 4 to 8 nautical miles. */
export function planVoyage(start: Position, startName: string, random: Random): Voyage | undefined {
  const destination = random.pickItem(BUOYS);
  const distanceNm = round(getDistance(start, destination.position), 1);
  if (distanceNm < 4 || distanceNm > 8 || !isNavigableRoute(start, destination.position)) return undefined;

  const year = COMPASS_ROSE.variation.year + random.getInteger(1, 4);
  const variationDeg = Math.round(getVariationMinutes(COMPASS_ROSE.variation, year) / MINUTES_PER_DEGREE);
  return {
    year,
    ...pickCompassError(variationDeg, random),
    departureMinutes: pickDepartureMinutes(random),
    speedKn: random.pickItem([5, 6, 7, 8, 9, 10]),
    start,
    startName,
    destination,
    trueCourseDeg: roundAngle(getTrueCourse(start, destination.position)),
    distanceNm,
  };
}

export function planDeadReckoning(voyage: Voyage, random: Random): DeadReckoning | undefined {
  const legMinutes = getDurationMinutes(voyage.distanceNm, voyage.speedKn);
  // A multiple of 6 minutes at whole knots gives a distance in exact tenths.
  const elapsedMinutes = Math.round((legMinutes * random.getInteger(40, 70)) / 100 / 6) * 6;
  const position = getDestination(voyage.start, voyage.trueCourseDeg, getDistanceRun(voyage.speedKn, elapsedMinutes));
  // The offset points to either side of the course, so that the two lines stay apart on the chart.
  const offsetDeg = voyage.trueCourseDeg + random.pickItem([-1, 1]) * random.getInteger(40, 140);
  const actualPosition = getDestination(position, offsetDeg, random.getInteger(9, 14) / 10);
  const isUsable =
    isOpenWater(position) && isOpenWater(actualPosition) && isNavigableRoute(voyage.start, actualPosition);
  return isUsable ? { elapsedMinutes, position, actualPosition } : undefined;
}

// Fixed objects make the better bearings, since a buoy can drift.
const SIGHTABLE_OBJECTS = [
  ...LIGHTHOUSES.map(({ name, position }) => ({ name: `Leuchtturm „${name}“`, position, priority: 1 })),
  ...BUILDINGS.map(({ name, position }) => ({ name, position, priority: 1 })),
  ...BUOYS.map((buoy) => ({ name: getBuoyName(buoy), position: buoy.position, priority: 0 })),
];

/** The fix is the intersection of the rounded bearings, so it equals what an exact construction gives. */
export function planCrossFix(observer: Position, random: Random): CrossFix | undefined {
  const candidates = random
    .shuffleItems(SIGHTABLE_OBJECTS)
    .filter(({ position, priority }) => {
      const distanceNm = getDistance(observer, position);
      return distanceNm >= 1.5 && distanceNm <= (priority > 0 ? 6 : 3.5);
    })
    .map(({ name, position, priority }) => ({
      priority,
      sighting: { name, target: position, trueBearingDeg: roundAngle(getTrueCourse(observer, position)) },
    }));
  const pairs = candidates.flatMap((first, index) => candidates.slice(index + 1).map((second) => ({ first, second })));
  const wellCutPairs = pairs.filter(({ first, second }) => {
    const cutDeg = getAngleDifference(first.sighting.trueBearingDeg, second.sighting.trueBearingDeg);
    return cutDeg >= 55 && cutDeg <= 125;
  });
  const pair = maxBy(wellCutPairs, ({ first, second }) => first.priority + second.priority);
  const position = pair && getCrossFix(pair.first.sighting, pair.second.sighting);
  if (!pair || !position || !isOpenWater(position)) return undefined;
  return { position, sightings: [pair.first.sighting, pair.second.sighting] };
}
