import { normalizeAngle, toDegrees, toRadians } from '@/services/angles';

/** Decimal degrees; north and east are positive. */
export type Position = {
  latitude: number;
  longitude: number;
};

export type Bearing = {
  /** Position of the sighted object. */
  target: Position;
  /** Direction from the observer to `target`. */
  trueBearingDeg: number;
};

export const MINUTES_PER_DEGREE = 60;
export const TENTHS_PER_DEGREE = MINUTES_PER_DEGREE * 10;

/** Mercator northing of `latitude` on a sphere, in degrees of longitude. */
export function getMercatorNorthing(latitude: number): number {
  return toDegrees(Math.asinh(Math.tan(toRadians(latitude))));
}

export function getLatitudeOfNorthing(northing: number): number {
  return toDegrees(Math.atan(Math.sinh(toRadians(northing))));
}

/** Length of a minute of longitude in nautical miles, at the middle latitude. Valid for coastal distances. */
function getLongitudeScale(firstLatitude: number, secondLatitude: number): number {
  return Math.cos(toRadians((firstLatitude + secondLatitude) / 2));
}

export function getTrueCourse(start: Position, end: Position): number {
  const northing = getMercatorNorthing(end.latitude) - getMercatorNorthing(start.latitude);
  return normalizeAngle(toDegrees(Math.atan2(end.longitude - start.longitude, northing)));
}

/** Rhumb-line distance in nautical miles; one minute of latitude is one nautical mile. */
export function getDistance(start: Position, end: Position): number {
  const departure = (end.longitude - start.longitude) * getLongitudeScale(start.latitude, end.latitude);
  return Math.hypot(end.latitude - start.latitude, departure) * MINUTES_PER_DEGREE;
}

export function getDestination(start: Position, trueCourseDeg: number, distanceNm: number): Position {
  const distanceDeg = distanceNm / MINUTES_PER_DEGREE;
  const latitude = start.latitude + distanceDeg * Math.cos(toRadians(trueCourseDeg));
  const departure = distanceDeg * Math.sin(toRadians(trueCourseDeg));
  return { latitude, longitude: start.longitude + departure / getLongitudeScale(start.latitude, latitude) };
}

/** Intersection of two lines of position, or undefined if they are parallel. */
export function getCrossFix(first: Bearing, second: Bearing): Position | undefined {
  const firstAngle = toRadians(first.trueBearingDeg);
  const secondAngle = toRadians(second.trueBearingDeg);
  const determinant = Math.sin(firstAngle - secondAngle);
  if (Math.abs(determinant) < 1e-9) return undefined;

  // Rhumb lines are straight on the Mercator plane.
  const firstNorthing = getMercatorNorthing(first.target.latitude);
  const eastOffset = second.target.longitude - first.target.longitude;
  const northOffset = getMercatorNorthing(second.target.latitude) - firstNorthing;
  const lineParameter = (eastOffset * Math.cos(secondAngle) - northOffset * Math.sin(secondAngle)) / determinant;
  return {
    latitude: getLatitudeOfNorthing(firstNorthing + lineParameter * Math.cos(firstAngle)),
    longitude: first.target.longitude + lineParameter * Math.sin(firstAngle),
  };
}

/** Rounds both coordinates to a tenth of a minute, the resolution of the border scales. */
export function roundPosition({ latitude, longitude }: Position): Position {
  return {
    latitude: Math.round(latitude * TENTHS_PER_DEGREE) / TENTHS_PER_DEGREE,
    longitude: Math.round(longitude * TENTHS_PER_DEGREE) / TENTHS_PER_DEGREE,
  };
}
