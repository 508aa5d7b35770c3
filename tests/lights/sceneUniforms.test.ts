import { createLightUniforms, createSceneUniforms, updateUniforms } from '@/lights/scene/sceneUniforms';
import { SMALLEST_VIEWPORT } from '@/lights/startBearing';

import { getConfig } from './configs';

/** Its lights are ordered blue flashing, masthead, green, red, stern. */
const config = getConfig('public-service');

function renderFrame(changes, uniforms = createSceneUniforms()) {
  const lightUniforms = config.lights.map(createLightUniforms);
  updateUniforms(uniforms, lightUniforms, {
    config,
    viewport: SMALLEST_VIEWPORT,
    canvasSize: { width: 320, height: 568 },
    bearingDeg: 90,
    elapsedSeconds: 0,
    deltaSeconds: 0.016,
    isAnswered: false,
    isDaylight: false,
    isMotionReduced: false,
    ...changes,
  });
  return { uniforms, intensities: lightUniforms.map(({ uLightIntensity }) => uLightIntensity.value) };
}

describe('updateUniforms', () => {
  it('lights only the lanterns whose arc holds the bearing', () => {
    expect(renderFrame({ bearingDeg: 180 }).intensities).toEqual([1, 0, 0, 0, 1]);
  });

  it('darkens the flashing light in the second half of its period', () => {
    expect(renderFrame({ elapsedSeconds: 0.3 }).intensities).toEqual([0, 1, 1, 0, 0]);
  });

  it('keeps only the flashing light on by day', () => {
    expect(renderFrame({ isAnswered: true, isDaylight: true, isMotionReduced: true }).intensities).toEqual([
      1, 0, 0, 0, 0,
    ]);
  });

  it('returns to night in the first frame of a new task', () => {
    const { uniforms } = renderFrame({ isAnswered: true, isDaylight: true, isMotionReduced: true });
    renderFrame({}, uniforms);
    expect([uniforms.uDaylight.value, uniforms.uReveal.value]).toEqual([0, 0]);
  });

  it('stops the water with reduced motion', () => {
    expect(renderFrame({ isMotionReduced: true }).uniforms.uTime.value).toBe(0);
  });
});
