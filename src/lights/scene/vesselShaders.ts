import { CAMERA_GLSL, SEA_GLSL } from './sharedShaderCode';

/** Lights beyond this count still glow but do not illuminate the vessel. */
export const MAX_SPILL_LIGHT_COUNT = 16;

const VARYINGS_GLSL = /* glsl */ `
  varying vec3 vWorld;
  varying vec3 vNormal;
  varying vec3 vColour;
`;

/** `ySign` is -1 for the mirror image. */
function createVertexShader(ySign: 1 | -1): string {
  return /* glsl */ `
    ${CAMERA_GLSL}
    ${VARYINGS_GLSL}
    attribute vec3 paint;

    void main() {
      vWorld = applySwell(position);
      vNormal = normal;
      vColour = paint;
      vec3 screen = projectPosition(vWorld * vec3(1.0, ${ySign}.0, 1.0));
      // The depth range is 0.89 to 1.14 times uDistance. It is narrow because Android's depth buffer has 16 bits.
      gl_Position = vec4(getClipPosition(screen.xy) * screen.z, 8.0 * (screen.z - uDistance), screen.z);
    }
  `;
}

const LIGHTING_GLSL = /* glsl */ `
  uniform float uReveal;
  uniform float uDeckLighting;
  uniform vec3 uSpillPositions[${MAX_SPILL_LIGHT_COUNT}];
  uniform vec3 uSpillColours[${MAX_SPILL_LIGHT_COUNT}];

  vec3 getLanternSpill() {
    vec3 spill = vec3(0.0);
    for (int index = 0; index < ${MAX_SPILL_LIGHT_COUNT}; index++) {
      vec3 offset = (vWorld - uSpillPositions[index]) / (uDistance * 0.008);
      float falloff = 1.0 / (1.0 + dot(offset, offset));
      spill += uSpillColours[index] * falloff * sqrt(falloff);
    }
    return spill;
  }

  // Pools of floodlight along the deck. The ends stay dark, so the anchor lights stand out.
  vec3 getDeckLight() {
    vec2 point = vWorld.xy / uDistance;
    float pools = (0.6 + 0.4 * cos(point.x * 105.0)) * (1.0 - smoothstep(0.1, 0.165, abs(point.x)));
    float height = (point.y - 0.034) / 0.018;
    return vec3(1.0, 0.76, 0.42) * 1.35 * pools * exp(-height * height) * uDeckLighting;
  }

  vec3 getVesselColour() {
    vec3 facing = faceforward(vNormal, vWorld - uEye, vNormal);
    // The key light follows the camera, so every aspect is readable.
    vec2 keyHeading = -0.62 * uForward - 0.55 * getRight();
    float key = max(dot(facing, normalize(vec3(keyHeading.x, 0.6, keyHeading.y))), 0.0);
    float shading = 0.5 + 0.12 * facing.y + 0.58 * key;

    vec3 moonlight = vec3(0.42, 0.56, 0.85) * shading * shading * mix(0.06, 0.58, uReveal);
    vec3 night = vec3(0.008, 0.017, 0.042) + (vColour * 0.85 + 0.15) * (moonlight + 0.5 * getLanternSpill() + getDeckLight());
    vec3 day = vColour * mix(vec3(0.86, 0.94, 1.08), vec3(1.02, 1.0, 0.96), key) * shading + vec3(0.01, 0.02, 0.035);
    return mix(night, day, uDaylight);
  }
`;

export const vesselShader = {
  vertexShader: createVertexShader(1),
  fragmentShader: /* glsl */ `
    ${CAMERA_GLSL}
    ${VARYINGS_GLSL}
    ${LIGHTING_GLSL}

    void main() {
      gl_FragColor = vec4(getVesselColour(), 1.0);
    }
  `,
};

/** The mirrored vessel is opaque and repaints the sea, because blending would add up its overlapping faces. */
export const vesselReflectionShader = {
  vertexShader: createVertexShader(-1),
  fragmentShader: /* glsl */ `
    ${CAMERA_GLSL}
    ${SEA_GLSL}
    ${VARYINGS_GLSL}
    ${LIGHTING_GLSL}

    void main() {
      vec2 screen = projectPosition(vWorld * vec3(1.0, -1.0, 1.0)).xy;
      vec2 slope = getWaveSlope(screen);
      float height = vWorld.y / uDistance;
      float breakup = 1.0 + 2.2 * abs(slope.y - 0.2) + 1.2 * abs(slope.x);
      float strength = 0.85 * (1.0 - smoothstep(0.0, 0.062, height * breakup));
      vec3 colour = mix(getSeaColour(screen, slope), getVesselColour() * vec3(0.5, 0.58, 0.62), strength);
      gl_FragColor = vec4(mix(colour, uBackground, getFade(screen)), 1.0);
    }
  `,
};
