// Figures from the 15 navigation tasks of the official catalogue (ELWIS, 1 August 2023), by task number.
import { convertFromCompass, convertFromTrue } from '@/chartwork/navigation/compass';
import { getCrossFix, getDestination, getDistance, getTrueCourse } from '@/chartwork/navigation/rhumbLine';
import { getDistanceRun, getDurationMinutes, getSpeed } from '@/chartwork/navigation/speedTimeDistance';
import { getAngleDifference, roundAngle } from '@/services/angles';

function toPosition([latitudeDeg, latitudeMinutes, longitudeDeg, longitudeMinutes]) {
  return { latitude: latitudeDeg + latitudeMinutes / 60, longitude: longitudeDeg + longitudeMinutes / 60 };
}

describe('compass conversion', () => {
  it.each([
    [1, 79, 4, 1, 74],
    [3, 240, -2, 0, 242],
    [4, 81, 7, 0, 74],
    [5, 61, -2, 0, 63],
    [6, 59, -2, 1, 60],
    [8, 232, 2, 1, 229],
    [9, 206, 4, 0, 202],
    [10, 301, -4, 1, 304],
    [11, 148, -5, 1, 152],
    [12, 7, -3, 1, 9],
    [13, 182, 4, 1, 177],
    [14, 38, 4, 1, 33],
    [15, 37, -2, 0, 39],
  ])(
    'task %i: true %i with deviation %i and variation %i is compass %i',
    (_, trueDeg, deviationDeg, variationDeg, expected) => {
      expect(convertFromTrue(trueDeg, { deviationDeg, variationDeg }).compassDeg).toBe(expected);
    },
  );

  it.each([
    [1, 169, 0, 1, 170],
    [2, 116, 3, 1, 120],
    [3, 347, -2, 0, 345],
    [4, 110, 5, 0, 115],
    [5, 225, -4, 0, 221],
    [6, 160, -2, 1, 159],
    [7, 218, -3, 1, 216],
    [10, 225, 1, 1, 227],
    [14, 20, 1, 1, 22],
  ])(
    'task %i: compass %i with deviation %i and variation %i is true %i',
    (_, compassDeg, deviationDeg, variationDeg, expected) => {
      expect(convertFromCompass(compassDeg, { deviationDeg, variationDeg }).trueDeg).toBe(expected);
    },
  );
});

describe('speed, time and distance', () => {
  it.each([
    [1, 6.1, 8, 46],
    [2, 11.1, 10, 67],
  ])('task %i: %d NM at %d kn take %i min', (_, distanceNm, speedKn, expected) => {
    expect(Math.round(getDurationMinutes(distanceNm, speedKn))).toBe(expected);
  });

  it('task 10: the leg between two charted positions in 26 min is 12.0 kn', () => {
    const distanceNm = getDistance(toPosition([53, 52.6, 8, 6.4]), toPosition([53, 55.3, 7, 58.8]));
    expect(Math.abs(getSpeed(distanceNm, 26) - 12)).toBeLessThanOrEqual(0.1);
  });

  it.each([
    [3, [53, 52.4, 7, 44], [53, 47.2, 7, 29.1], 6, 102],
    [5, [53, 49.7, 7, 35.8], [53, 52.4, 7, 44], 11, 30],
  ])('task %i: the leg from %j to %j at %i kn takes %i min', (_, start, end, speedKn, expected) => {
    expect(Math.round(getDurationMinutes(getDistance(toPosition(start), toPosition(end)), speedKn))).toBe(expected);
  });
});

describe('true course', () => {
  it.each([
    [3, [53, 52.4, 7, 44], [53, 47.2, 7, 29.1], 240],
    [5, [53, 49.7, 7, 35.8], [53, 52.4, 7, 44], 61],
    [10, [53, 52.6, 8, 6.4], [53, 55.3, 7, 58.8], 301],
  ])('task %i: from %j to %j is %i within 1 degree', (_, start, end, expected) => {
    expect(getAngleDifference(getTrueCourse(toPosition(start), toPosition(end)), expected)).toBeLessThanOrEqual(1);
  });
});

describe('dead reckoning', () => {
  it.each([
    [2, [54, 9, 7, 53.5], 120, 10, 54, [54, 4.5, 8, 6.7]],
    [4, [53, 47.2, 7, 29.1], 81, 6, 60, [53, 48.2, 7, 39.2]],
    [5, [53, 49.7, 7, 35.8], 61, 11, 6, [53, 50.2, 7, 37.4]],
    [12, [53, 50, 7, 53.4], 7, 8, 30, [53, 54, 7, 54.3]],
  ])(
    'task %i: from %j on %i at %i kn for %i min leads to %j within 0.1 minutes',
    (_, start, courseDeg, speedKn, minutes, expected) => {
      const actual = getDestination(toPosition(start), courseDeg, getDistanceRun(speedKn, minutes));
      expect(Math.abs(actual.latitude - toPosition(expected).latitude) * 60).toBeLessThanOrEqual(0.1);
      expect(Math.abs(actual.longitude - toPosition(expected).longitude) * 60).toBeLessThanOrEqual(0.1);
    },
  );
});

describe('offset from the dead-reckoning position', () => {
  // The catalogue gives no position for buoy ST. By task 1 it lies 2.1 NM beyond that task's dead-reckoning position.
  // Its rounding error adds up to 0.05 NM to the tolerance of 0.1 NM.
  const buoySt = getDestination(toPosition([53, 55.8, 7, 51.3]), 79, 2.1);

  it('task 7: a cross fix gives 273 degrees and 1.1 NM', () => {
    const deadReckoning = getDestination(toPosition([54, 3.5, 8, 6.9]), 216, 8);
    const fix = getCrossFix(
      { target: buoySt, trueBearingDeg: 241 },
      { target: toPosition([53, 55.3, 7, 58.8]), trueBearingDeg: 151 },
    );
    expect(getAngleDifference(roundAngle(getTrueCourse(deadReckoning, fix)), 273)).toBeLessThanOrEqual(5);
    expect(Math.abs(getDistance(deadReckoning, fix) - 1.1)).toBeLessThanOrEqual(0.15);
  });

  it('task 12: bearing and range give 296 degrees and 0.7 NM', () => {
    const deadReckoning = getDestination(toPosition([53, 50, 7, 53.4]), 7, 8);
    const fix = getDestination(buoySt, 348, 2);
    expect(getAngleDifference(roundAngle(getTrueCourse(deadReckoning, fix)), 296)).toBeLessThanOrEqual(5);
    expect(Math.abs(getDistance(deadReckoning, fix) - 0.7)).toBeLessThanOrEqual(0.15);
  });
});
