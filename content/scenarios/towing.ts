import type { DayShape, Light } from '../../src/content/scenarioSchema';
import type { ScenarioDefinition } from './definition';
import {
  createMastheadLight,
  createSidelights,
  createSternLight,
  createTowingLight,
  stackDayShapes,
  stackLights,
  type Stack,
} from './lights';

const shortTowTugLights: Light[] = [
  createMastheadLight([4, 24.5, 0]),
  createMastheadLight([4, 19.5, 0]),
  ...createSidelights([3, 7, 4]),
  createTowingLight([-14, 9.5, 0]),
  createSternLight([-14, 4.5, 0]),
];
const longTowTugLights = [createMastheadLight([4, 14.5, 0]), ...shortTowTugLights];
const firstBargeLights = [...createSidelights([-29, 4.5, 4]), createSternLight([-52, 4.5, 0])];
const secondBargeLights = [...createSidelights([-63, 4.5, 4]), createSternLight([-86, 4.5, 0])];

// The stack hangs from the starboard yard, clear of the masthead lights when seen from ahead.
const signalStack: Stack = { top: [-3, 22, 4.5], spacing: 5 };
const restrictedLights = stackLights(signalStack, ['red', 'white', 'red']);
const restrictedShapes = stackDayShapes(signalStack, ['ball', 'diamond', 'ball']);

const tugDiamond: DayShape = { kind: 'diamond', position: [4, 19.5, 0] };
const firstBargeDiamond: DayShape = { kind: 'diamond', position: [-39, 9.5, 0] };
const secondBargeDiamond: DayShape = { kind: 'diamond', position: [-73, 9.5, 0] };

// Short and long tows each appear with one and with two barges, so the barge count does not reveal the length.
export const towing: ScenarioDefinition = {
  id: 'towing',
  title: 'Schleppverbände',
  configurations: [
    {
      id: 'tow-up-to-200',
      vesselType: 'Schleppverband bis 200 m',
      hull: 'tugWithTwoBarges',
      lights: [...shortTowTugLights, ...firstBargeLights, ...secondBargeLights],
      rule: 'Der Schlepper zeigt zwei Topplichter und achtern Gelb über Weiß, der Anhang nur Seitenlichter und Hecklicht.',
      dayRule: 'Bis 200 m Länge kommt ein Schleppverband am Tag ohne Signalkörper aus.',
      wikiId: 'towing-lights',
      distractorIds: ['tow-over-200', 'restricted-tow-up-to-200', 'restricted-tow-over-200'],
    },
    {
      id: 'tow-over-200',
      vesselType: 'Schleppverband über 200 m',
      hull: 'tugWithOneBarge',
      lights: [...longTowTugLights, ...firstBargeLights],
      dayShapes: [tugDiamond, firstBargeDiamond],
      rule: 'Drei Topplichter übereinander warnen vor einem Anhang, der mehr als 200 m hinter dem Schlepper endet.',
      dayRule: 'Am Tag tragen Schlepper und Anhang je einen Rhombus.',
      wikiId: 'towing-lights',
      distractorIds: ['tow-up-to-200', 'restricted-tow-up-to-200', 'restricted-tow-over-200'],
    },
    {
      id: 'restricted-tow-up-to-200',
      vesselType: 'Schleppverband bis 200 m, manövrierbehindert',
      hull: 'tugWithOneBarge',
      lights: [...shortTowTugLights, ...restrictedLights, ...firstBargeLights],
      dayShapes: restrictedShapes,
      rule: 'Zwei Topplichter stehen für den kurzen Schleppverband, Rot-Weiß-Rot für manövrierbehindert.',
      dayRule: 'Am Tag setzt der Schlepper Ball, Rhombus, Ball.',
      wikiId: 'towing-lights',
      distractorIds: ['tow-up-to-200', 'tow-over-200', 'restricted-tow-over-200'],
    },
    {
      id: 'restricted-tow-over-200',
      vesselType: 'Schleppverband über 200 m, manövrierbehindert',
      hull: 'tugWithTwoBarges',
      lights: [...longTowTugLights, ...restrictedLights, ...firstBargeLights, ...secondBargeLights],
      dayShapes: [...restrictedShapes, tugDiamond, firstBargeDiamond, secondBargeDiamond],
      rule: 'Drei Topplichter stehen für den langen Schleppverband, Rot-Weiß-Rot für manövrierbehindert.',
      dayRule: 'Am Tag trägt jedes Fahrzeug einen Rhombus, der Schlepper außerdem Ball, Rhombus, Ball.',
      wikiId: 'towing-lights',
      distractorIds: ['tow-up-to-200', 'tow-over-200', 'restricted-tow-up-to-200'],
    },
  ],
};
