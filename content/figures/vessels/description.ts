import { groupBy, orderBy } from 'es-toolkit';

import type { DayShape, Light, LightConfig, Position } from '../../../src/content/scenarioSchema';
import { HULL_DIMENSIONS } from '../../../src/lights/hullDimensions';
import type { TimeOfDay } from '../scenery';
import { isAllRoundLight } from './vessel';

const COLOUR_NAMES = { white: 'Weiß', red: 'Rot', green: 'Grün', yellow: 'Gelb', blue: 'Blau' } as const;

const SHAPE_NAMES = {
  ball: 'schwarzer Ball',
  diamond: 'schwarzer Rhombus',
  cylinder: 'schwarzer Zylinder',
  coneDown: 'schwarzer Kegel mit der Spitze nach unten',
  hourglass: 'zwei schwarze Kegel, deren Spitzen sich berühren',
  flagB: 'rote Flagge mit zwei Spitzen',
} as const;

function getSidePrefix([, , z]: Position): string {
  if (z === 0) return '';
  return z > 0 ? 'an Steuerbord ' : 'an Backbord ';
}

/** Lists vertical stacks from bow to stern, each from top to bottom. */
function describeStacks<Signal extends Light | DayShape>(
  signals: Signal[],
  describeStack: (stack: Signal[]) => string,
): string {
  const ordered = orderBy(signals, [({ position }) => position[0], ({ position }) => position[1]], ['desc', 'desc']);
  const stacks = Object.values(groupBy(ordered, ({ position }) => `${position[0]},${position[2]}`));
  const phrases = stacks.map((stack) => (stack[0] ? getSidePrefix(stack[0].position) : '') + describeStack(stack));
  return `${phrases.length > 1 ? 'Von vorn nach achtern' : 'Es zeigt'}: ${phrases.join('; ')}.`;
}

function getLightKind(light: Light): string {
  if (light.flashing) return 'Funkellicht';
  if (isAllRoundLight(light)) return 'Rundumlicht';
  // The name of the yellow towing light would reveal the vessel type.
  return light.colour === 'yellow' ? 'Sektorenlicht' : light.name;
}

function describeLightStack(stack: Light[]): string {
  return Object.entries(groupBy(stack, getLightKind))
    .map(([kind, lights]) => {
      const colours = lights.map(({ colour }) => COLOUR_NAMES[colour]).join(' über ');
      return `${kind}${lights.length > 1 ? 'er' : ''} ${colours}`;
    })
    .join(', darunter ');
}

function describeShapeStack(stack: DayShape[]): string {
  return stack.map(({ kind }) => SHAPE_NAMES[kind]).join(', darunter ');
}

/** German screen-reader text for the signals of `config`. It does not name the vessel type. */
export function describeVessel(config: LightConfig, timeOfDay: TimeOfDay): string {
  const bodyCount = HULL_DIMENSIONS[config.hull].bodies.length;
  const subject = bodyCount === 1 ? 'Ein Fahrzeug' : `${bodyCount} Fahrzeuge hintereinander`;
  if (timeOfDay === 'day') return `${subject} am Tag. ${describeStacks(config.dayShapes, describeShapeStack)}`;
  const deckLighting = config.hasDeckLighting ? ' Das Deck ist beleuchtet.' : '';
  return `${subject} bei Nacht. ${describeStacks(config.lights, describeLightStack)}${deckLighting}`;
}
