import { subDays } from 'date-fns/subDays';
import { rangeRight } from 'es-toolkit/math/rangeRight';

import { type DailyLogs, getDailyLog } from '@/progress/dailyLog';

export const ACTIVITY_DAY_COUNT = 30;

/** Answers per local day, oldest first. The last entry is today. */
export function getRecentAnswerCounts(dailyLogs: DailyLogs, now: Date): number[] {
  return rangeRight(ACTIVITY_DAY_COUNT).map((daysAgo) => getDailyLog(dailyLogs, subDays(now, daysAgo)).answeredCount);
}
