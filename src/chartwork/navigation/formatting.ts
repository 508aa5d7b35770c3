import { round } from 'es-toolkit/math/round';

import { roundAngle } from '@/services/angles';

import type { ChartedVariation } from './compass';
import { MINUTES_PER_DEGREE, type Position } from './rhumbLine';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from './speedTimeDistance';

// Values and units are joined by no-break spaces, so that a line never wraps inside a quantity.
const NBSP = '\u00A0';

export function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

export function formatTenths(value: number): string {
  return round(value, 1).toFixed(1).replace('.', ',');
}

function formatShortTenths(value: number): string {
  return formatTenths(value).replace(',0', '');
}

export function formatAngle(degrees: number): string {
  return `${padNumber(roundAngle(degrees), 3)}°`;
}

export function formatCorrection(degrees: number): string {
  if (degrees === 0) return '0°';
  return `${degrees > 0 ? '+' : '−'}${Math.abs(degrees)}°`;
}

export function formatDistance(distanceNm: number): string {
  return `${formatTenths(distanceNm)}${NBSP}sm`;
}

export function formatDepth(depthM: number): string {
  return `${formatShortTenths(depthM)}${NBSP}m`;
}

export function formatSpeed(speedKn: number): string {
  return `${formatShortTenths(speedKn)}${NBSP}kn`;
}

export function formatDuration(minutes: number): string {
  return `${formatShortTenths(minutes)}${NBSP}min`;
}

export function formatClockTime(minutesOfDay: number): string {
  const minutes = Math.round(minutesOfDay) % MINUTES_PER_DAY;
  return `${padNumber(Math.floor(minutes / MINUTES_PER_HOUR), 2)}:${padNumber(minutes % MINUTES_PER_HOUR, 2)}`;
}

export function formatTimeOfDay(minutesOfDay: number): string {
  return `${formatClockTime(minutesOfDay)}${NBSP}Uhr`;
}

function formatCoordinate(degrees: number, degreeDigitCount: number, hemisphere: string): string {
  // Rounding first carries 59.96 minutes into the next degree.
  const totalMinutes = round(Math.abs(degrees) * MINUTES_PER_DEGREE, 1);
  const wholeDegrees = padNumber(Math.floor(totalMinutes / MINUTES_PER_DEGREE), degreeDigitCount);
  const minutes = formatTenths(totalMinutes % MINUTES_PER_DEGREE).padStart(4, '0');
  return [`${wholeDegrees}°`, `${minutes}'`, hemisphere].join(NBSP);
}

export function formatLatitude(latitude: number): string {
  return formatCoordinate(latitude, 2, latitude < 0 ? 'S' : 'N');
}

export function formatLongitude(longitude: number): string {
  return formatCoordinate(longitude, 3, longitude < 0 ? 'W' : 'E');
}

export function formatPosition({ latitude, longitude }: Position): string {
  return `${formatLatitude(latitude)} ${formatLongitude(longitude)}`;
}

/** Formats whole minutes of arc as in a compass rose, for example `2°50'E` or `8'W`. */
export function formatVariationMinutes(minutes: number): string {
  const degrees = Math.floor(Math.abs(minutes) / MINUTES_PER_DEGREE);
  const remainder = Math.abs(minutes) % MINUTES_PER_DEGREE;
  const magnitude = degrees > 0 ? `${degrees}°${padNumber(remainder, 2)}'` : `${remainder}'`;
  return `${magnitude}${minutes < 0 ? 'W' : 'E'}`;
}

export function formatChartedVariation({ minutes, year, annualChangeMinutes }: ChartedVariation): string {
  return `${formatVariationMinutes(minutes)} ${year} (${formatVariationMinutes(annualChangeMinutes)})`;
}
