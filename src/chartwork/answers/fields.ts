import { uniq } from 'es-toolkit/array/uniq';

import { formatDistance } from '../navigation/formatting';
import type { Position } from '../navigation/rhumbLine';
import { type Quantity, QUANTITY_RULES } from './quantities';

export type NumberField = {
  kind: 'number';
  label: string;
  quantity: Quantity;
  expected: number;
  /** In the unit of `quantity`; minutes of arc for latitude and longitude. */
  tolerance: number;
};

export type ChoiceField = {
  kind: 'choice';
  label: string;
  options: string[];
  expected: string;
};

/** Answered by the selected marker on the chart. */
export type MarkerField = {
  kind: 'marker';
  label: string;
  expected: Position;
};

/** Answered by the selected line on the chart. */
export type LineField = {
  kind: 'line';
  label: string;
  start: Position;
  expectedCourseDeg: number;
};

export type Field = NumberField | ChoiceField | MarkerField | LineField;

export const TOLERANCES = {
  conversionDeg: 0,
  measuredCourseDeg: 1,
  /** The offset is about one nautical mile long, so its direction is less precise than a course. */
  offsetDirectionDeg: 5,
  distanceNm: 0.1,
  speedKn: 0.1,
  timeMinutes: 1,
  readPositionMinutes: 0.1,
  /** Covers constructing the position and then reading it. */
  deadReckoningMinutes: 0.3,
  plottedPositionNm: 0.2,
} as const;

export function createNumberField(label: string, quantity: Quantity, expected: number, tolerance: number): NumberField {
  return { kind: 'number', label, quantity, expected, tolerance };
}

function getToleranceLabels(field: Field): string[] {
  switch (field.kind) {
    case 'number':
      return [QUANTITY_RULES[field.quantity].formatTolerance(field.tolerance)];
    case 'marker':
      return [formatDistance(TOLERANCES.plottedPositionNm)];
    case 'line':
      return [`${TOLERANCES.measuredCourseDeg}°`, formatDistance(TOLERANCES.plottedPositionNm)];
    case 'choice':
      return [];
  }
}

/** The tolerance as stated to the learner, or undefined if all fields are choices. */
export function describeTolerance(fields: Field[]): string | undefined {
  if (fields.every((field) => field.kind === 'number' && field.tolerance === 0)) return 'Gradgenau';
  const labels = uniq(fields.flatMap(getToleranceLabels)).map((label) => `±${label}`);
  return labels.length > 0 ? `Toleranz ${labels.join(' und ')}` : undefined;
}
