import { getAngleDifference } from '@/services/angles';

import {
  formatAngle,
  formatDistance,
  formatDuration,
  formatLatitude,
  formatLongitude,
  formatSpeed,
  formatTenths,
  formatTimeOfDay,
} from '../navigation/formatting';
import { MINUTES_PER_DEGREE } from '../navigation/rhumbLine';
import {
  parseAngle,
  parseClockTime,
  parseDistance,
  parseDuration,
  parseLatitude,
  parseLongitude,
  type ParseResult,
  parseSpeed,
} from './parsers';

export type Quantity = 'angle' | 'distance' | 'speed' | 'duration' | 'clockTime' | 'latitude' | 'longitude';

type QuantityRules = {
  parse: (input: string) => ParseResult;
  format: (value: number) => string;
  /** Absolute difference in the unit of the tolerance. */
  getError: (actual: number, expected: number) => number;
  formatTolerance: (tolerance: number) => string;
};

function getLinearError(actual: number, expected: number): number {
  return Math.abs(actual - expected);
}

const COORDINATE_RULES: Pick<QuantityRules, 'getError' | 'formatTolerance'> = {
  getError: (actual, expected) => getLinearError(actual, expected) * MINUTES_PER_DEGREE,
  formatTolerance: (minutes) => `${formatTenths(minutes)}'`,
};

export const QUANTITY_RULES: Record<Quantity, QuantityRules> = {
  angle: {
    parse: parseAngle,
    format: formatAngle,
    getError: getAngleDifference,
    formatTolerance: (degrees) => `${degrees}°`,
  },
  distance: { parse: parseDistance, format: formatDistance, getError: getLinearError, formatTolerance: formatDistance },
  speed: { parse: parseSpeed, format: formatSpeed, getError: getLinearError, formatTolerance: formatSpeed },
  duration: { parse: parseDuration, format: formatDuration, getError: getLinearError, formatTolerance: formatDuration },
  clockTime: {
    parse: parseClockTime,
    format: formatTimeOfDay,
    getError: getLinearError,
    formatTolerance: formatDuration,
  },
  latitude: { parse: parseLatitude, format: formatLatitude, ...COORDINATE_RULES },
  longitude: { parse: parseLongitude, format: formatLongitude, ...COORDINATE_RULES },
};
