import * as fc from 'fast-check';

import { convertFromCompass, convertFromTrue, getVariationMinutes } from '@/chartwork/navigation/compass';
import {
  formatAngle,
  formatChartedVariation,
  formatClockTime,
  formatLatitude,
  formatLongitude,
} from '@/chartwork/navigation/formatting';
import { getCrossFix, getDestination, getDistance, getTrueCourse } from '@/chartwork/navigation/rhumbLine';
import { getAngleDifference } from '@/services/angles';

const OPTIONS = { seed: 1 };
const ORIGIN = { latitude: 54.5, longitude: 6.4 };
const direction = fc.integer({ min: 0, max: 359 });
const distance = fc.integer({ min: 1, max: 15 });
const correction = fc.integer({ min: -20, max: 20 });

it('measures 2 degrees between 359 and 001', () => {
  expect(getAngleDifference(359, 1)).toBe(2);
});

it('wraps a conversion around north', () => {
  expect(convertFromTrue(2, { deviationDeg: 4, variationDeg: 3 })).toEqual({
    compassDeg: 355,
    deviationDeg: 4,
    magneticDeg: 359,
    variationDeg: 3,
    trueDeg: 2,
  });
});

it('converts to compass and back without loss', () => {
  fc.assert(
    fc.property(direction, correction, correction, (trueDeg, deviationDeg, variationDeg) => {
      const error = { deviationDeg, variationDeg };
      expect(convertFromCompass(convertFromTrue(trueDeg, error).compassDeg, error).trueDeg).toBe(trueDeg);
    }),
    OPTIONS,
  );
});

it('applies the annual change to the variation', () => {
  expect(getVariationMinutes({ minutes: 170, year: 2025, annualChangeMinutes: 8 }, 2028)).toBe(194);
});

it('measures the course and distance that led to a destination', () => {
  fc.assert(
    fc.property(direction, distance, (courseDeg, distanceNm) => {
      const destination = getDestination(ORIGIN, courseDeg, distanceNm);
      expect(getAngleDifference(getTrueCourse(ORIGIN, destination), courseDeg)).toBeLessThan(0.01);
      expect(getDistance(ORIGIN, destination)).toBeCloseTo(distanceNm, 6);
    }),
    OPTIONS,
  );
});

it('finds the observer from two bearings', () => {
  fc.assert(
    fc.property(direction, fc.integer({ min: 30, max: 150 }), distance, (bearingDeg, cutDeg, distanceNm) => {
      const [first, second] = [bearingDeg, bearingDeg + cutDeg].map((trueBearingDeg) => ({
        trueBearingDeg,
        target: getDestination(ORIGIN, trueBearingDeg, distanceNm),
      }));
      expect(getDistance(getCrossFix(first, second), ORIGIN)).toBeLessThan(0.001);
    }),
    OPTIONS,
  );
});

it('gives no fix for parallel bearings', () => {
  const target = { latitude: 54.6, longitude: 6.4 };
  expect(getCrossFix({ target: ORIGIN, trueBearingDeg: 90 }, { target, trueBearingDeg: 270 })).toBeUndefined();
});

it.each([
  [formatAngle(7), '007°'],
  [formatAngle(359.6), '000°'],
  [formatLatitude(54 + 3.5 / 60), "54° 03,5' N"],
  [formatLatitude(53 + 59.97 / 60), "54° 00,0' N"],
  [formatLongitude(7 + 29.1 / 60), "007° 29,1' E"],
  [formatClockTime(545), '09:05'],
  [formatChartedVariation({ minutes: -65, year: 2025, annualChangeMinutes: 8 }), "1°05'W 2025 (8'E)"],
])('formats %s', (actual, expected) => {
  expect(actual.replaceAll('\u00A0', ' ')).toBe(expected);
});
