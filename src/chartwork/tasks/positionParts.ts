import { round } from 'es-toolkit/math/round';

import { getReciprocal, roundAngle } from '@/services/angles';

import { createNumberField, type Field, TOLERANCES } from '../answers/fields';
import { convertFromTrue } from '../navigation/compass';
import {
  formatAngle,
  formatClockTime,
  formatDistance,
  formatLatitude,
  formatLongitude,
  formatPosition,
  formatSpeed,
  formatTimeOfDay,
} from '../navigation/formatting';
import { getDestination, getDistance, getTrueCourse, type Position, roundPosition } from '../navigation/rhumbLine';
import { createTrueBearingsExercise, explainDistanceRun, explainElapsedTime } from './calculations';
import { addVariationLookup, describeCompassError } from './courseParts';
import type { SolutionDrawing, TaskPart } from './types';
import { type CrossFix, type DeadReckoning, type Sighting, type Voyage } from './voyage';

const POSITION_ARTICLE_ID = 'chartwork-position';
const BEARINGS_ARTICLE_ID = 'chartwork-bearings';
const DEAD_RECKONING_ARTICLE_ID = 'chartwork-dead-reckoning';

function createPositionFields(position: Position, toleranceMinutes: number): Field[] {
  const { latitude, longitude } = roundPosition(position);
  return [
    createNumberField('Breite', 'latitude', latitude, toleranceMinutes),
    createNumberField('Länge', 'longitude', longitude, toleranceMinutes),
  ];
}

function createObservedDrawing(position: Position, timeMinutes: number): SolutionDrawing {
  return { kind: 'observedPosition', position, label: `Ob ${formatClockTime(timeMinutes)}` };
}

function createBearingDrawing({ target, trueBearingDeg }: Sighting, observer: Position): SolutionDrawing {
  // A line of position extends past the observer, so that the intersection is visible.
  const start = getDestination(observer, getReciprocal(trueBearingDeg), 0.6);
  return { kind: 'bearing', start, end: target, label: `rwP ${formatAngle(trueBearingDeg)}` };
}

function explainBorderScales({ latitude, longitude }: Position): string {
  return `Waagerecht zum seitlichen Rand liegt die Breite ${formatLatitude(latitude)}, senkrecht zum oberen Rand die Länge ${formatLongitude(longitude)}. Ein Teilstrich ist 0,1'.`;
}

export function createReadPositionPart({ start, departureMinutes }: Voyage, situation: string): TaskPart {
  return {
    title: 'Position ablesen',
    prompt: `${situation} Lies Breite und Länge am Kartenrand ab. Trenne Grad und Minuten mit Leerzeichen.`,
    fields: createPositionFields(start, TOLERANCES.readPositionMinutes),
    solutionSteps: [explainBorderScales(start)],
    articleId: POSITION_ARTICLE_ID,
    focus: [start],
    highlights: [start],
    drawings: [createObservedDrawing(start, departureMinutes)],
  };
}

export function createPlotPositionPart({ start, destination, departureMinutes }: Voyage): TaskPart {
  return {
    title: 'Position eintragen',
    prompt: `Dein GPS zeigt ${formatPosition(start)}. Markiere diesen Ort in der Karte.`,
    fields: [{ kind: 'marker', label: 'Standort', expected: start }],
    solutionSteps: [explainBorderScales(start)],
    articleId: POSITION_ARTICLE_ID,
    focus: [start, destination.position],
    highlights: [],
    drawings: [createObservedDrawing(start, departureMinutes)],
  };
}

export function createDeadReckoningPart(voyage: Voyage, { elapsedMinutes, position }: DeadReckoning): TaskPart {
  const { departureMinutes, speedKn, trueCourseDeg } = voyage;
  const timeMinutes = departureMinutes + elapsedMinutes;
  return {
    title: 'Koppelort',
    prompt: `Seit ${formatTimeOfDay(departureMinutes)} läufst du von ${voyage.startName} aus mit ${formatSpeed(speedKn)} auf rwK ${formatAngle(trueCourseDeg)}. Wo liegt dein Koppelort (Ok) um ${formatTimeOfDay(timeMinutes)}?`,
    fields: createPositionFields(position, TOLERANCES.deadReckoningMinutes),
    solutionSteps: [
      explainElapsedTime(departureMinutes, elapsedMinutes),
      explainDistanceRun(speedKn, elapsedMinutes),
      `Trage diese Distanz vom Start aus auf der Kurslinie ab. Dort liest du ${formatPosition(position)} ab.`,
    ],
    articleId: DEAD_RECKONING_ARTICLE_ID,
    focus: [voyage.start, voyage.destination.position],
    highlights: [voyage.start],
    drawings: [{ kind: 'deadReckoningPosition', position, label: `Ok ${formatClockTime(timeMinutes)}` }],
  };
}

