import type { Light, LightConfig } from '@/content/scenarioSchema';
import { COLORS_BY_SCHEME } from '@/ui/tokens';
import { LIGHT_COLOURS } from '@/content/lightColours';

import { getVisibleLights, isLightLit, isLightVisible } from '../arcs';
import { getCamera, getUncoveredShare, type Camera, type Viewport } from '../camera';
import { parseHexColour } from '../geometry/vertexBuffers';
import { MAX_SPILL_LIGHT_COUNT } from './vesselShaders';

/** The sea fades into the answer panel between these offsets from the viewport's bottom, in points. */
const FADE_OFFSETS = [-14, 104];
/** By day the fade starts higher, which keeps the contrast of the text over the bright sea. */
const DAYLIGHT_FADE_SHIFT = -32;
/** Time constant of the transitions to daylight and to the revealed hull. */
const EASING_SECONDS = 0.09;

type Uniform<Value> = { value: Value };

/** Shared by all materials of the scene, so one update a frame reaches them all. */
export type SceneUniforms = Record<
  'uDistance' | 'uFocalLength' | 'uLightRadius' | 'uTime' | 'uDaylight' | 'uReveal' | 'uDeckLighting',
  Uniform<number>
> &
  Record<'uEye' | 'uForward' | 'uCenter' | 'uCanvasSize' | 'uFadeRange' | 'uBackground', Uniform<number[]>> &
  Record<'uSpillPositions' | 'uSpillColours', Uniform<Float32Array>>;

export type LightUniforms = Record<'uLightPosition' | 'uLightColour', Uniform<number[]>> & {
  uLightIntensity: Uniform<number>;
};

export type SceneFrame = {
  config: LightConfig;
  viewport: Viewport;
  canvasSize: { width: number; height: number };
  bearingDeg: number;
  elapsedSeconds: number;
  deltaSeconds: number;
  isAnswered: boolean;
  isDaylight: boolean;
  isMotionReduced: boolean;
};

export function createSceneUniforms(): SceneUniforms {
  return {
    uEye: { value: [0, 0, 0] },
    uForward: { value: [0, 0] },
    uDistance: { value: 0 },
    uFocalLength: { value: 0 },
    uCenter: { value: [0, 0] },
    uCanvasSize: { value: [0, 0] },
    uFadeRange: { value: [0, 0] },
    uBackground: { value: parseHexColour(COLORS_BY_SCHEME.dark.background) },
    uLightRadius: { value: 0 },
    uTime: { value: 0 },
    uDaylight: { value: 0 },
    uReveal: { value: 0 },
    uDeckLighting: { value: 0 },
    uSpillPositions: { value: new Float32Array(MAX_SPILL_LIGHT_COUNT * 3) },
    uSpillColours: { value: new Float32Array(MAX_SPILL_LIGHT_COUNT * 3) },
  };
}

export function createLightUniforms(light: Light): LightUniforms {
  return {
    uLightPosition: { value: light.position },
    uLightColour: { value: parseHexColour(LIGHT_COLOURS[light.colour].hex) },
    uLightIntensity: { value: 0 },
  };
}

function updateCamera(uniforms: SceneUniforms, camera: Camera, { viewport, canvasSize }: SceneFrame): void {
  uniforms.uEye.value = camera.eye;
  uniforms.uForward.value = camera.forward;
  uniforms.uDistance.value = camera.distance;
  uniforms.uFocalLength.value = camera.focalLength;
  uniforms.uCenter.value = [camera.center.x, camera.center.y];
  uniforms.uLightRadius.value = camera.lightRadius;
  uniforms.uCanvasSize.value = [canvasSize.width, canvasSize.height];
  const fadeOriginY = viewport.top + viewport.height + DAYLIGHT_FADE_SHIFT * uniforms.uDaylight.value;
  uniforms.uFadeRange.value = FADE_OFFSETS.map((offset) => fadeOriginY + offset);
}

function updateAmbience(uniforms: SceneUniforms, frame: SceneFrame): void {
  // A new task starts dark at once; easing would expose its hull and day shapes.
  const isInstant = frame.isMotionReduced || !frame.isAnswered;
  const easing = isInstant ? 1 : 1 - Math.exp(-frame.deltaSeconds / EASING_SECONDS);
  uniforms.uDaylight.value += (Number(frame.isDaylight) - uniforms.uDaylight.value) * easing;
  uniforms.uReveal.value += (Number(frame.isAnswered) - uniforms.uReveal.value) * easing;
  uniforms.uDeckLighting.value = Number(frame.config.hasDeckLighting);
  if (!frame.isMotionReduced) uniforms.uTime.value += frame.deltaSeconds;
}

/** `lightUniforms` has one entry per light of `frame.config`. */
export function updateUniforms(uniforms: SceneUniforms, lightUniforms: LightUniforms[], frame: SceneFrame): void {
  const { config, bearingDeg, viewport } = frame;
  const camera = getCamera(config.hull, bearingDeg, viewport);
  const visiblePositions = getVisibleLights(config.lights, bearingDeg).map((light) => light.position);
  updateAmbience(uniforms, frame);
  updateCamera(uniforms, camera, frame);
  uniforms.uSpillColours.value.fill(0);
  config.lights.forEach((light, index) => {
    const { uLightIntensity, uLightColour } = lightUniforms[index];
    const isOn = isLightVisible(light, bearingDeg) && isLightLit(light, frame.elapsedSeconds);
    // The blue flashing light is the only one that also runs by day.
    const daylightDimming = light.flashing ? 0 : uniforms.uDaylight.value;
    uLightIntensity.value = isOn
      ? (1 - daylightDimming) * getUncoveredShare(camera, light.position, visiblePositions)
      : 0;
    if (isOn && index < MAX_SPILL_LIGHT_COUNT) {
      uniforms.uSpillPositions.value.set(light.position, index * 3);
      uniforms.uSpillColours.value.set(uLightColour.value, index * 3);
    }
  });
}
