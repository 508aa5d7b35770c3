import { normalizeAngle } from '@/services/angles';

/** Corrections in degrees; east is positive. */
export type CompassError = {
  deviationDeg: number;
  variationDeg: number;
};

/** One direction in all three reference systems. Applies to courses and bearings. */
export type CompassConversion = CompassError & {
  compassDeg: number;
  magneticDeg: number;
  trueDeg: number;
};

/** Variation as printed in a compass rose, in minutes of arc; east is positive. */
export type ChartedVariation = {
  minutes: number;
  year: number;
  annualChangeMinutes: number;
};

export function convertFromCompass(
  compassDeg: number,
  { deviationDeg, variationDeg }: CompassError,
): CompassConversion {
  const magneticDeg = normalizeAngle(compassDeg + deviationDeg);
  return { compassDeg, deviationDeg, magneticDeg, variationDeg, trueDeg: normalizeAngle(magneticDeg + variationDeg) };
}

export function convertFromTrue(trueDeg: number, error: CompassError): CompassConversion {
  return convertFromCompass(normalizeAngle(trueDeg - error.variationDeg - error.deviationDeg), error);
}

export function getVariationMinutes(variation: ChartedVariation, year: number): number {
  return variation.minutes + (year - variation.year) * variation.annualChangeMinutes;
}
