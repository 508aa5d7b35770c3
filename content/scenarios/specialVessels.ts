import { COASTER_SCALE } from '../../src/lights/hullDimensions';
import type { ScenarioDefinition } from './definition';
import { cargoShip } from './fittings';
import {
  createAllRoundLight,
  createMastheadLight,
  createSidelights,
  createSternLight,
  scaleSignals,
  stackDayShapes,
  stackLights,
  type Stack,
} from './lights';

const signalStack: Stack = { top: [-8, 30.2, 0], spacing: 4.3 };
const starboardStack: Stack = { top: [11, 17.3, 7.5], spacing: 4.3 };
const portStack: Stack = { top: [11, 17.3, -7.5], spacing: 4.3 };

const dredgerLights = [
  ...stackLights(signalStack, ['red', 'white', 'red']),
  ...stackLights(starboardStack, ['green', 'green']),
];
const dredgerShapes = [
  ...stackDayShapes(signalStack, ['ball', 'diamond', 'ball']),
  ...stackDayShapes(starboardStack, ['diamond', 'diamond']),
];

export const specialVessels: ScenarioDefinition = {
  id: 'special-vessels',
  title: 'Bagger, Gefahrgut, Behörden',
  configurations: [
    {
      id: 'dredger-passable',
      vesselType: 'Bagger, an beiden Seiten passierbar',
      hull: 'dredger',
      lights: [
        ...dredgerLights,
        ...stackLights(portStack, ['green', 'green']),
        createMastheadLight([27, 17.3, 0]),
        createMastheadLight([-24, 34.5, 0]),
        ...createSidelights([-20, 8.7, 7]),
        createSternLight([-36, 6, 0]),
      ],
      dayShapes: [...dredgerShapes, ...stackDayShapes(portStack, ['diamond', 'diamond'])],
      rule: 'Grün über Grün an beiden Seiten: Nichts ist versperrt, du bleibst wie sonst auch rechts.',
      dayRule: 'Am Tag hängen neben Ball, Rhombus, Ball an jeder Seite zwei Rhomben.',
      wikiId: 'special-vessels',
      distractorIds: ['dredger-obstructing', 'restricted-making-way', 'trawler-over-50'],
    },
    {
      id: 'dredger-obstructing',
      vesselType: 'Bagger, nur an einer Seite passierbar',
      hull: 'dredger',
      lights: [...dredgerLights, ...stackLights(portStack, ['red', 'red'])],
      dayShapes: [...dredgerShapes, ...stackDayShapes(portStack, ['ball', 'ball'])],
      rule: 'Bei Rot über Rot liegt das Hindernis, bei Grün über Grün kommst du vorbei.',
      dayRule: 'Am Tag sperren zwei Bälle die eine Seite, zwei Rhomben geben die andere frei.',
      wikiId: 'special-vessels',
      distractorIds: ['dredger-passable', 'restricted-stopped', 'aground-over-50'],
    },
    {
      id: 'dangerous-goods',
      vesselType: 'Fahrzeug mit Gefahrgut',
      hull: 'coaster',
      lights: scaleSignals(
        [...stackLights(cargoShip.signalStack, ['red']), cargoShip.foreMastheadLight, ...cargoShip.sideAndSternLights],
        COASTER_SCALE,
      ),
      dayShapes: scaleSignals(stackDayShapes(cargoShip.signalStack, ['flagB']), COASTER_SCALE),
      rule: 'Ein rotes Rundumlicht zusätzlich zu den Fahrtlichtern warnt vor gefährlicher Ladung: Bleib weit weg.',
      dayRule: 'Am Tag weht die rote Flagge B.',
      wikiId: 'special-vessels',
      distractorIds: ['not-under-command-making-way', 'constrained-by-draught', 'aground-under-50'],
    },
    {
      id: 'public-service',
      vesselType: 'Behördenfahrzeug im Einsatz',
      hull: 'patrolBoat',
      lights: [
        { ...createAllRoundLight('blue', [0, 11.6, 0]), name: 'Funkellicht', flashing: true },
        createMastheadLight([0, 9, 0]),
        ...createSidelights([-1, 4.8, 2.5]),
        createSternLight([-13, 3, 0]),
      ],
      rule: 'Blaues Funkellicht kennzeichnet den öffentlichen Dienst im Einsatz, der von den Verkehrsregeln abweichen darf.',
      dayRule: 'Einen Signalkörper gibt es dafür nicht: Das blaue Funkellicht läuft auch am Tag.',
      wikiId: 'special-vessels',
      distractorIds: ['power-under-50', 'dangerous-goods', 'anchored-under-50'],
    },
  ],
};
