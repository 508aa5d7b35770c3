import { PERSPECTIVE_STRENGTH } from '../camera';

// GLSL that the scene's shaders share. Screen positions are in points from the canvas's top left corner,
// and colours are display values: the shaders write them without tone mapping or colour conversion.

/** Uniforms of `SceneUniforms` and the GPU counterpart of `projectPosition`. */
export const CAMERA_GLSL = /* glsl */ `
  uniform vec3 uEye;
  uniform vec2 uForward;
  uniform float uDistance;
  uniform float uFocalLength;
  uniform vec2 uCenter;
  uniform vec2 uCanvasSize;
  uniform vec2 uFadeRange;
  uniform vec3 uBackground;
  uniform float uTime;
  uniform float uDaylight;

  vec2 getRight() {
    return vec2(-uForward.y, uForward.x);
  }

  // Returns the screen position in xy and the depth in metres in z.
  vec3 projectPosition(vec3 world) {
    vec3 offset = world - uEye;
    float depth = mix(uDistance, dot(offset.xz, uForward), ${PERSPECTIVE_STRENGTH});
    return vec3(uCenter + vec2(dot(offset.xz, getRight()), -offset.y) * uFocalLength / depth, depth);
  }

  vec2 getClipPosition(vec2 screen) {
    return (screen / uCanvasSize * 2.0 - 1.0) * vec2(1.0, -1.0);
  }

  // A slight roll and pitch that leaves the waterline in place.
  vec3 applySwell(vec3 world) {
    return world + world.y * vec3(0.004 * sin(uTime * 0.7), 0.0, 0.012 * sin(uTime * 0.9 + 1.0));
  }

  // 0 in the scene, 1 where the canvas has faded into the background of the answer panel.
  float getFade(vec2 screen) {
    return smoothstep(uFadeRange.x, uFadeRange.y, screen.y);
  }
`;

export const SEA_GLSL = /* glsl */ `
  float getHash(vec2 cell) {
    vec3 mixed = fract(cell.xyx * vec3(0.1031, 0.1137, 0.0973));
    mixed += dot(mixed, mixed.yzx + 19.19);
    return fract((mixed.x + mixed.y) * mixed.z);
  }

  // Value noise from 0 to 1 in x, with its gradient in yz.
  vec3 getNoise(vec2 point) {
    vec2 cell = floor(point);
    vec2 local = point - cell;
    vec2 weight = local * local * (3.0 - 2.0 * local);
    float origin = getHash(cell);
    vec2 edge = vec2(getHash(cell + vec2(1.0, 0.0)), getHash(cell + vec2(0.0, 1.0))) - origin;
    float twist = getHash(cell + 1.0) - origin - edge.x - edge.y;
    float value = origin + dot(edge, weight) + twist * weight.x * weight.y;
    return vec3(value, 6.0 * local * (1.0 - local) * (edge + twist * weight.yx));
  }

  // The water's slope at a screen position: x across the view, y away from the eye. Roughly -1 to 1.
  vec2 getWaveSlope(vec2 screen) {
    float drop = max(screen.y - uCenter.y, 0.05);
    // Depth in units of uDistance. The root compresses it, since true perspective at this eye height only aliases.
    float depth = sqrt(uFocalLength * uEye.y / uDistance / drop);
    float depthPerPoint = 0.5 * depth / drop;
    vec2 point = uForward * (depth - 1.0) + getRight() * depth * (screen.x - uCenter.x) / uFocalLength;

    vec2 slope = vec2(0.0);
    float frequency = 13.0;
    vec2 drift = vec2(0.26, 0.14);
    for (int octave = 0; octave < 4; octave++) {
      float resolvedShare = 1.0 - smoothstep(0.5, 1.7, frequency * depthPerPoint);
      vec3 noise = getNoise(point * frequency + drift * uTime + float(octave) * 17.3);
      slope += (noise.yz + vec2(0.7, -0.7) * (noise.x - 0.5)) * resolvedShare;
      frequency *= 2.17;
      drift = vec2(-drift.y - 0.6 * drift.x, drift.x - 0.6 * drift.y) * 1.35;
    }
    return 0.45 * vec2(dot(slope, getRight()), dot(slope, uForward));
  }

  // The clear sky from the horizon (altitude 0) to the top of the screen (about 1).
  vec3 getSkyColour(float altitude) {
    vec3 night = vec3(0.008, 0.016, 0.05)
      + vec3(0.05, 0.125, 0.27) * exp(-altitude * 2.1)
      + vec3(0.1, 0.125, 0.11) * exp(-altitude * 8.0);
    vec3 day = mix(vec3(0.10, 0.33, 0.68), vec3(0.52, 0.76, 0.95), 1.0 - smoothstep(0.25, 1.05, altitude));
    day = mix(day, vec3(0.88, 0.93, 0.96), exp(-altitude * 6.0));
    return mix(night, day, uDaylight);
  }

  vec3 getSeaColour(vec2 screen, vec2 slope) {
    float drop = max(screen.y - uCenter.y, 0.0);
    // Faces that tilt away from the eye mirror the bright low sky; faces that tilt towards it show the water.
    float reflectance = clamp(0.24 + 0.36 * exp(-drop / 60.0) - 0.32 * slope.y, 0.0, 1.0);
    vec3 water = mix(vec3(0.008, 0.03, 0.07), vec3(0.02, 0.19, 0.33), uDaylight);
    vec3 colour = mix(water, getSkyColour(0.4 * (1.0 - reflectance) * (1.0 - 0.7 * reflectance)), reflectance);
    return mix(colour, getSkyColour(0.0), 0.45 * exp(-drop / 2.5));
  }
`;
