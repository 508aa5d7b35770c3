import { existsSync } from 'node:fs';

import { range, uniq } from 'es-toolkit';

import { areAllCorrect, formatExpected, gradeFields } from '@/chartwork/answers/grading';
import { isNavigablePosition, isNavigableRoute } from '@/chartwork/chart/navigability';
import { getDistance, getTrueCourse } from '@/chartwork/navigation/rhumbLine';
import { getRevealedDrawings } from '@/chartwork/tasks/attempt';
import { createDrill } from '@/chartwork/tasks/createDrill';
import { createTask, getNextTaskSeed } from '@/chartwork/tasks/createTask';
import { MAX_SEED } from '@/chartwork/tasks/random';
import { getAngleDifference } from '@/services/angles';

const tasks = [...range(400), MAX_SEED].map(createTask);
const parts = tasks.flatMap((task) => task.parts);
const drawings = parts.flatMap((part) => part.drawings);
const drillQuestions = range(100).flatMap((seed) => [...createDrill('course', seed), ...createDrill('speed', seed)]);
const questions = [...parts, ...drillQuestions];

function getAnswers(seed) {
  return createTask(seed).parts.map(({ fields }) => fields.map(formatExpected).join(' | ').replaceAll('\u00A0', ' '));
}

/** The annotation that the worked solution draws for a plotting part. */
function getDrawnAnswer({ drawings: partDrawings = [] }) {
  const drawing = partDrawings.at(-1);
  return drawing && { ...drawing, kind: 'position' in drawing ? 'marker' : 'line' };
}

it('has 9 parts in every task', () => {
  expect(uniq(tasks.map((task) => task.parts.length))).toEqual([9]);
});

// A stored attempt holds only the seed. If this fails, running attempts no longer match their task.
it.each([
  [
    0,
    [
      "54° 34,9' N | 006° 18,9' E",
      '215°',
      '211°',
      '5,6 sm',
      '12:44 Uhr',
      "54° 31,6' N | 006° 14,9' E",
      'Ausgewiesener Ankerplatz',
      'Gelb mit schwarzem Band | Weißes schnelles Funkelfeuer in 9er-Gruppen, Wiederkehr 10 s | Zwei Kegel, Spitzen zueinander',
      'Weißes unterbrochenes Feuer in 2er-Gruppen, Wiederkehr 10 s | Feuerhöhe 24 m, Nenntragweite 15 sm',
    ],
  ],
  [
    1,
    [
      '086°',
      '075°',
      '6,5 sm',
      '65 min',
      "54° 27,6' N | 006° 18,3' E",
      '303° | 199°',
      "54° 28,6' N 006° 17,9' E",
      '347° | 1,1 sm',
      'Rot-weiß senkrecht gestreift | Weißes Gleichtaktfeuer, Wiederkehr 8 s | Roter Ball',
    ],
  ],
  [
    2,
    [
      '233° | 110°',
      "54° 26,3' N 006° 19,8' E",
      "54° 26,3' N | 006° 19,8' E",
      '058°',
      '6,2 sm',
      'Wrack, Kartentiefe 12,4 m',
      'Gefahrenstelle: westlich der Tonne passieren',
      '6,8 kn',
      'Weiß-rot-grünes Gleichtaktfeuer, Wiederkehr 6 s | Feuerhöhe 21 m, Nenntragweite 14 bis 10 sm',
    ],
  ],
  [
    3,
    [
      "54° 30,6' N 006° 25,5' E",
      'Ort mit Angaben zum Gezeitenstrom',
      '203°',
      '203°',
      'Steuerbordseite des Fahrwassers, von See kommend',
      '12:01 Uhr',
      "54° 28,8' N | 006° 24,2' E",
      "54° 28,8' N 006° 26,1' E",
      '090° | 1,1 sm',
    ],
  ],
])('reproduces the task of seed %i', (seed, expected) => {
  expect(getAnswers(seed)).toEqual(expected);
});

it('covers all 19 kinds of part in four consecutive tasks', () => {
  const seeds = [];
  for (const randomSeed of [907, 13, 5550, 42]) seeds.push(getNextTaskSeed(randomSeed, seeds.at(-1)));
  expect(uniq(seeds.flatMap((seed) => createTask(seed).parts.map(({ title }) => title)))).toHaveLength(19);
});

it('grades the displayed solution of every question as correct', () => {
  const rejectedQuestions = questions.filter((question) => {
    const { results } = gradeFields(question.fields, question.fields.map(formatExpected), getDrawnAnswer(question));
    return !results || !areAllCorrect(results);
  });
  expect(rejectedQuestions).toEqual([]);
});

it('keeps every course line in navigable water', () => {
  expect(drawings.filter(({ kind, start, end }) => kind === 'course' && !isNavigableRoute(start, end))).toEqual([]);
});

it('keeps every dead-reckoning position and fix in navigable water', () => {
  const plottedPositions = parts
    .filter(({ title }) => title !== 'Position ablesen')
    .flatMap((part) => part.drawings)
    .flatMap(({ position }) => position ?? []);
  expect(plottedPositions.filter((position) => !isNavigablePosition(position))).toEqual([]);
});

it('draws each line in the direction that its label states', () => {
  const labelledLines = drawings.filter(({ start, label }) => start && label);
  const errors = labelledLines.map(({ start, end, label }) =>
    getAngleDifference(getTrueCourse(start, end), Number(label.slice(4, 7))),
  );
  expect(Math.max(...errors)).toBeLessThanOrEqual(0.5);
});

it('places the dead-reckoning position where the figures in the prompt lead', () => {
  const errors = parts
    .filter(({ title }) => title === 'Koppelort')
    .map(({ prompt, highlights: [start], drawings: [{ position }] }) => {
      const [startHour, startMinute, speedKn, , endHour, endMinute] =
        /(\d\d):(\d\d).* mit (\d+).*rwK (\d+).*(\d\d):(\d\d)/.exec(prompt).slice(1).map(Number);
      const elapsedHours = endHour - startHour + (endMinute - startMinute) / 60;
      return Math.abs(getDistance(start, position) - speedKn * elapsedHours);
    });
  expect(Math.max(...errors)).toBeLessThan(0.001);
});

it('restates the correct course and distance, so that a mistake does not carry over', () => {
  const [measureCourse, compassCourse, measureDistance, duration] = createTask(1).parts;
  expect(compassCourse.prompt).toContain(formatExpected(measureCourse.fields[0]));
  expect(duration.prompt).toContain(formatExpected(measureDistance.fields[0]));
});

it('offers four distinct options in every choice', () => {
  const choices = parts.flatMap(({ fields }) => fields).filter(({ kind }) => kind === 'choice');
  expect(uniq(choices.map(({ options }) => uniq(options).length))).toEqual([4]);
});

it('reveals the drawing of a part only after grading', () => {
  expect([false, true].map((isGraded) => getRevealedDrawings(createTask(1), 0, isGraded).length)).toEqual([0, 1]);
});

it('links every question to an existing article', () => {
  const articleIds = uniq(questions.map(({ articleId }) => articleId));
  expect(articleIds.filter((articleId) => !existsSync(`content/wiki/${articleId}.md`))).toEqual([]);
});
