import type { DayShape } from '../../src/content/scenarioSchema';
import { CUTTER_SCALE } from '../../src/lights/hullDimensions';
import type { ScenarioDefinition } from './definition';
import {
  createMastheadLight,
  createSidelights,
  createSternLight,
  scaleSignals,
  stackLights,
  type Stack,
} from './lights';

const signalStack: Stack = { top: [8, 20.5, 0], spacing: 3.6 };
const trawlingLights = stackLights(signalStack, ['green', 'white']);
const fishingLights = stackLights(signalStack, ['red', 'white']);
const sideAndSternLights = [...createSidelights([10, 9, 5]), createSternLight([-26, 5.5, 0])];
const dayShapes: DayShape[] = [{ kind: 'hourglass', position: [8, 18.5, 0] }];

const shared = {
  dayRule: 'Am Tag zeigen alle Fischer zwei Kegel, deren Spitzen sich berühren: das Stundenglas.',
  wikiId: 'fishing-vessels',
};
const cutter = { ...shared, hull: 'cutter' as const, dayShapes: scaleSignals(dayShapes, CUTTER_SCALE) };

export const fishing: ScenarioDefinition = {
  id: 'fishing',
  title: 'Fischer',
  configurations: [
    {
      ...shared,
      id: 'trawler-over-50',
      vesselType: 'Trawler ab 50 m, mit Fahrt durchs Wasser',
      hull: 'trawler',
      lights: [...trawlingLights, createMastheadLight([-12, 24.5, 0]), ...sideAndSternLights],
      dayShapes,
      rule: 'Grün über Weiß heißt Schleppnetz; ab 50 m steht dahinter und höher noch ein Topplicht.',
      distractorIds: ['trawler-under-50-stopped', 'fishing-making-way', 'power-over-50'],
    },
    {
      ...cutter,
      id: 'trawler-under-50-stopped',
      vesselType: 'Trawler unter 50 m, ohne Fahrt durchs Wasser',
      lights: scaleSignals(trawlingLights, CUTTER_SCALE),
      rule: 'Grün über Weiß heißt Schleppnetz; Seitenlichter und Hecklicht kommen erst mit Fahrt durchs Wasser dazu.',
      distractorIds: ['trawler-over-50', 'fishing-stopped', 'fishing-making-way'],
    },
    {
      ...cutter,
      id: 'fishing-stopped',
      vesselType: 'Fischer (kein Trawler), ohne Fahrt durchs Wasser',
      lights: scaleSignals(fishingLights, CUTTER_SCALE),
      rule: 'Rot über Weiß zeigt, wer ohne Schleppnetz fischt, etwa mit Treibnetzen, auch vor Anker.',
      distractorIds: ['fishing-making-way', 'trawler-under-50-stopped', 'not-under-command-stopped'],
    },
    {
      ...cutter,
      id: 'fishing-making-way',
      vesselType: 'Fischer (kein Trawler), mit Fahrt durchs Wasser',
      lights: scaleSignals([...fishingLights, ...sideAndSternLights], CUTTER_SCALE),
      rule: 'Rot über Weiß heißt Fischen ohne Schleppnetz; Seitenlichter und Hecklicht verraten die Fahrt durchs Wasser.',
      distractorIds: ['fishing-stopped', 'trawler-over-50', 'not-under-command-making-way'],
    },
  ],
};
