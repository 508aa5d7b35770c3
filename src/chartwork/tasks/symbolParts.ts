import { uniq } from 'es-toolkit/array/uniq';

import type { ChoiceField } from '../answers/fields';
import type { Buoy } from '../chart/buoys';
import { BUOY_TYPES, NO_TOPMARK } from '../chart/buoyTypes';
import { type Feature, type FeatureKind, FEATURES } from '../chart/features';
import { formatLighthouse, LIGHTHOUSES } from '../chart/landmarks';
import { describeLight, explainLight, formatLight, type Light, LIGHT_RHYTHMS } from '../chart/lights';
import { SOUNDINGS } from '../chart/soundings';
import { formatDepth } from '../navigation/formatting';
import { getDistance, type Position } from '../navigation/rhumbLine';
import type { Random } from './random';
import type { TaskPart } from './types';
import { getBuoyName } from './voyage';

const DISTRACTOR_COUNT = 3;

function createChoiceField(label: string, expected: string, candidates: string[], random: Random): ChoiceField {
  const distractors = random.shuffleItems(uniq(candidates).filter((candidate) => candidate !== expected));
  const options = random.shuffleItems([expected, ...distractors.slice(0, DISTRACTOR_COUNT)]);
  return { kind: 'choice', label, options, expected };
}

/** Distractors differ only in the rhythm, so that copying the printed numbers gives nothing away. */
function createLightField(light: Light, random: Random): ChoiceField {
  const rhythms = LIGHT_RHYTHMS.filter((rhythm) => !light.groupCount || (rhythm !== 'Iso' && rhythm !== 'IQ'));
  const candidates = rhythms.map((rhythm) => describeLight({ ...light, rhythm }));
  return createChoiceField('Kennung', describeLight(light), candidates, random);
}

function getObjectContext(position: Position): Pick<TaskPart, 'articleId' | 'focus' | 'highlights' | 'drawings'> {
  return { articleId: 'chartwork-symbols', focus: [position], highlights: [position], drawings: [] };
}

export function createDescribeBuoyPart(buoy: Buoy, random: Random): TaskPart {
  const { colour, colourCode, topmark } = BUOY_TYPES[buoy.type];
  const buoyTypes = Object.values(BUOY_TYPES);
  const topmarks = [NO_TOPMARK, ...buoyTypes.map((type) => type.topmark)];
  return {
    title: 'Tonne beschreiben',
    prompt: `Woran erkennst du die ${getBuoyName(buoy)} bei Tag und bei Nacht? Wähle Farbe, Kennung und Toppzeichen.`,
    fields: [
      createChoiceField(
        'Farbe',
        colour,
        buoyTypes.map((type) => type.colour),
        random,
      ),
      createLightField(buoy.light, random),
      buoy.hasTopmark
        ? createChoiceField('Toppzeichen', topmark, topmarks, random)
        : createChoiceField(
            'Toppzeichen',
            NO_TOPMARK,
            [topmark, BUOY_TYPES.safeWater.topmark, BUOY_TYPES.north.topmark],
            random,
          ),
    ],
    solutionSteps: [
      `Unter dem Symbol steht ${colourCode}, englisch abgekürzt für den Anstrich: ${colour}.`,
      `Daneben steht ${formatLight(buoy.light)}. ${explainLight(buoy.light)}`,
      buoy.hasTopmark
        ? 'Das Toppzeichen ist oben auf das Symbol gezeichnet.'
        : 'Auf dem Symbol sitzt kein Toppzeichen, also trägt die Tonne keines.',
    ],
    ...getObjectContext(buoy.position),
  };
}

export function createBuoyMeaningPart(buoy: Buoy, random: Random): TaskPart {
  const { colour, colourCode, meaning } = BUOY_TYPES[buoy.type];
  const meanings = Object.values(BUOY_TYPES).map((type) => type.meaning);
  return {
    title: 'Bedeutung der Tonne',
    prompt: `Voraus liegt die ${getBuoyName(buoy)}. Was sagt sie dir?`,
    fields: [createChoiceField('Bedeutung', meaning, meanings, random)],
    solutionSteps: [`Der Anstrich verrät die Bedeutung. Unter dem Symbol steht ${colourCode}: ${colour}.`],
    ...getObjectContext(buoy.position),
  };
}

