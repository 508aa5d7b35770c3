import type { Light } from '@/content/scenarioSchema';
import { getAngleDifference } from '@/services/angles';

/** "Funkellicht": the collision rules require at least 120 flashes a minute. */
const FLASH_PERIOD_SECONDS = 0.5;

/** Whether an observer at `bearingDeg`, clockwise from the bow, is within the arc. Both limits are inclusive. */
export function isLightVisible(light: Pick<Light, 'arcDeg' | 'arcCenterDeg'>, bearingDeg: number): boolean {
  return getAngleDifference(bearingDeg, light.arcCenterDeg) <= light.arcDeg / 2;
}

export function getVisibleLights(lights: Light[], bearingDeg: number): Light[] {
  return lights.filter((light) => isLightVisible(light, bearingDeg));
}

/** False during the dark half of a flashing light's period. */
export function isLightLit(light: Pick<Light, 'flashing'>, elapsedSeconds: number): boolean {
  return !light.flashing || elapsedSeconds % FLASH_PERIOD_SECONDS < FLASH_PERIOD_SECONDS / 2;
}
