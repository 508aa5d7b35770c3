const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS = 24;

export type Tap = { controlId: string; timeMs: number; x: number; y: number };

/** True for the second half of a double tap that hits another control, one that appeared under the finger. */
export function isUnintendedTap(tap: Tap, previousTap: Tap | undefined): boolean {
  return (
    previousTap !== undefined &&
    tap.controlId !== previousTap.controlId &&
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
