import { getAngleDifference, normalizeAngle } from '@/services/angles';

const ROTATION_STEP_DEG = 45;
const BOW_SNAP_DEG = 4;
const BOW_SNAP_BLEND_DEG = 12;

/** German name of the side that an observer at `bearingDeg` sees. The abeam sector ends with the sidelight's arc. */
export function getAspectName(bearingDeg: number): string {
  const angleFromBowDeg = getAngleDifference(bearingDeg, 0);
  if (angleFromBowDeg === 0) return 'Von vorn';
  if (angleFromBowDeg >= 170) return 'Von achtern';
  const side = normalizeAngle(bearingDeg) < 180 ? 'Steuerbord' : 'Backbord';
  if (angleFromBowDeg < 67.5) return `${side} vorn`;
  return angleFromBowDeg <= 112.5 ? `${side} querab` : `${side} achtern`;
}

/**
 * Maps the dragged angle to the displayed bearing. Both sidelights show only at exactly 0 degrees, which a finger
 * cannot hit, so angles within BOW_SNAP_DEG map to 0 and the mapping rejoins the identity without a jump.
 */
export function snapBearingToBow(angleDeg: number): number {
  const bearingDeg = normalizeAngle(angleDeg);
  const angleFromBowDeg = getAngleDifference(bearingDeg, 0);
  if (angleFromBowDeg >= BOW_SNAP_BLEND_DEG) return bearingDeg;
  const blend = Math.max(0, angleFromBowDeg - BOW_SNAP_DEG) / (BOW_SNAP_BLEND_DEG - BOW_SNAP_DEG);
  const snappedDeg = blend * BOW_SNAP_BLEND_DEG;
  return normalizeAngle(bearingDeg < 180 ? snappedDeg : -snappedDeg);
}

/** The next multiple of 45 degrees, clockwise for `direction` 1. Not normalised, so an animation takes the short way. */
export function getNextRotationStep(angleDeg: number, direction: 1 | -1): number {
  const stepIndex = Math.floor((angleDeg * direction) / ROTATION_STEP_DEG) + 1;
  return stepIndex * ROTATION_STEP_DEG * direction;
}
