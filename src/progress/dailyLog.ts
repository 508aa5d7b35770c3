import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import * as v from 'valibot';

import { nonNegativeIntegerSchema } from '@/services/validation';

export const dailyLogSchema = v.object({
  /** Practice and exam answers. Counts toward the daily goal. */
  answeredCount: nonNegativeIntegerSchema,
  /** Practice answers without premium. Counts toward the free quota. */
  freeAnsweredCount: nonNegativeIntegerSchema,
});

export type DailyLog = v.InferOutput<typeof dailyLogSchema>;

/** Logs by day key. */
export type DailyLogs = Record<string, DailyLog>;

const EMPTY_LOG: DailyLog = { answeredCount: 0, freeAnsweredCount: 0 };

/** The local calendar day as YYYY-MM-DD. */
export function formatDayKey(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Calendar days from `now` to `dayKey`. Negative for a past day. */
export function countDaysUntil(dayKey: string, now: Date): number {
  return differenceInCalendarDays(parseISO(dayKey), now);
}

export function getDailyLog(dailyLogs: DailyLogs, date: Date): DailyLog {
  return dailyLogs[formatDayKey(date)] ?? EMPTY_LOG;
}

export function incrementDailyLog(dailyLogs: DailyLogs, date: Date, increment: DailyLog): DailyLogs {
  const log = getDailyLog(dailyLogs, date);
  return {
    ...dailyLogs,
    [formatDayKey(date)]: {
      answeredCount: log.answeredCount + increment.answeredCount,
      freeAnsweredCount: log.freeAnsweredCount + increment.freeAnsweredCount,
    },
  };
}

/** Consecutive days with an answer. The streak up to yesterday holds until today ends. */
export function countStreakDays(dailyLogs: DailyLogs, now: Date): number {
  const lastDay = getDailyLog(dailyLogs, now).answeredCount > 0 ? now : subDays(now, 1);
  let dayCount = 0;
  while (getDailyLog(dailyLogs, subDays(lastDay, dayCount)).answeredCount > 0) dayCount++;
  return dayCount;
}
