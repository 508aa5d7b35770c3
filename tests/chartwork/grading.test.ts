import { createNumberField, describeTolerance } from '@/chartwork/answers/fields';
import { gradeFields } from '@/chartwork/answers/grading';
import { getDestination } from '@/chartwork/navigation/rhumbLine';
import { isAttemptPassed } from '@/chartwork/tasks/attempt';

const ORIGIN = { latitude: 54.5, longitude: 6.4 };

function isGradedCorrect(field, input, annotation) {
  return gradeFields([field], [input], annotation).results[0].isCorrect;
}

it.each([
  ['angle', 359, 2, '001', true],
  ['angle', 359, 1, '001', false],
  ['angle', 0, 0, '360', true],
  ['angle', 74, 0, '75', false],
  ['distance', 6.1, 0.1, '6,2', true],
  ['distance', 6.1, 0.1, '6,3', false],
  ['clockTime', 899, 1, '15:00', true],
  ['latitude', 53 + 47.2 / 60, 0.1, '53 47,3', true],
  ['latitude', 53 + 47.2 / 60, 0.1, '53 47,4', false],
  ['longitude', 7.5, 0.1, '7 30 W', false],
])('grades the %s %d ± %d against "%s" as %s', (quantity, expected, tolerance, input, isCorrect) => {
  expect(isGradedCorrect(createNumberField('Wert', quantity, expected, tolerance), input)).toBe(isCorrect);
});

it('grades no field while one input is invalid', () => {
  const fields = [createNumberField('Richtung', 'angle', 90, 5), createNumberField('Distanz', 'distance', 1, 0.1)];
  expect(gradeFields(fields, ['270', 'eins'])).toEqual({
    hints: [undefined, 'Gib die Distanz in Seemeilen ein, zum Beispiel 6,1.'],
  });
});

it('asks for a choice when none is selected', () => {
  const field = { kind: 'choice', label: 'Farbe', options: ['Rot', 'Grün'], expected: 'Rot' };
  expect(gradeFields([field], [])).toEqual({ hints: ['Wähle eine Antwort aus.'] });
});

describe('marker', () => {
  const field = { kind: 'marker', label: 'Standort', expected: ORIGIN };

  it.each([
    [0.19, true],
    [0.21, false],
  ])('grades a marker %d NM away as %s', (distanceNm, isCorrect) => {
    expect(isGradedCorrect(field, '', { kind: 'marker', position: getDestination(ORIGIN, 45, distanceNm) })).toBe(
      isCorrect,
    );
  });

  it('asks for a marker when a line is selected', () => {
    expect(gradeFields([field], [], { kind: 'line', start: ORIGIN, end: ORIGIN }).hints[0]).toContain('Marke');
  });
});

describe('line', () => {
  const field = { kind: 'line', label: 'Kurslinie', start: ORIGIN, expectedCourseDeg: 359 };
  const createLine = (start, courseDeg, lengthNm = 4) => ({
    kind: 'line',
    start,
    end: getDestination(start, courseDeg, lengthNm),
  });

  it.each([
    [0, true],
    [1, false],
    [179, false],
  ])('grades the course %i as %s', (courseDeg, isCorrect) => {
    expect(isGradedCorrect(field, '', createLine(ORIGIN, courseDeg))).toBe(isCorrect);
  });

  it('accepts a line that was drawn towards the start', () => {
    expect(isGradedCorrect(field, '', createLine(getDestination(ORIGIN, 359, 4), 179))).toBe(true);
  });

  it('rejects a parallel line', () => {
    expect(isGradedCorrect(field, '', createLine(getDestination(ORIGIN, 90, 0.5), 359))).toBe(false);
  });

  it('asks for a longer line when its direction is unreliable', () => {
    expect(gradeFields([field], [], createLine(ORIGIN, 359, 0.3)).hints[0]).toContain('mindestens 1,0');
  });
});

it('states each distinct tolerance once', () => {
  const fields = [createNumberField('Breite', 'latitude', 54, 0.1), createNumberField('Länge', 'longitude', 6, 0.1)];
  expect(describeTolerance(fields)).toBe("Toleranz ±0,1'");
});

it.each([
  [7, true],
  [6, false],
])('with %i of 9 parts fully correct, passing is %s', (correctCount, isPassed) => {
  const results = Array.from({ length: 9 }, (_, index) => [{ isCorrect: true }, { isCorrect: index < correctCount }]);
  expect(isAttemptPassed({ results })).toBe(isPassed);
});
