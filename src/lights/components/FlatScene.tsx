import { range } from 'es-toolkit/math/range';
import { useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import type { Light, LightConfig } from '@/content/scenarioSchema';
import { COLORS_BY_SCHEME } from '@/ui/tokens';
import { LIGHT_COLOURS } from '@/content/lightColours';

import { getVisibleLights } from '../arcs';
import { getCamera, getUncoveredShare, projectPosition, type Camera, type Viewport } from '../camera';
import { createDayShapes } from '../geometry/dayShapes';
import { PAINTS } from '../geometry/paints';
import { createVesselModel } from '../geometry/vesselModel';
import { getSilhouettePath } from '../silhouette';

const NIGHT_PALETTE = { zenith: '#030713', horizon: '#22406B', sea: '#10233F', vessel: '#03070F' };
const DAY_PALETTE = { zenith: '#2A68B8', horizon: '#DCEBF5', sea: '#2F6590', vessel: '#66788A' };
const RIPPLE_COUNT = 10;
const SQUARE_POINTS_PER_STAR = 1400;

/** Evenly scattered dots, as zero-length strokes with round caps. */
function getStarPath(width: number, height: number): string {
  return range(Math.round((width * height) / SQUARE_POINTS_PER_STAR))
    .map(
      (index) =>
        `M${(((index * index * 0.618) % 1) * width).toFixed(1)} ${(((index * 0.7549) % 1) * height).toFixed(1)}h0.1`,
    )
    .join('');
}

type FlatLightProps = { light: Light; camera: Camera; haloId: string };

function FlatLight({ light, camera, haloId }: FlatLightProps): ReactNode {
  const { hex } = LIGHT_COLOURS[light.colour];
  const { x, y } = projectPosition(camera, light.position);
  const waterlineY = projectPosition(camera, [light.position[0], 0, light.position[2]]).y;
  const radius = camera.lightRadius;
  return (
    <G testID={`flat-light-${light.colour}`}>
      {range(RIPPLE_COUNT).map((index) => {
        // The phase depends on the light's height, so the ripples of stacked lights do not coincide.
        const phase = index * 2.4 + y;
        const width = radius * (3.4 + 1.6 * Math.sin(phase * 1.7));
        return (
          <Rect
            key={index}
            x={x - width / 2 + radius * Math.sin(phase)}
            y={waterlineY + radius * (2 + index * 1.7 + 0.6 * Math.cos(y))}
            width={width}
            height={radius * 0.36}
            fill={hex}
            opacity={0.5 * (1 - index / RIPPLE_COUNT)}
          />
        );
      })}
      <Circle cx={x} cy={y} r={radius * 4.5} fill={`url(#${haloId})`} />
      <Circle cx={x} cy={y} r={radius * 1.1} fill={hex} />
      {light.flashing && (
        // A dashed ring makes rays, which stand for flashing in a still picture.
        <Circle
          cx={x}
          cy={y}
          r={radius * 2.7}
          fill="none"
          stroke={hex}
          strokeWidth={radius * 1.6}
          strokeDasharray={[radius * 0.42, radius * 1.7]}
        />
      )}
    </G>
  );
}

type FlatSceneProps = {
  config: LightConfig;
  viewport: Viewport;
  height: number;
  bearingDeg: number;
  isDaylight?: boolean;
};

/** A still picture of the scene without GL, from the same camera, models and arcs. */
export function FlatScene({ config, viewport, height, bearingDeg, isDaylight = false }: FlatSceneProps): ReactNode {
  const id = useId();
  const palette = isDaylight ? DAY_PALETTE : NIGHT_PALETTE;
  const camera = getCamera(config.hull, bearingDeg, viewport);
  const horizonOffset = camera.center.y / height;
  const visibleLights = getVisibleLights(config.lights, bearingDeg);
  const visiblePositions = visibleLights.map((light) => light.position);
  const lights = visibleLights.filter(
    (light) => (!isDaylight || light.flashing) && getUncoveredShare(camera, light.position, visiblePositions) > 0,
  );
  const dayShapes = isDaylight ? createDayShapes(config) : [];
  const vesselPath = getSilhouettePath(createVesselModel(config.hull), camera);
  return (
    <Svg width={viewport.width} height={height}>
      <Defs>
        <LinearGradient id={`${id}backdrop`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={palette.zenith} />
          <Stop offset={horizonOffset} stopColor={palette.horizon} />
          <Stop offset={horizonOffset + 0.002} stopColor={palette.sea} />
          <Stop offset={1} stopColor={COLORS_BY_SCHEME.dark.background} />
        </LinearGradient>
        {Object.entries(LIGHT_COLOURS).map(([colour, { hex }]) => (
          <RadialGradient key={colour} id={`${id}${colour}`}>
            <Stop offset={0.15} stopColor={hex} stopOpacity={0.65} />
            <Stop offset={0.45} stopColor={hex} stopOpacity={0.18} />
            <Stop offset={1} stopColor={hex} stopOpacity={0} />
          </RadialGradient>
        ))}
        <LinearGradient id={`${id}deck`} x1={0} y1={1} x2={0} y2={0}>
          <Stop offset={0.12} stopColor={PAINTS.ochre} stopOpacity={0} />
          <Stop offset={0.24} stopColor={PAINTS.ochre} stopOpacity={0.6} />
          <Stop offset={0.38} stopColor={PAINTS.ochre} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width={viewport.width} height={height} fill={`url(#${id}backdrop)`} />
      {!isDaylight && (
        <Path
          d={getStarPath(viewport.width, camera.center.y * 0.8)}
          stroke={PAINTS.white}
          strokeOpacity={0.4}
          strokeLinecap="round"
        />
      )}
      <Path d={vesselPath} fill={palette.vessel} />
      {config.hasDeckLighting && !isDaylight && <Path d={vesselPath} fill={`url(#${id}deck)`} />}
      {[PAINTS.black, PAINTS.red].map((paint) => (
        <Path
          key={paint}
          d={getSilhouettePath(
            dayShapes.filter(({ colour }) => colour === paint),
            camera,
          )}
          fill={paint}
        />
      ))}
      {lights.map((light, index) => (
        <FlatLight key={index} light={light} camera={camera} haloId={`${id}${light.colour}`} />
      ))}
    </Svg>
  );
}
