import { CAMERA_GLSL, SEA_GLSL } from './sharedShaderCode';

/** Sky and sea on one unit plane that is stretched over the canvas. */
export const environmentShader = {
  vertexShader: /* glsl */ `
    ${CAMERA_GLSL}
    varying vec2 vScreen;

    void main() {
      vScreen = uv * uCanvasSize;
      gl_Position = vec4(getClipPosition(vScreen), 0.0, 1.0);
    }
  `,
  fragmentShader: /* glsl */ `
    ${CAMERA_GLSL}
    ${SEA_GLSL}
    varying vec2 vScreen;

    const float TWO_PI = 6.2831853;

    // At most one star per cell. Stars stay small and dim, so none is mistaken for a lantern.
    float getStars(vec2 direction, float elevation, float cellCount, float density) {
      vec2 point = vec2(atan(direction.y, direction.x), elevation) * cellCount / TWO_PI;
      vec2 cell = floor(point);
      float seed = getHash(cell + cellCount);
      vec2 star = cell + 0.2 + 0.6 * vec2(getHash(cell + 7.0), getHash(cell + 31.0));
      float radius = length(point - star) * uFocalLength * TWO_PI / cellCount;
      float twinkle = 0.8 + 0.2 * sin(uTime * 1.7 + seed * 900.0);
      return step(seed, density) * (0.25 + 0.75 * seed / density) * twinkle * exp(-radius * radius * 1.8);
    }

    float getCloudCover(vec2 direction, float altitude) {
      vec2 point = direction * (3.0 + 2.6 / (altitude + 0.22)) + vec2(uTime * 0.012, 0.0);
      float density = 0.54 * getNoise(point).x + 0.27 * getNoise(point * 2.3).x
        + 0.13 * getNoise(point * 5.1).x + 0.06 * getNoise(point * 12.7).x;
      return smoothstep(0.48, 0.8, density) * smoothstep(0.0, 0.1, altitude) * (1.0 - smoothstep(0.35, 0.85, altitude));
    }

    vec3 getSky(vec2 screen) {
      float rise = uCenter.y - screen.y;
      float altitude = rise / uCenter.y;
      vec2 direction = normalize(uForward + getRight() * (screen.x - uCenter.x) / uFocalLength);
      float elevation = rise / uFocalLength;

      float stars = 1.0 * getStars(direction, elevation, 190.0, 0.3) + 0.42 * getStars(direction, elevation, 520.0, 0.25);
      vec3 colour = getSkyColour(altitude);
      colour += vec3(0.72, 0.82, 1.0) * stars * smoothstep(0.03, 0.4, altitude) * (1.0 - uDaylight);
      vec3 cloud = mix(vec3(0.15, 0.22, 0.36), vec3(1.0), uDaylight);
      colour = mix(colour, cloud, 0.7 * getCloudCover(direction, altitude));

      // A low coast on parts of the horizon makes the orbit visible.
      float coastHeight = 22.0 * (getNoise(direction * 3.5 + 4.0).x - 0.52) + 2.5 * getNoise(direction * 45.0).x;
      return mix(colour, getSkyColour(0.3) * 0.72, 0.6 * smoothstep(0.0, 0.8, min(coastHeight, 3.0 + 0.4 * coastHeight) - rise));
    }

    void main() {
      vec3 colour = uBackground;
      if (vScreen.y < uCenter.y) {
        colour = getSky(vScreen);
      } else if (vScreen.y < uFadeRange.y) {
        colour = mix(getSeaColour(vScreen, getWaveSlope(vScreen)), uBackground, getFade(vScreen));
      }
      // Dithering hides the banding of dark gradients.
      float dither = (getHash(gl_FragCoord.xy) - 0.5) / 255.0 * (1.0 - getFade(vScreen));
      gl_FragColor = vec4(colour + dither, 1.0);
    }
  `,
};
