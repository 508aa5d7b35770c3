import { createNumberField, TOLERANCES } from '../answers/fields';
import { COMPASS_ROSE } from '../chart/landmarks';
import { convertFromTrue, getVariationMinutes } from '../navigation/compass';
import {
  formatAngle,
  formatChartedVariation,
  formatCorrection,
  formatDistance,
  formatSpeed,
  formatTimeOfDay,
  formatVariationMinutes,
} from '../navigation/formatting';
import { getDurationMinutes } from '../navigation/speedTimeDistance';
import {
  createArrivalExercise,
  createCompassCourseExercise,
  createDurationExercise,
  createSpeedExercise,
  createTrueCourseExercise,
} from './calculations';
import type { Exercise, SolutionDrawing, TaskPart } from './types';
import { getBuoyName, type Voyage } from './voyage';

const MEASURING_ARTICLE_ID = 'chartwork-course-and-distance';

type ChartContext = Pick<TaskPart, 'focus' | 'highlights' | 'drawings'>;

function getLegContext({ start, destination }: Voyage): ChartContext {
  return { focus: [start, destination.position], highlights: [start, destination.position], drawings: [] };
}

function createCourseDrawing({ start, destination, trueCourseDeg }: Voyage): SolutionDrawing {
  return { kind: 'course', start, end: destination.position, label: `rwK ${formatAngle(trueCourseDeg)}` };
}

export function describeCompassError({ deviationDeg, year }: Voyage): string {
  return `Die Ablenkung ist ${formatCorrection(deviationDeg)}, die Missweisung für ${year} liefert die Kompassrose.`;
}

/** Adds reading the variation from the compass rose to a conversion exercise. */
export function addVariationLookup(exercise: Exercise, { year, variationDeg }: Voyage): Exercise & ChartContext {
  const { variation, position } = COMPASS_ROSE;
  const currentVariation = formatVariationMinutes(getVariationMinutes(variation, year));
  const lookupStep = `Die Kompassrose nennt ${formatChartedVariation(variation)}. Mit der jährlichen Änderung ergibt das für ${year} den Wert ${currentVariation}, gerundet ${formatCorrection(variationDeg)}.`;
  return {
    ...exercise,
    solutionSteps: [lookupStep, ...exercise.solutionSteps],
    focus: [position],
    highlights: [],
    drawings: [],
  };
}

export function createMeasureCoursePart(voyage: Voyage): TaskPart {
  return {
    title: 'Kurs absetzen',
    prompt: `Du willst von ${voyage.startName} direkt zur ${getBuoyName(voyage.destination)}. Welchen rechtweisenden Kurs (rwK) misst du?`,
    fields: [createNumberField('rwK in Grad', 'angle', voyage.trueCourseDeg, TOLERANCES.measuredCourseDeg)],
    solutionSteps: [
      `Verbinde Start und Ziel. Der Winkel von Nord im Uhrzeigersinn bis zur Fahrtrichtung ist der rwK: ${formatAngle(voyage.trueCourseDeg)}.`,
      'Liegst du um 180° daneben, hast du vom Ziel zum Start gemessen.',
    ],
    articleId: MEASURING_ARTICLE_ID,
    ...getLegContext(voyage),
    drawings: [createCourseDrawing(voyage)],
  };
}

export function createPlotCoursePart(voyage: Voyage): TaskPart {
  const course = formatAngle(voyage.trueCourseDeg);
  return {
    title: 'Kurs einzeichnen',
    prompt: `Dein rwK ist ${course}. Zeichne die Kurslinie von ${voyage.startName} aus ein.`,
    fields: [{ kind: 'line', label: 'Kurslinie', start: voyage.start, expectedCourseDeg: voyage.trueCourseDeg }],
    solutionSteps: [
      `Die Linie beginnt an deinem Standort und führt mit ${course} zur ${getBuoyName(voyage.destination)}. In die Karte gehören nur rechtweisende Werte.`,
    ],
    articleId: MEASURING_ARTICLE_ID,
    ...getLegContext(voyage),
    highlights: [voyage.start],
    drawings: [createCourseDrawing(voyage)],
  };
}

export function createCompassCoursePart(voyage: Voyage): TaskPart {
  return {
    title: 'Kompasskurs',
    prompt: `Dein rwK ist ${formatAngle(voyage.trueCourseDeg)}. ${describeCompassError(voyage)} Welchen Magnetkompasskurs (MgK) steuerst du?`,
    ...addVariationLookup(createCompassCourseExercise(convertFromTrue(voyage.trueCourseDeg, voyage)), voyage),
  };
}

export function createTrueCoursePart(voyage: Voyage): TaskPart {
  const conversion = convertFromTrue(voyage.trueCourseDeg, voyage);
  return {
    title: 'Rechtweisender Kurs',
    prompt: `Am Steuerkompass liegen ${formatAngle(conversion.compassDeg)} an (MgK). ${describeCompassError(voyage)} Welchen rwK fährst du?`,
    ...addVariationLookup(createTrueCourseExercise(conversion), voyage),
  };
}

export function createMeasureDistancePart(voyage: Voyage): TaskPart {
  return {
    title: 'Distanz',
    prompt: `Wie weit ist es von ${voyage.startName} bis zur ${getBuoyName(voyage.destination)}?`,
    fields: [createNumberField('Distanz in Seemeilen', 'distance', voyage.distanceNm, TOLERANCES.distanceNm)],
    solutionSteps: [
      `Die Strecke ist ${formatDistance(voyage.distanceNm)} lang. Auf Papier nimmst du sie in den Zirkel und hältst ihn auf gleicher Höhe an den seitlichen Kartenrand: Eine Breitenminute ist eine Seemeile.`,
    ],
    articleId: MEASURING_ARTICLE_ID,
    ...getLegContext(voyage),
  };
}

function describeLegLength({ destination, distanceNm }: Voyage): string {
  return `Bis zur ${getBuoyName(destination)} sind es ${formatDistance(distanceNm)}.`;
}

export function createDurationPart(voyage: Voyage): TaskPart {
  return {
    title: 'Fahrzeit',
    prompt: `${describeLegLength(voyage)} Wie lange brauchst du bei ${formatSpeed(voyage.speedKn)} über Grund?`,
    ...createDurationExercise(voyage.distanceNm, voyage.speedKn),
    ...getLegContext(voyage),
  };
}

export function createArrivalPart(voyage: Voyage): TaskPart {
  const { departureMinutes, distanceNm, speedKn } = voyage;
  return {
    title: 'Ankunftszeit',
    prompt: `${describeLegLength(voyage)} Ab ${formatTimeOfDay(departureMinutes)} läufst du ${formatSpeed(speedKn)} über Grund. Wann bist du dort?`,
    ...createArrivalExercise(distanceNm, speedKn, departureMinutes),
    ...getLegContext(voyage),
  };
}

export function createSpeedPart(voyage: Voyage): TaskPart {
  const { departureMinutes, distanceNm, speedKn } = voyage;
  // Rounding the duration up to 5 minutes gives a speed that is rarely a whole number.
  const durationMinutes = Math.ceil(getDurationMinutes(distanceNm, speedKn) / 5) * 5;
  return {
    title: 'Fahrt über Grund',
    prompt: `${describeLegLength(voyage)} Du fährst um ${formatTimeOfDay(departureMinutes)} los und bist um ${formatTimeOfDay(departureMinutes + durationMinutes)} dort. Wie schnell warst du?`,
    ...createSpeedExercise(distanceNm, durationMinutes, departureMinutes),
    ...getLegContext(voyage),
  };
}
