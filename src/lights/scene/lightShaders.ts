import { CAMERA_GLSL, SEA_GLSL } from './sharedShaderCode';

const LIGHT_GLSL = /* glsl */ `
  uniform vec3 uLightPosition;
  uniform vec3 uLightColour;
  uniform float uLightIntensity;
  // Radius of a lantern's core in points.
  uniform float uLightRadius;
`;

/** A lantern with its halo, on a unit plane that faces the camera. The output has premultiplied alpha. */
export const glowShader = {
  vertexShader: /* glsl */ `
    ${CAMERA_GLSL}
    ${LIGHT_GLSL}
    // In units of uLightRadius.
    varying vec2 vOffset;

    void main() {
      vOffset = position.xy * 28.0;
      vec2 screen = projectPosition(applySwell(uLightPosition)).xy + vOffset * uLightRadius;
      gl_Position = vec4(getClipPosition(screen), 0.0, 1.0);
    }
  `,
  fragmentShader: /* glsl */ `
    ${LIGHT_GLSL}
    varying vec2 vOffset;

    void main() {
      float radius = length(vOffset);
      float core = 1.0 - smoothstep(0.7, 1.25, radius);
      float bloom = 0.62 * exp(-radius * radius * 0.26) + 0.3 * exp(-radius * 0.34);
      vec2 extent = abs(vOffset);
      float rays = 0.3 * exp(-extent.y * 5.0 - extent.x * 0.36) + 0.16 * exp(-extent.x * 5.0 - extent.y * 0.6);
      // White is brighter to the eye than a colour, so its halo is reduced to leave its neighbours their hue.
      float whiteness = min(uLightColour.r, min(uLightColour.g, uLightColour.b));
      float halo = (bloom + rays) * (1.0 - smoothstep(8.0, 14.0, radius)) * (1.0 - 0.3 * whiteness);
      // Only the very centre burns out, so the colour stays unmistakable.
      vec3 coreColour = mix(uLightColour, vec3(1.0), 0.62 * exp(-radius * radius * 3.2));
      gl_FragColor = vec4(mix(uLightColour * halo, coreColour, core), max(core, 0.55 * halo)) * uLightIntensity;
    }
  `,
};

/** The glitter path of a lantern, from the waterline below it towards the observer. */
export const glitterShader = {
  vertexShader: /* glsl */ `
    ${CAMERA_GLSL}
    ${LIGHT_GLSL}
    varying vec2 vScreen;
    varying vec2 vBase;
    varying float vLightHeight;

    void main() {
      vBase = projectPosition(uLightPosition * vec3(1.0, 0.0, 1.0)).xy;
      vLightHeight = vBase.y - projectPosition(uLightPosition).y;
      vScreen = vec2(vBase.x + position.x * 26.0 * uLightRadius, mix(vBase.y, uFadeRange.y, uv.y));
      gl_Position = vec4(getClipPosition(vScreen), 0.0, 1.0);
    }
  `,
  fragmentShader: /* glsl */ `
    ${CAMERA_GLSL}
    ${SEA_GLSL}
    ${LIGHT_GLSL}
    varying vec2 vScreen;
    varying vec2 vBase;
    varying float vLightHeight;

    void main() {
      vec2 slope = getWaveSlope(vScreen);
      vec2 offset = vScreen - vBase;
      float width = uLightRadius * (1.15 + 0.015 * offset.y);
      float across = (offset.x + slope.x * width * 1.7) / width;
      // Each height is mirrored by a different slope, so stacked lights glint on different ripples.
      float mismatch = (slope.y - (0.4 * vLightHeight - offset.y) / 140.0) / 0.2;
      float glint = exp(-across * across - mismatch * mismatch);
      float sheen = 0.07 * exp(-offset.x * offset.x / (9.0 * width * width));
      float edge = 1.0 - smoothstep(9.0, 13.0, abs(offset.x) / uLightRadius);
      // The path ends before the text of the aspect indicator.
      float tail = 1.0 - smoothstep(uFadeRange.x - 22.0, uFadeRange.x + 36.0, vScreen.y);
      float envelope = smoothstep(1.0, 8.0 + 0.12 * vLightHeight, offset.y) * edge * tail;
      float brightness = (0.8 * glint + sheen) * envelope * uLightIntensity * (1.0 - uDaylight);
      gl_FragColor = vec4(uLightColour * brightness, 0.5 * brightness);
    }
  `,
};
