import { round } from 'es-toolkit/math/round';

import { getReciprocal, roundAngle } from '@/services/angles';

import { BUOYS } from '../chart/buoys';
import { formatTimeOfDay } from '../navigation/formatting';
import { getDestination, getDistance, getTrueCourse } from '../navigation/rhumbLine';
import {
  createArrivalPart,
  createCompassCoursePart,
  createDurationPart,
  createMeasureCoursePart,
  createMeasureDistancePart,
  createPlotCoursePart,
  createSpeedPart,
  createTrueCoursePart,
} from './courseParts';
import {
  createCrossFixPart,
  createDeadReckoningPart,
  createOffsetPart,
  createPlotPositionPart,
  createRangeFixPart,
  createReadPositionPart,
  createTrueBearingsPart,
} from './positionParts';
import { createRandom, type Random } from './random';
import {
  createBuoyMeaningPart,
  createChartEntryPart,
  createDescribeBuoyPart,
  createLighthousePart,
} from './symbolParts';
import type { Task, TaskPart } from './types';
import {
  getBuoyName,
  isOpenWater,
  pickSeaPosition,
  planCrossFix,
  planDeadReckoning,
  planVoyage,
  type Voyage,
} from './voyage';

/** Returns undefined if the random choices give no navigable voyage. */
type TaskTemplate = (random: Random) => Task | undefined;

const MAX_CANDIDATE_COUNT = 5000;

function planVoyageFromBuoy(random: Random): Voyage | undefined {
  const buoy = random.pickItem(BUOYS);
  return planVoyage(buoy.position, `der ${getBuoyName(buoy)}`, random);
}

function assembleTask({ destination }: Voyage, introduction: string, parts: TaskPart[]): Task {
  return {
    title: `Zur ${getBuoyName(destination)}`,
    parts: parts.map((part, index) => (index === 0 ? { ...part, prompt: `${introduction} ${part.prompt}` } : part)),
  };
}

function describeDeparture({ departureMinutes }: Voyage): string {
  return `Um ${formatTimeOfDay(departureMinutes)} übernimmst du die Navigation.`;
}

const createPassagePlanningTask: TaskTemplate = (random) => {
  const voyage = planVoyageFromBuoy(random);
  const deadReckoning = voyage && planDeadReckoning(voyage, random);
  if (!voyage || !deadReckoning) return undefined;
  return assembleTask(voyage, describeDeparture(voyage), [
    createReadPositionPart(voyage, `Du stehst dicht an ${voyage.startName}.`),
    createMeasureCoursePart(voyage),
    createCompassCoursePart(voyage),
    createMeasureDistancePart(voyage),
    createArrivalPart(voyage),
    createDeadReckoningPart(voyage, deadReckoning),
    createChartEntryPart(deadReckoning.position, random),
    createDescribeBuoyPart(voyage.destination, random),
    createLighthousePart(random),
  ]);
};

const createOffsetTask: TaskTemplate = (random) => {
  const voyage = planVoyageFromBuoy(random);
  const deadReckoning = voyage && planDeadReckoning(voyage, random);
  const fix = deadReckoning && planCrossFix(deadReckoning.actualPosition, random);
  if (!voyage || !deadReckoning || !fix) return undefined;
  const fixMinutes = voyage.departureMinutes + deadReckoning.elapsedMinutes;
  return assembleTask(voyage, describeDeparture(voyage), [
    createMeasureCoursePart(voyage),
    createCompassCoursePart(voyage),
    createMeasureDistancePart(voyage),
    createDurationPart(voyage),
    createDeadReckoningPart(voyage, deadReckoning),
    createTrueBearingsPart(voyage, fix, fixMinutes),
    createCrossFixPart(fix, fixMinutes),
    createOffsetPart(deadReckoning.position, fix.position),
    createDescribeBuoyPart(voyage.destination, random),
  ]);
};

const createCrossFixTask: TaskTemplate = (random) => {
  const observer = pickSeaPosition(random);
  const fix = observer && planCrossFix(observer, random);
  const voyage = fix && planVoyage(fix.position, 'deinem Standort', random);
  if (!fix || !voyage) return undefined;
  return assembleTask(voyage, 'Dein GPS ist ausgefallen.', [
    createTrueBearingsPart(voyage, fix, voyage.departureMinutes),
    createCrossFixPart(fix, voyage.departureMinutes),
    // The cross fix has already drawn this position.
    { ...createReadPositionPart(voyage, 'Dein beobachteter Ort (Ob) ist eingezeichnet.'), drawings: [] },
    createMeasureCoursePart(voyage),
    createMeasureDistancePart(voyage),
    createChartEntryPart(voyage.start, random),
    createBuoyMeaningPart(voyage.destination, random),
    createSpeedPart(voyage),
    createLighthousePart(random),
  ]);
};

const createRangeFixTask: TaskTemplate = (random) => {
  const start = pickSeaPosition(random);
  const voyage = start && planVoyage(start, 'deiner GPS-Position', random);
  const deadReckoning = voyage && planDeadReckoning(voyage, random);
  if (!voyage || !deadReckoning) return undefined;

  const target = voyage.destination.position;
  const trueBearingDeg = roundAngle(getTrueCourse(deadReckoning.actualPosition, target));
  const rangeNm = round(getDistance(deadReckoning.actualPosition, target), 1);
  const fixPosition = getDestination(target, getReciprocal(trueBearingDeg), rangeNm);
  if (!isOpenWater(fixPosition)) return undefined;
  const sighting = { name: getBuoyName(voyage.destination), target, trueBearingDeg };
  return assembleTask(voyage, describeDeparture(voyage), [
    createPlotPositionPart(voyage),
    createChartEntryPart(voyage.start, random),
    createTrueCoursePart(voyage),
    createPlotCoursePart(voyage),
    createBuoyMeaningPart(voyage.destination, random),
    createArrivalPart(voyage),
    createDeadReckoningPart(voyage, deadReckoning),
    createRangeFixPart(sighting, fixPosition, voyage.departureMinutes + deadReckoning.elapsedMinutes),
    createOffsetPart(deadReckoning.position, fixPosition),
  ]);
};

const TEMPLATES = [createPassagePlanningTask, createOffsetTask, createCrossFixTask, createRangeFixTask];

const TEMPLATE_COUNT = TEMPLATES.length;

/** Adjusts `randomSeed` so that consecutive tasks cycle through the templates and cover every kind of part. */
export function getNextTaskSeed(randomSeed: number, previousSeed: number | undefined): number {
  const templateIndex = previousSeed === undefined ? 0 : (previousSeed + 1) % TEMPLATE_COUNT;
  return randomSeed - (randomSeed % TEMPLATE_COUNT) + templateIndex;
}

/** The same `seed` always gives the same task. `seed % TEMPLATE_COUNT` selects the sequence of parts. */
export function createTask(seed: number): Task {
  const random = createRandom(seed);
  const template = TEMPLATES[seed % TEMPLATE_COUNT];
  for (let candidateIndex = 0; candidateIndex < MAX_CANDIDATE_COUNT; candidateIndex++) {
    const task = template?.(random);
    if (task) return task;
  }
  throw new Error(`Seed ${seed} gives no navigable task in ${MAX_CANDIDATE_COUNT} candidates`);
}
