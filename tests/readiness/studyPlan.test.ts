import * as fc from 'fast-check';

import { formatDayKey } from '@/progress/dailyLog';
import { getRecentAnswerCounts } from '@/readiness/activity';
import { getMonthWeeks } from '@/readiness/calendar';
import { estimateReadiness } from '@/readiness/readiness';
import { createStudyPlan } from '@/readiness/studyPlan';
import { describeReadiness, formatReadiness, getPlanAdvice } from '@/readiness/wording';

import { createCard, createCardFromHistory, createCards, createInput, getDate, NOW } from './support';

function createPlan(daysToExam, overrides = {}) {
  return createStudyPlan(createInput({ examDate: formatDayKey(getDate(daysToExam)), answeredToday: 0, ...overrides }));
}

describe('the study plan', () => {
  it('recognises a past date', () => {
    expect(createPlan(-1)).toEqual({ kind: 'past' });
  });

  it('recognises the exam day until midnight', () => {
    expect(createPlan(0, { now: new Date('2027-03-10T23:59:00+01:00') })).toEqual({ kind: 'today' });
  });

  it('suggests 60 questions a day to a beginner with 30 days across the clock change', () => {
    expect(createPlan(30)).toEqual({ kind: 'upcoming', dayCount: 30, suggestedGoal: 60, outlook: 'ready' });
  });

  it('raises the goal after nine missed days', () => {
    expect(createPlan(30, { now: getDate(9) }).suggestedGoal).toBe(80);
  });

  it('suggests less without basic questions', () => {
    expect(createPlan(30, { variant: 'noBasic' }).suggestedGoal).toBe(45);
  });

  it('reports that a beginner cannot be ready in three days', () => {
    expect(createPlan(3)).toMatchObject({ suggestedGoal: 100, outlook: 'atRisk' });
  });

  it('suggests the lowest goal to a learner who is ready', () => {
    expect(createPlan(7, { cards: createCards(() => createCard(5, 1)) }).suggestedGoal).toBe(5);
  });

  it('does not plan with answers that today has already used', () => {
    const cards = createCards(() => createCard(1, 6));

    expect([0, 100].map((answeredToday) => createPlan(1, { cards, answeredToday }).outlook)).toEqual([
      'ready',
      'likely',
    ]);
  });

  it('does not promise readiness in a week to a learner who misses everything', () => {
    const cards = createCards(() => createCardFromHistory([false, false, false, false, false]));

    expect(createPlan(7, { cards }).outlook).toBe('atRisk');
  });

  it('is never at risk beside the headline "Land in Sicht"', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 5 }),
        fc.nat(150),
        fc.nat(100),
        fc.integer({ min: 1, max: 3 }),
        (streak, daysAgo, answeredToday, daysToExam) => {
          const cards = createCards(() => createCard(streak, daysAgo));
          fc.pre(describeReadiness(estimateReadiness(createInput({ cards }))) === 'Land in Sicht');
          expect(createPlan(daysToExam, { cards, answeredToday }).outlook).not.toBe('atRisk');
        },
      ),
      { seed: 8, numRuns: 30 },
    );
  });

  it('is reachable for any date from three weeks on, whatever was learned before', () => {
    const daysArbitrary = fc.integer({ min: 21, max: 1000 });
    fc.assert(
      fc.property(daysArbitrary, fc.nat(6), fc.nat(400), (daysToExam, streak, daysAgo) => {
        expect(createPlan(daysToExam, { cards: createCards(() => createCard(streak, daysAgo)) }).outlook).toBe('ready');
      }),
      { seed: 8, numRuns: 50 },
    );
  });
});

describe('the advice', () => {
  it.each([
    [15, 20, false, { kind: 'showPremium' }],
    [10, 5, false, { kind: 'setGoal', dailyGoal: 10 }],
    [35, 20, true, { kind: 'setGoal', dailyGoal: 35 }],
    [20, 20, true, undefined],
  ])('for suggestion %d, goal %d and premium %s offers %j', (suggestedGoal, dailyGoal, isPremium, expected) => {
    const plan = { kind: 'upcoming', dayCount: 20, suggestedGoal, outlook: 'ready' };

    expect(getPlanAdvice(plan, { dailyGoal, isPremium }).action).toEqual(expected);
  });

  it('does not call the highest goal sufficient when the target is out of reach', () => {
    const plan = { kind: 'upcoming', dayCount: 2, suggestedGoal: 100, outlook: 'atRisk' };

    expect(getPlanAdvice(plan, { dailyGoal: 100, isPremium: true }).message).toMatch(/^Das wird knapp/);
  });
});

it.each([
  [0.009, '<\u00A01\u00A0%'],
  [0.949, '94\u00A0%'],
  [1, '99\u00A0%'],
])('formats the readiness %d as %s', (readiness, expected) => {
  expect(formatReadiness(readiness)).toBe(expected);
});

it('lists 30 days of activity that end today', () => {
  const dailyLogs = {
    '2027-02-08': { answeredCount: 9 },
    '2027-02-09': { answeredCount: 4 },
    '2027-03-10': { answeredCount: 7 },
  };

  expect(getRecentAnswerCounts(dailyLogs, NOW)).toEqual([4, ...Array(28).fill(0), 7]);
});

it('starts calendar weeks on Monday', () => {
  const [firstWeek] = getMonthWeeks(new Date(2027, 3, 15));

  expect(firstWeek.map((day) => day?.getDate() ?? null)).toEqual([null, null, null, 1, 2, 3, 4]);
});
