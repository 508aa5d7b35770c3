import * as v from 'valibot';

import { getAngleDifference, roundAngle } from '@/services/angles';

import type { Annotation } from '../chart/annotations';
import { formatAngle, formatDistance, formatPosition } from '../navigation/formatting';
import { getDistance, getTrueCourse } from '../navigation/rhumbLine';
import { type ChoiceField, type Field, type LineField, type MarkerField, type NumberField, TOLERANCES } from './fields';
import { QUANTITY_RULES } from './quantities';

/** `answerText` is the learner's answer as displayed; it is absent if the part was skipped. */
export const fieldResultSchema = v.object({ answerText: v.optional(v.string()), isCorrect: v.boolean() });
export type FieldResult = v.InferOutput<typeof fieldResultSchema>;

/** `hints` has one entry per field; it is undefined for a field with valid input. */
export type Grading = { results: FieldResult[] } | { hints: (string | undefined)[] };

type FieldGrading = FieldResult | { hint: string };

// Absorbs floating-point error at the tolerance boundary: 6.2 - 6.1 is greater than 0.1.
const EPSILON = 1e-6;
const MIN_COURSE_LINE_NM = 1;

function gradeNumber(field: NumberField, input: string): FieldGrading {
  const rules = QUANTITY_RULES[field.quantity];
  const parsed = rules.parse(input);
  if ('hint' in parsed) return parsed;
  const isCorrect = rules.getError(parsed.value, field.expected) <= field.tolerance + EPSILON;
  return { answerText: input.trim(), isCorrect };
}

function gradeChoice(field: ChoiceField, input: string): FieldGrading {
  if (!field.options.includes(input)) return { hint: 'Wähle eine Antwort aus.' };
  return { answerText: input, isCorrect: input === field.expected };
}

function gradeMarker(field: MarkerField, annotation: Annotation | undefined): FieldGrading {
  if (annotation?.kind !== 'marker')
    return { hint: 'Setze mit „Ort“ eine Marke oder tippe deine Marke in der Karte an.' };
  return {
    answerText: formatPosition(annotation.position),
    isCorrect: getDistance(annotation.position, field.expected) <= TOLERANCES.plottedPositionNm + EPSILON,
  };
}

function gradeLine(field: LineField, annotation: Annotation | undefined): FieldGrading {
  if (annotation?.kind !== 'line')
    return { hint: 'Zeichne mit „Linie“ den Kurs oder tippe deine Linie in der Karte an.' };
  if (getDistance(annotation.start, annotation.end) < MIN_COURSE_LINE_NM) {
    return { hint: `Zieh die Linie mindestens ${formatDistance(MIN_COURSE_LINE_NM)} lang.` };
  }
  // As on paper, the direction in which the line was drawn is irrelevant.
  const isReversed = getDistance(annotation.end, field.start) < getDistance(annotation.start, field.start);
  const [start, end] = isReversed ? [annotation.end, annotation.start] : [annotation.start, annotation.end];
  const courseDeg = roundAngle(getTrueCourse(start, end));
  const startErrorNm = getDistance(start, field.start);
  if (startErrorNm > TOLERANCES.plottedPositionNm) {
    return {
      answerText: `${formatAngle(courseDeg)}, beginnt ${formatDistance(startErrorNm)} daneben`,
      isCorrect: false,
    };
  }
  return {
    answerText: formatAngle(courseDeg),
    isCorrect: getAngleDifference(courseDeg, field.expectedCourseDeg) <= TOLERANCES.measuredCourseDeg,
  };
}

function gradeField(field: Field, input: string, annotation: Annotation | undefined): FieldGrading {
  switch (field.kind) {
    case 'number':
      return gradeNumber(field, input);
    case 'choice':
      return gradeChoice(field, input);
    case 'marker':
      return gradeMarker(field, annotation);
    case 'line':
      return gradeLine(field, annotation);
  }
}

/** Grades all fields, or none if any input is invalid. `inputs` is indexed like `fields`. */
export function gradeFields(fields: Field[], inputs: readonly string[], selectedAnnotation?: Annotation): Grading {
  const gradings = fields.map((field, index) => gradeField(field, inputs[index] ?? '', selectedAnnotation));
  const results = gradings.filter((grading) => 'isCorrect' in grading);
  if (results.length === fields.length) return { results };
  return { hints: gradings.map((grading) => ('hint' in grading ? grading.hint : undefined)) };
}

export function createSkippedResults(fields: Field[]): FieldResult[] {
  return fields.map(() => ({ isCorrect: false }));
}

export function areAllCorrect(results: readonly FieldResult[]): boolean {
  return results.every((result) => result.isCorrect);
}

export function formatExpected(field: Field): string {
  switch (field.kind) {
    case 'number':
      return QUANTITY_RULES[field.quantity].format(field.expected);
    case 'choice':
      return field.expected;
    case 'marker':
      return formatPosition(field.expected);
    case 'line':
      return formatAngle(field.expectedCourseDeg);
  }
}
