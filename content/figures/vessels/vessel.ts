import { clamp, groupBy, uniq } from 'es-toolkit';

import type { DayShape, Light, LightConfig } from '../../../src/content/scenarioSchema';
import { HULL_DIMENSIONS } from '../../../src/lights/hullDimensions';
import { scenarios } from '../../scenarios';
import { drawFlagB } from '../families/flags';
import { drawLights, type PositionedLight } from '../families/lights';
import { drawShapeStack } from '../families/shapes';
import { LIGHT_PALETTE } from '../palette';
import type { TimeOfDay } from '../scenery';
import { drawStroke, translateMarkup } from '../svg';
import { drawHull, VESSEL_COLOURS } from './hull';
import { createProjection, type Projection, type Viewport } from './projection';

const SIDELIGHT_ARC_DEG = 112.5;
/** Left to right in a combined lantern, as on the hull: stern, starboard, port. */
const LANTERN_ORDER: readonly Light['colour'][] = ['white', 'green', 'red'];

interface VesselDrawing {
  markup: string;
  projection: Projection;
}

export function getLightConfig(configId: string | undefined): LightConfig {
  const config = scenarios.flatMap(({ configurations }) => configurations).find(({ id }) => id === configId);
  if (!config) throw new Error(`Unknown light configuration id "${configId}"`);
  return config;
}

export function isAllRoundLight(light: Light): boolean {
  return light.arcDeg === 360;
}

/** Lights that share one lantern are spread sideways, because their symbols would cover each other. */
function positionLights(lights: Light[], { projectPoint }: Projection, radius: number): PositionedLight[] {
  const points = lights.map((light) => ({
    colour: light.colour,
    isAllRound: isAllRoundLight(light),
    isFlashing: light.flashing,
    ...projectPoint(light.position),
  }));
  return points.map((point) => {
    const lantern = points.filter(({ x, y }) => Math.hypot(x - point.x, y - point.y) < radius);
    const centre = lantern.find(({ colour }) => colour === 'white');
    if (lantern.length === 1 || !centre) return point;
    return { ...point, x: centre.x + (LANTERN_ORDER.indexOf(point.colour) - 1) * radius * 2, y: centre.y };
  });
}

/** Staffs under signals that are not on a mast, and yards for those that hang beside one. */
function drawSupports(config: LightConfig, timeOfDay: TimeOfDay, { formatPoint }: Projection): string {
  const { masts, bodies, deckhouse } = HULL_DIMENSIONS[config.hull];
  const signals: (Light | DayShape)[] = timeOfDay === 'day' ? config.dayShapes : config.lights;
  const paths = signals.map((signal) => {
    const [x, y, z] = signal.position;
    const isSidelight = 'arcDeg' in signal && signal.arcDeg === SIDELIGHT_ARC_DEG;
    const mast = masts.find((candidate) => Math.abs(candidate.x - x) < 0.01);
    if (mast && !isSidelight && z !== 0) {
      return `M${formatPoint(x, mast.topY, 0)} ${formatPoint(x, mast.topY, z)} ${formatPoint(x, y, z)}`;
    }
    if (mast || (x >= deckhouse.aftX && x <= deckhouse.foreX)) return '';
    const body = bodies.find(({ sternX, bowX }) => x >= sternX && x <= bowX);
    return `M${formatPoint(x, body?.deckY ?? 0, z)} ${formatPoint(x, y, z)}`;
  });
  const pathData = uniq(paths).join('');
  return pathData ? drawStroke(pathData, VESSEL_COLOURS[timeOfDay].line, 1.2) : '';
}

function drawReflections(lights: PositionedLight[], { waterlineY }: Projection, { height }: Viewport): string {
  const length = Math.round(height - waterlineY - 8);
  const reflections = Object.values(groupBy(lights, ({ colour }) => colour)).map((group) => {
    const pathData = uniq(group.map(({ x }) => `M${Math.round(x)} ${Math.round(waterlineY) + 3}v${length}`)).join('');
    return `<path d="${pathData}" stroke="${LIGHT_PALETTE[group[0]?.colour ?? 'white']}"/>`;
  });
  return `<g stroke-opacity="0.26" stroke-width="9" stroke-dasharray="1 3" stroke-linecap="butt">${reflections.join('')}</g>`;
}

function drawDeckLighting({ hull }: LightConfig, { projectPoint, verticalScale }: Projection): string {
  const pools = HULL_DIMENSIONS[hull].bodies.flatMap(({ bowX, deckY }) =>
    [-0.85, -0.25, 0.22, 0.66].map((fraction) => {
      const { x, y } = projectPoint([bowX * fraction, deckY * 1.25, 0]);
      return `<ellipse cx="${x}" cy="${y}" rx="${bowX * verticalScale * 0.27}" ry="${deckY * verticalScale * 0.8}" fill="url(#deckLight)"/>`;
    }),
  );
  return `<radialGradient id="deckLight"><stop offset="0" stop-color="#FFF6DC" stop-opacity="0.95"/><stop offset="0.5" stop-color="#FFF0C4" stop-opacity="0.5"/><stop offset="1" stop-color="#FFF0C4" stop-opacity="0"/></radialGradient>${pools.join('')}`;
}

function drawNightSignals(config: LightConfig, projection: Projection, viewport: Viewport): string {
  const radius = clamp(viewport.width / 40, 4, viewport.height < 150 ? 5 : 6.5);
  const lights = positionLights(config.lights, projection, radius);
  return (
    (config.hasDeckLighting ? drawDeckLighting(config, projection) : '') +
    drawReflections(lights, projection, viewport) +
    drawLights(lights, radius)
  );
}

function drawDayShape({ kind }: DayShape): string {
  if (kind === 'flagB') return translateMarkup(drawFlagB(), 0, -14, 0.9);
  if (kind === 'hourglass') return translateMarkup(drawShapeStack([kind]), 0, -8);
  return drawShapeStack([kind]);
}

function drawDaySignals({ hull, dayShapes }: LightConfig, { projectPoint, verticalScale }: Projection): string {
  // The outlines of the shape family are 20 units high; 17 draws them slightly larger than life.
  const scale = (HULL_DIMENSIONS[hull].dayShapeSize * verticalScale) / 17;
  return dayShapes
    .map((shape) => {
      const { x, y } = projectPoint(shape.position);
      return translateMarkup(drawDayShape(shape), x, y, dayShapes.length === 1 ? Math.max(scale * 1.2, 0.62) : scale);
    })
    .join('');
}

/** The vessel of `config` with its lights at night or its shapes by day, without a background. */
export function drawVessel(config: LightConfig, timeOfDay: TimeOfDay, viewport: Viewport): VesselDrawing {
  const projection = createProjection(HULL_DIMENSIONS[config.hull], viewport);
  const signals =
    timeOfDay === 'day' ? drawDaySignals(config, projection) : drawNightSignals(config, projection, viewport);
  const markup = drawHull(config.hull, timeOfDay, projection) + drawSupports(config, timeOfDay, projection) + signals;
  return { markup, projection };
}
