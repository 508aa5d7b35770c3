import { COASTER_SCALE } from '../../src/lights/hullDimensions';
import type { ScenarioDefinition } from './definition';
import { cargoShip } from './fittings';
import { createAnchorLight, scaleSignals, stackDayShapes, stackLights } from './lights';

const agroundLights = stackLights(cargoShip.signalStack, ['red', 'red']);
const agroundShapes = stackDayShapes(cargoShip.signalStack, ['ball', 'ball', 'ball']);

const ANCHOR_DAY_RULE = 'Am Tag hängt im Vorschiff ein Ankerball.';
const AGROUND_DAY_RULE = 'Am Tag erkennst du den Grundsitzer an drei Bällen übereinander.';

export const anchoredAndAground: ScenarioDefinition = {
  id: 'anchored-and-aground',
  title: 'Vor Anker und auf Grund',
  configurations: [
    {
      id: 'anchored-under-50',
      vesselType: 'Ankerlieger unter 50 m',
      hull: 'motorBoat',
      lights: [createAnchorLight([0.3, 6.4, 0])],
      dayShapes: [{ kind: 'ball', position: [5.6, 3.7, 0] }],
      rule: 'Unter 50 m reicht vor Anker ein einziges weißes Licht, das von allen Seiten zu sehen ist.',
      dayRule: ANCHOR_DAY_RULE,
      wikiId: 'anchored-and-aground',
      distractorIds: ['power-under-50', 'aground-under-50', 'not-under-command-stopped'],
    },
    {
      id: 'anchored-over-100',
      vesselType: 'Ankerlieger ab 100 m',
      hull: 'cargoShip',
      lights: [cargoShip.foreAnchorLight, cargoShip.aftAnchorLight],
      hasDeckLighting: true,
      dayShapes: [{ kind: 'ball', position: [38, 18, 0] }],
      rule: 'Ab 50 m brennen zwei Ankerlichter, das vordere höher; ab 100 m muss auch das Deck beleuchtet sein.',
      dayRule: ANCHOR_DAY_RULE,
      wikiId: 'anchored-and-aground',
      distractorIds: ['power-over-50', 'aground-over-50', 'anchored-under-50'],
    },
    {
      id: 'aground-under-50',
      vesselType: 'Grundsitzer unter 50 m',
      hull: 'coaster',
      lights: scaleSignals([...agroundLights, cargoShip.foreAnchorLight], COASTER_SCALE),
      dayShapes: scaleSignals(agroundShapes, COASTER_SCALE),
      rule: 'Rot über Rot zusammen mit einem Ankerlicht: Ein Fahrzeug unter 50 m sitzt fest.',
      dayRule: AGROUND_DAY_RULE,
      wikiId: 'anchored-and-aground',
      distractorIds: ['aground-over-50', 'not-under-command-stopped', 'anchored-under-50'],
    },
    {
      id: 'aground-over-50',
      vesselType: 'Grundsitzer ab 50 m',
      hull: 'cargoShip',
      lights: [...agroundLights, cargoShip.foreAnchorLight, cargoShip.aftAnchorLight],
      dayShapes: agroundShapes,
      rule: 'Rot über Rot zusammen mit zwei Ankerlichtern: Ein Fahrzeug ab 50 m sitzt fest.',
      dayRule: AGROUND_DAY_RULE,
      wikiId: 'anchored-and-aground',
      distractorIds: ['aground-under-50', 'anchored-over-100', 'not-under-command-making-way'],
    },
  ],
};
