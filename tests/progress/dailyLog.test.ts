import { countStreakDays, formatDayKey } from '@/progress/dailyLog';

function createLogs(...dayKeys) {
  return Object.fromEntries(dayKeys.map((dayKey) => [dayKey, { answeredCount: 1, freeAnsweredCount: 0 }]));
}

it('uses the local day after local midnight', () => {
  expect(formatDayKey(new Date('2027-03-09T23:30:00Z'))).toBe('2027-03-10');
});

describe('countStreakDays', () => {
  it.each([
    ['includes today', ['2027-03-28', '2027-03-29'], 2],
    ['holds until today ends', ['2027-03-27', '2027-03-28'], 2],
    ['ends at a missed day', ['2027-03-26', '2027-03-27', '2027-03-29'], 1],
    ['is 0 after a missed yesterday', ['2027-03-27'], 0],
  ])('%s, across the change to summer time', (_title, dayKeys, expectedCount) => {
    expect(countStreakDays(createLogs(...dayKeys), new Date('2027-03-29T00:30:00+02:00'))).toBe(expectedCount);
  });
});
