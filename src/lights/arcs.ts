import type { Light } from '@/content/scenarioSchema';

/** "Funkellicht": the collision rules require at least 120 flashes a minute. */
const FLASH_PERIOD_SECONDS = 0.5;

/** The equivalent angle in [0, 360). */
export function normaliseBearing(bearingDeg: number): number {
  return ((bearingDeg % 360) + 360) % 360;
}

/** The smaller angle between two bearings, from 0 to 180. */
export function getBearingDifference(firstDeg: number, secondDeg: number): number {
  const differenceDeg = normaliseBearing(firstDeg - secondDeg);
  return Math.min(differenceDeg, 360 - differenceDeg);
}

/** Whether an observer at `bearingDeg`, clockwise from the bow, is within the arc. Both limits are inclusive. */
export function isLightVisible(light: Pick<Light, 'arcDeg' | 'arcCenterDeg'>, bearingDeg: number): boolean {
  return getBearingDifference(bearingDeg, light.arcCenterDeg) <= light.arcDeg / 2;
}

export function getVisibleLights(lights: Light[], bearingDeg: number): Light[] {
  return lights.filter((light) => isLightVisible(light, bearingDeg));
}

/** False during the dark half of a flashing light's period. */
export function isLightLit(light: Pick<Light, 'flashing'>, elapsedSeconds: number): boolean {
  return !light.flashing || elapsedSeconds % FLASH_PERIOD_SECONDS < FLASH_PERIOD_SECONDS / 2;
}