export function createLighthousePart(random: Random): TaskPart {
  const lighthouse = random.pickItem(LIGHTHOUSES);
  const { light, elevationM, rangesNm } = lighthouse;
  const range = rangesNm.join(' bis ');
  return {
    title: 'Leuchtfeuer',
    prompt: `Was verrät dir die Karte über den Leuchtturm „${lighthouse.name}“? Wähle Kennung, Höhe und Tragweite.`,
    fields: [
      createLightField(light, random),
      createChoiceField(
        'Höhe und Tragweite',
        `Feuerhöhe ${elevationM} m, Nenntragweite ${range} sm`,
        [
          `Feuerhöhe ${range} m, Nenntragweite ${elevationM} sm`,
          `Feuerhöhe ${elevationM} m, Nenntragweite ${range} km`,
          `Wassertiefe ${elevationM} m, Nenntragweite ${range} sm`,
        ],
        random,
      ),
    ],
    solutionSteps: [
      `Am Leuchtturm steht ${formatLighthouse(lighthouse)}. ${explainLight(light)}`,
      'Das kleine m gehört zur Feuerhöhe in Metern, das große M zur Nenntragweite in Seemeilen.',
    ],
    ...getObjectContext(lighthouse.position),
  };
}

type EntryKind = FeatureKind | 'sounding';

const ENTRY_TEXTS: Record<EntryKind, { meaning: string; hasDepth: boolean; explanation: string }> = {
  sounding: {
    meaning: 'Freies Wasser',
    hasDepth: true,
    explanation:
      'Eine schräge Zahl ohne Symbol ist die Tiefe unter Kartennull. Eine tiefgestellte Ziffer nennt die Dezimeter.',
  },
  soundedWreck: {
    meaning: 'Wrack',
    hasDepth: true,
    explanation: 'Wk steht für Wrack. Die Zahl in der Punktlinie ist die geringste Tiefe darüber.',
  },
  obstruction: {
    meaning: 'Hindernis',
    hasDepth: true,
    explanation:
      'Obstn steht für ein Schifffahrtshindernis. Die Zahl in der Punktlinie ist die geringste Tiefe darüber.',
  },
  dangerousWreck: {
    meaning: 'Gefährliches Wrack, Tiefe unbekannt',
    hasDepth: false,
    explanation: 'Der Strich mit drei Querstrichen ist ein Wrack. Die Punktlinie darum warnt vor einer Gefahr.',
  },
  harmlessWreck: {
    meaning: 'Ungefährliches Wrack, Tiefe unbekannt',
    hasDepth: false,
    explanation:
      'Der Strich mit drei Querstrichen ist ein Wrack. Ohne Punktlinie gilt es für die Schifffahrt an der Oberfläche als ungefährlich.',
  },
  rock: {
    meaning: 'Gefährlicher Felsen unter Wasser',
    hasDepth: false,
    explanation: 'Ein einfaches Kreuz ist ein Felsen unter Wasser. Die Punktlinie darum warnt vor einer Gefahr.',
  },
  anchorage: {
    meaning: 'Ausgewiesener Ankerplatz',
    hasDepth: false,
    explanation: 'Der Anker zeigt einen Ankerplatz oder eine Reede. Ein Ankerverbot wäre durchgestrichen.',
  },
  tidalDiamond: {
    meaning: 'Ort mit Angaben zum Gezeitenstrom',
    hasDepth: false,
    explanation: 'Der Buchstabe in der Raute verweist auf eine Tabelle mit Richtung und Stärke des Gezeitenstroms.',
  },
};

/** Asks about one of the three features nearest to `position`, or about the nearest sounding. */
export function createChartEntryPart(position: Position, random: Random): TaskPart {
  const sortByDistance = <Entry extends Pick<Feature, 'position'>>(entries: Entry[]): Entry[] =>
    [...entries].sort(
      (first, second) => getDistance(position, first.position) - getDistance(position, second.position),
    );
  const soundings = sortByDistance(SOUNDINGS.filter(({ depthM }) => depthM > 0));
  const entry = random.pickItem([
    ...sortByDistance(FEATURES).slice(0, 3),
    ...soundings.slice(0, 1).map((sounding) => ({ ...sounding, kind: 'sounding' as const })),
  ]);
  const { meaning, hasDepth, explanation } = ENTRY_TEXTS[entry.kind];
  const depthSuffix = entry.depthM === undefined ? '' : `, Kartentiefe ${formatDepth(entry.depthM)}`;
  // All options repeat the printed number or none does, so that the number gives nothing away.
  const meanings = Object.values(ENTRY_TEXTS)
    .filter((text) => text.hasDepth === hasDepth)
    .map((text) => text.meaning);
  const candidates = [...meanings, hasDepth ? 'Ankerplatz' : 'Ankern verboten'].map((text) => text + depthSuffix);
  return {
    title: 'Karteneintrag',
    prompt: 'Im Seegebiet fällt dir der orange markierte Eintrag auf. Wofür steht er?',
    fields: [createChoiceField('Bedeutung', meaning + depthSuffix, candidates, random)],
    solutionSteps: [explanation],
    ...getObjectContext(entry.position),
  };
}
