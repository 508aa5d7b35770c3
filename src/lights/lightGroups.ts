import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';

import type { Light, LightConfig } from '@/content/scenarioSchema';
import { LIGHT_COLOURS } from '@/content/lightColours';

import { getVisibleLights } from './arcs';
import { projectPosition, type Camera, type ScreenPoint } from './camera';

/** Visible lights of one name in one vertical line, ordered from top to bottom. They share a label. */
export type LightGroup = { name: string; colourNames: string; points: ScreenPoint[] };

function getColourName(light: Light): string {
  return `${LIGHT_COLOURS[light.colour].name}${light.flashing ? ' funkelnd' : ''}`;
}

/** Ordered from left to right. */
export function getLightGroups(config: LightConfig, bearingDeg: number, camera: Camera): LightGroup[] {
  const lights = sortBy(getVisibleLights(config.lights, bearingDeg), [(light) => -light.position[1]]);
  const stacks = groupBy(lights, ({ name, position: [x, , z] }) => `${name} ${x} ${z}`);
  const groups = Object.values(stacks).map((stack) => ({
    name: stack[0].name,
    colourNames: stack.map(getColourName).join('-'),
    points: stack.map((light) => projectPosition(camera, light.position)),
  }));
  return sortBy(groups, [(group) => group.points[0].x]);
}

/** What a sighted learner sees, in German, for screen readers. `includesNames` is false until the task is answered. */
export function describeLightGroups(groups: LightGroup[], includesNames: boolean): string {
  const descriptions = groups.map(({ name, colourNames, points }) =>
    [includesNames && name, colourNames, points.length > 1 && 'übereinander'].filter(Boolean).join(' '),
  );
  return `Lichter von links nach rechts: ${descriptions.join(', ')}.`;
}
