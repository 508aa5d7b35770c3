const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS = 24;

export type Tap = { controlId: string; isRepeatable: boolean; timeMs: number; x: number; y: number };

/** True for the second half of a double tap, if it hits a newly appeared control or one that is not repeatable. */
export function isUnintendedTap(tap: Tap, previousTap: Tap | undefined): boolean {
  return (
    previousTap !== undefined &&
    (tap.controlId !== previousTap.controlId || !tap.isRepeatable) &&
    Math.abs(tap.timeMs - previousTap.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y) < DOUBLE_TAP_RADIUS
  );
}

let lastAcceptedTap: Tap | undefined;

/** Records the tap and returns true, unless it is unintended. */
export function acceptTap(tap: Tap): boolean {
  if (isUnintendedTap(tap, lastAcceptedTap)) return false;
  lastAcceptedTap = tap;
  return true;
}
