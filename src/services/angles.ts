export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Maps any angle in degrees to the range [0, 360). */
export function normalizeAngle(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Rounds to a whole degree in the range [0, 359]. */
export function roundAngle(degrees: number): number {
  return normalizeAngle(Math.round(degrees));
}

export function getReciprocal(degrees: number): number {
  return normalizeAngle(degrees + 180);
}

/** Smallest angle between two directions, in the range [0, 180]. */
export function getAngleDifference(firstDeg: number, secondDeg: number): number {
  const difference = normalizeAngle(firstDeg - secondDeg);
  return Math.min(difference, 360 - difference);
}
