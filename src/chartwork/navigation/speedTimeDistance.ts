export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export function getDurationMinutes(distanceNm: number, speedKn: number): number {
  return (distanceNm * MINUTES_PER_HOUR) / speedKn;
}

export function getSpeed(distanceNm: number, durationMinutes: number): number {
  return (distanceNm * MINUTES_PER_HOUR) / durationMinutes;
}

export function getDistanceRun(speedKn: number, durationMinutes: number): number {
  return (speedKn * durationMinutes) / MINUTES_PER_HOUR;
}
