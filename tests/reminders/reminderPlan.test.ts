import { isSameDay, lightFormat } from 'date-fns';
import * as fc from 'fast-check';

import { planReminders } from '@/reminders/reminderPlan';
import { shiftTimeField } from '@/reminders/reminderTime';

function planDates(time: string, isGoalReached: boolean, now: string): string[] {
  return planReminders(time, isGoalReached, new Date(now)).map(({ date }) => date.toISOString());
}

describe('planReminders', () => {
  it('covers 30 days from today', () => {
    const dates = planDates('18:30', false, '2027-01-10T10:00:00+01:00');

    expect([dates.length, dates[0], dates.at(-1)]).toEqual([
      30,
      '2027-01-10T17:30:00.000Z',
      '2027-02-08T17:30:00.000Z',
    ]);
  });

  it('starts tomorrow when the goal is reached', () => {
    expect(planDates('18:30', true, '2027-01-10T10:00:00+01:00')[0]).toBe('2027-01-11T17:30:00.000Z');
  });

  it('starts tomorrow when the time has passed', () => {
    expect(planDates('18:30', false, '2027-01-10T18:30:00+01:00')[0]).toBe('2027-01-11T17:30:00.000Z');
  });

  it('keeps the local time across the start of daylight saving time', () => {
    expect(planDates('18:00', false, '2027-03-27T10:00:00+01:00').slice(0, 2)).toEqual([
      '2027-03-27T17:00:00.000Z',
      '2027-03-28T16:00:00.000Z',
    ]);
  });

  it('plans at most one future reminder a day, and none on a day whose goal is reached', () => {
    const nows = fc.date({ min: new Date('2027-01-01'), max: new Date('2029-01-01'), noInvalidDate: true });
    fc.assert(
      fc.property(nows, fc.constantFrom('00:00', '02:30', '23:55'), fc.boolean(), (now, time, isGoalReached) => {
        const dates = planReminders(time, isGoalReached, now).map(({ date }) => date);
        expect(new Set(dates.map((date) => lightFormat(date, 'yyyy-MM-dd'))).size).toBe(dates.length);
        expect(dates.filter((date) => date <= now || (isGoalReached && isSameDay(date, now)))).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});

describe('shiftTimeField', () => {
  it.each([
    ['23:15', 'hours', 1, '00:15'],
    ['00:15', 'hours', -1, '23:15'],
    ['08:55', 'minutes', 5, '08:00'],
    ['08:00', 'minutes', -5, '08:55'],
  ] as const)('shifts the %s %s by %i to %s', (time, field, amount, expected) => {
    expect(shiftTimeField(time, field, amount)).toBe(expected);
  });
});
