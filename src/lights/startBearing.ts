import type { LightConfig } from '@/content/scenarioSchema';

import { getVisibleLights } from './arcs';
import { getCamera, projectPosition, type Viewport } from './camera';

/** Forward of the limit of the sidelights, where a vessel shows most of its lights. */
const CANDIDATE_BEARINGS = [25, 40, 55, 70, 85, 100, 260, 275, 290, 305, 320, 335];

/** The viewport on a 320 x 568 point phone. */
export const SMALLEST_VIEWPORT: Viewport = { top: 0, width: 320, height: 170 };
const MIN_LIGHT_SEPARATION = 10;

/** Equal for two configurations that show the same number of lights of each colour from `bearingDeg`. */
export function getLightSignature(config: LightConfig, bearingDeg: number): string {
  const colours = getVisibleLights(config.lights, bearingDeg).map((light) => light.colour);
  return `${colours.sort().join()} ${config.hasDeckLighting}`;
}

function areLightsSeparate(config: LightConfig, bearingDeg: number): boolean {
  const camera = getCamera(config.hull, bearingDeg, SMALLEST_VIEWPORT);
  const points = getVisibleLights(config.lights, bearingDeg).map((light) => projectPosition(camera, light.position));
  return points.every((point, index) =>
    points.slice(index + 1).every((other) => Math.hypot(point.x - other.x, point.y - other.y) >= MIN_LIGHT_SEPARATION),
  );
}

/** The bearings from which no light hides another and the lights match none of the wrong options. */
export function getIdentifyingBearings(config: LightConfig, allConfigs: LightConfig[]): number[] {
  const distractors = allConfigs.filter(
    ({ vesselType }) => vesselType !== config.vesselType && config.options.includes(vesselType),
  );
  return CANDIDATE_BEARINGS.filter((bearingDeg) => {
    const signature = getLightSignature(config, bearingDeg);
    const isAmbiguous = distractors.some((distractor) => getLightSignature(distractor, bearingDeg) === signature);
    return !isAmbiguous && areLightsSeparate(config, bearingDeg);
  });
}
