import { round } from 'es-toolkit/math/round';

import { createNumberField, TOLERANCES } from '../answers/fields';
import type { CompassConversion } from '../navigation/compass';
import {
  formatAngle,
  formatCorrection,
  formatDistance,
  formatDuration,
  formatSpeed,
  formatTimeOfDay,
} from '../navigation/formatting';
import { getDistanceRun, getDurationMinutes, getSpeed } from '../navigation/speedTimeDistance';
import type { Exercise, SchemeRow } from './types';

const SPEED_ARTICLE_ID = 'chartwork-speed-time-distance';
const CONVERSION_ARTICLE_ID = 'chartwork-course-conversion';
const TOWARDS_TRUE_STEP =
  'Vom Kompass zur Karte rechnest du von oben nach unten, mit den Vorzeichen, wie sie dastehen.';

/** `suffix` is K for Kurs and P for Peilung. */
function createScheme(conversions: CompassConversion[], suffix: 'K' | 'P', unknown: 'compass' | 'true'): SchemeRow[] {
  const createRow = (
    label: string,
    isResult: boolean,
    format: (conversion: CompassConversion) => string,
  ): SchemeRow => ({
    label,
    isResult,
    values: conversions.map(format),
  });
  return [
    createRow(`Mg${suffix}`, unknown === 'compass', ({ compassDeg }) => formatAngle(compassDeg)),
    createRow('Abl', false, ({ deviationDeg }) => formatCorrection(deviationDeg)),
    createRow(`mw${suffix}`, false, ({ magneticDeg }) => formatAngle(magneticDeg)),
    createRow('Mw', false, ({ variationDeg }) => formatCorrection(variationDeg)),
    createRow(`rw${suffix}`, unknown === 'true', ({ trueDeg }) => formatAngle(trueDeg)),
  ];
}

export function createCompassCourseExercise(conversion: CompassConversion): Exercise {
  return {
    fields: [createNumberField('MgK in Grad', 'angle', conversion.compassDeg, TOLERANCES.conversionDeg)],
    scheme: createScheme([conversion], 'K', 'compass'),
    solutionSteps: ['Von der Karte zum Kompass rechnest du von unten nach oben und kehrst beide Vorzeichen um.'],
    articleId: CONVERSION_ARTICLE_ID,
  };
}

export function createTrueCourseExercise(conversion: CompassConversion): Exercise {
  return {
    fields: [createNumberField('rwK in Grad', 'angle', conversion.trueDeg, TOLERANCES.conversionDeg)],
    scheme: createScheme([conversion], 'K', 'true'),
    solutionSteps: [TOWARDS_TRUE_STEP],
    articleId: CONVERSION_ARTICLE_ID,
  };
}

export function createTrueBearingsExercise(bearings: { label: string; conversion: CompassConversion }[]): Exercise {
  return {
    fields: bearings.map(({ label, conversion }) =>
      createNumberField(label, 'angle', conversion.trueDeg, TOLERANCES.conversionDeg),
    ),
    scheme: createScheme(
      bearings.map(({ conversion }) => conversion),
      'P',
      'true',
    ),
    solutionSteps: [TOWARDS_TRUE_STEP],
    articleId: 'chartwork-bearings',
  };
}

function explainDuration(distanceNm: number, speedKn: number): string {
  const duration = formatDuration(getDurationMinutes(distanceNm, speedKn));
  return `Zeit = Distanz × 60 ÷ Fahrt\n${formatDistance(distanceNm)} × 60 ÷ ${formatSpeed(speedKn)} = ${duration}`;
}

export function explainDistanceRun(speedKn: number, durationMinutes: number): string {
  const distance = formatDistance(getDistanceRun(speedKn, durationMinutes));
  return `Distanz = Fahrt × Zeit ÷ 60\n${formatSpeed(speedKn)} × ${formatDuration(durationMinutes)} ÷ 60 = ${distance}`;
}

export function explainElapsedTime(startMinutes: number, durationMinutes: number): string {
  const end = formatTimeOfDay(startMinutes + durationMinutes);
  return `Von ${formatTimeOfDay(startMinutes)} bis ${end} vergehen ${formatDuration(durationMinutes)}.`;
}

export function createDurationExercise(distanceNm: number, speedKn: number): Exercise {
  const durationMinutes = Math.round(getDurationMinutes(distanceNm, speedKn));
  return {
    fields: [createNumberField('Fahrzeit in Minuten', 'duration', durationMinutes, TOLERANCES.timeMinutes)],
    solutionSteps: [explainDuration(distanceNm, speedKn)],
    articleId: SPEED_ARTICLE_ID,
  };
}

export function createArrivalExercise(distanceNm: number, speedKn: number, departureMinutes: number): Exercise {
  const durationMinutes = Math.round(getDurationMinutes(distanceNm, speedKn));
  const arrivalMinutes = departureMinutes + durationMinutes;
  return {
    fields: [createNumberField('Ankunft (Uhrzeit)', 'clockTime', arrivalMinutes, TOLERANCES.timeMinutes)],
    solutionSteps: [
      explainDuration(distanceNm, speedKn),
      `${formatTimeOfDay(departureMinutes)} + ${formatDuration(durationMinutes)} = ${formatTimeOfDay(arrivalMinutes)}`,
    ],
    articleId: SPEED_ARTICLE_ID,
  };
}

export function createSpeedExercise(distanceNm: number, durationMinutes: number, departureMinutes: number): Exercise {
  const speedKn = round(getSpeed(distanceNm, durationMinutes), 1);
  return {
    fields: [createNumberField('Fahrt in Knoten', 'speed', speedKn, TOLERANCES.speedKn)],
    solutionSteps: [
      explainElapsedTime(departureMinutes, durationMinutes),
      `Fahrt = Distanz × 60 ÷ Zeit\n${formatDistance(distanceNm)} × 60 ÷ ${formatDuration(durationMinutes)} = ${formatSpeed(speedKn)}`,
    ],
    articleId: SPEED_ARTICLE_ID,
  };
}

export function createDistanceRunExercise(speedKn: number, durationMinutes: number): Exercise {
  const distanceNm = round(getDistanceRun(speedKn, durationMinutes), 1);
  return {
    fields: [createNumberField('Distanz in Seemeilen', 'distance', distanceNm, TOLERANCES.distanceNm)],
    solutionSteps: [explainDistanceRun(speedKn, durationMinutes)],
    articleId: SPEED_ARTICLE_ID,
  };
}
