import { convertFromCompass, type CompassConversion } from '../navigation/compass';
import {
  formatAngle,
  formatCorrection,
  formatDistance,
  formatDuration,
  formatSpeed,
  formatTimeOfDay,
} from '../navigation/formatting';
import { getDurationMinutes } from '../navigation/speedTimeDistance';
import {
  createArrivalExercise,
  createCompassCourseExercise,
  createDistanceRunExercise,
  createDurationExercise,
  createSpeedExercise,
  createTrueBearingsExercise,
  createTrueCourseExercise,
} from './calculations';
import { createRandom, type Random } from './random';
import type { Question } from './types';
import { pickCompassError, pickDepartureMinutes } from './voyage';

export const DRILL_KINDS = ['course', 'speed'] as const;
export type DrillKind = (typeof DRILL_KINDS)[number];

export const DRILL_TITLES: Record<DrillKind, string> = { course: 'Kurse umrechnen', speed: 'Fahrt, Zeit, Distanz' };

type QuestionTemplate = (random: Random) => Question;

function pickConversion(random: Random): CompassConversion {
  // One direction in three is near north, where the sum wraps around 360°.
  const compassDeg = random.getInteger(0, 2) === 0 ? random.getInteger(355, 365) % 360 : random.getInteger(0, 359);
  const variationDeg = random.getInteger(1, 5) * random.pickItem([-1, 1]);
  return convertFromCompass(compassDeg, pickCompassError(variationDeg, random));
}

function describeCorrections({ deviationDeg, variationDeg }: CompassConversion): string {
  const variation = `${Math.abs(variationDeg)}°\u00A0${variationDeg > 0 ? 'Ost' : 'West'}`;
  return `Die Ablenkung ist ${formatCorrection(deviationDeg)}, die Missweisung ${variation}.`;
}

function pickLeg(random: Random): { distanceNm: number; speedKn: number; departureMinutes: number } {
  return {
    distanceNm: random.getInteger(25, 140) / 10,
    speedKn: random.getInteger(8, 24) / 2,
    departureMinutes: pickDepartureMinutes(random),
  };
}

const askCompassCourse: QuestionTemplate = (random) => {
  const conversion = pickConversion(random);
  return {
    title: 'Von der Karte zum Kompass',
    prompt: `In der Karte misst du rwK ${formatAngle(conversion.trueDeg)}. ${describeCorrections(conversion)} Welchen MgK steuerst du?`,
    ...createCompassCourseExercise(conversion),
  };
};

const askTrueCourse: QuestionTemplate = (random) => {
  const conversion = pickConversion(random);
  return {
    title: 'Vom Kompass zur Karte',
    prompt: `Du steuerst MgK ${formatAngle(conversion.compassDeg)}. ${describeCorrections(conversion)} Welchen rwK zeichnest du ein?`,
    ...createTrueCourseExercise(conversion),
  };
};

const askTrueBearing: QuestionTemplate = (random) => {
  const conversion = pickConversion(random);
  return {
    title: 'Peilung umrechnen',
    prompt: `Du peilst einen Turm in MgP ${formatAngle(conversion.compassDeg)}. ${describeCorrections(conversion)} Welche rwP zeichnest du ein?`,
    ...createTrueBearingsExercise([{ label: 'rwP in Grad', conversion }]),
  };
};

const askDuration: QuestionTemplate = (random) => {
  const { distanceNm, speedKn } = pickLeg(random);
  return {
    title: 'Fahrzeit',
    prompt: `Vor dir liegen ${formatDistance(distanceNm)}. Wie lange brauchst du bei ${formatSpeed(speedKn)}?`,
    ...createDurationExercise(distanceNm, speedKn),
  };
};

const askArrival: QuestionTemplate = (random) => {
  const { distanceNm, speedKn, departureMinutes } = pickLeg(random);
  return {
    title: 'Ankunftszeit',
    prompt: `Um ${formatTimeOfDay(departureMinutes)} sind es noch ${formatDistance(distanceNm)} bis zum Hafen. Wann kommst du bei ${formatSpeed(speedKn)} an?`,
    ...createArrivalExercise(distanceNm, speedKn, departureMinutes),
  };
};

const askSpeed: QuestionTemplate = (random) => {
  const { distanceNm, speedKn, departureMinutes } = pickLeg(random);
  const durationMinutes = Math.round(getDurationMinutes(distanceNm, speedKn));
  return {
    title: 'Fahrt über Grund',
    prompt: `Von ${formatTimeOfDay(departureMinutes)} bis ${formatTimeOfDay(departureMinutes + durationMinutes)} legst du ${formatDistance(distanceNm)} zurück. Wie schnell bist du?`,
    ...createSpeedExercise(distanceNm, durationMinutes, departureMinutes),
  };
};

const askDistanceRun: QuestionTemplate = (random) => {
  const { speedKn } = pickLeg(random);
  const durationMinutes = random.getInteger(3, 18) * 5;
  return {
    title: 'Distanz',
    prompt: `Du läufst ${formatDuration(durationMinutes)} lang mit ${formatSpeed(speedKn)}. Wie weit kommst du?`,
    ...createDistanceRunExercise(speedKn, durationMinutes),
  };
};

const TEMPLATES: Record<DrillKind, QuestionTemplate[]> = {
  course: [askCompassCourse, askCompassCourse, askCompassCourse, askTrueCourse, askTrueCourse, askTrueBearing],
  speed: [askDuration, askArrival, askArrival, askSpeed, askDistanceRun, askDistanceRun],
};

export function createDrill(kind: DrillKind, seed: number): Question[] {
  const random = createRandom(seed);
  return random.shuffleItems(TEMPLATES[kind]).map((template) => template(random));
}