export function createTrueBearingsPart(voyage: Voyage, { sightings }: CrossFix, timeMinutes: number): TaskPart {
  const bearings = sightings.map(({ name, trueBearingDeg }) => ({
    name,
    label: `rwP ${name}`,
    conversion: convertFromTrue(trueBearingDeg, voyage),
  }));
  const readings = bearings.map(({ name, conversion }) => `${name} in MgP ${formatAngle(conversion.compassDeg)}`);
  return {
    title: 'Peilungen umrechnen',
    prompt: `Um ${formatTimeOfDay(timeMinutes)} peilst du über den Steuerkompass: ${readings.join(' und ')}. ${describeCompassError(voyage)} Rechne in rechtweisende Peilungen (rwP) um.`,
    ...addVariationLookup(createTrueBearingsExercise(bearings), voyage),
  };
}

export function createCrossFixPart({ position, sightings }: CrossFix, timeMinutes: number): TaskPart {
  const readings = sightings.map(({ name, trueBearingDeg }) => `${name} in rwP ${formatAngle(trueBearingDeg)}`);
  const targets = sightings.map(({ target }) => target);
  return {
    title: 'Kreuzpeilung',
    prompt: `Zeichne beide Standlinien ein und markiere deinen Standort: ${readings.join(', ')}.`,
    fields: [{ kind: 'marker', label: 'Standort', expected: position }],
    solutionSteps: [
      'Eine Peilung zeigt von dir zum Objekt. Vom Objekt aus zeichnest du die Standlinie also in der Gegenrichtung.',
      sightings
        .map(({ name, trueBearingDeg }) => `Ab ${name}: ${formatAngle(getReciprocal(trueBearingDeg))}`)
        .join('\n'),
      'Der Schnittpunkt ist dein beobachteter Ort (Ob).',
    ],
    articleId: BEARINGS_ARTICLE_ID,
    focus: [position, ...targets],
    highlights: targets,
    drawings: [
      ...sightings.map((sighting) => createBearingDrawing(sighting, position)),
      createObservedDrawing(position, timeMinutes),
    ],
  };
}

export function createRangeFixPart(sighting: Sighting, position: Position, timeMinutes: number): TaskPart {
  const distance = formatDistance(getDistance(position, sighting.target));
  return {
    title: 'Peilung und Abstand',
    prompt: `Um ${formatTimeOfDay(timeMinutes)} peilst du die ${sighting.name} in rwP ${formatAngle(sighting.trueBearingDeg)}. Das Radar misst ${distance} Abstand. Markiere deinen Standort.`,
    fields: [{ kind: 'marker', label: 'Standort', expected: position }],
    solutionSteps: [
      `Die Peilung zeigt von dir zur Tonne. Geh von der Tonne aus ${distance} in die Gegenrichtung ${formatAngle(getReciprocal(sighting.trueBearingDeg))}. Dort liegt dein beobachteter Ort (Ob).`,
    ],
    articleId: BEARINGS_ARTICLE_ID,
    focus: [position, sighting.target],
    highlights: [sighting.target],
    drawings: [createBearingDrawing(sighting, position), createObservedDrawing(position, timeMinutes)],
  };
}

export function createOffsetPart(deadReckoningPosition: Position, observedPosition: Position): TaskPart {
  const directionDeg = roundAngle(getTrueCourse(deadReckoningPosition, observedPosition));
  const distanceNm = round(getDistance(deadReckoningPosition, observedPosition), 1);
  return {
    title: 'Besteckversetzung',
    prompt: 'Koppelort (Ok) und beobachteter Ort (Ob) sind eingezeichnet. Bestimme die Besteckversetzung (BV).',
    fields: [
      createNumberField('Richtung in Grad', 'angle', directionDeg, TOLERANCES.offsetDirectionDeg),
      createNumberField('Distanz in sm', 'distance', distanceNm, TOLERANCES.distanceNm),
    ],
    solutionSteps: [
      `Miss immer vom Koppelort zum beobachteten Ort. Wind und Strom haben dich um ${formatDistance(distanceNm)} in Richtung ${formatAngle(directionDeg)} versetzt.`,
    ],
    articleId: DEAD_RECKONING_ARTICLE_ID,
    focus: [deadReckoningPosition, observedPosition],
    highlights: [],
    drawings: [{ kind: 'offset', start: deadReckoningPosition, end: observedPosition }],
  };
}
