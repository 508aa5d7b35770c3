import { addDays } from 'date-fns/addDays';
import { addSeconds } from 'date-fns/addSeconds';
import { getDayOfYear } from 'date-fns/getDayOfYear';
import { isAfter } from 'date-fns/isAfter';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { range } from 'es-toolkit/math/range';

import type { ScheduledReminder } from '@/services/reminders';

import { parseTime } from './reminderTime';

/** A repeating trigger cannot skip a day, so each day has its own. iOS keeps at most 64. */
const PLANNED_DAY_COUNT = 30;
/** iOS rejects a trigger whose date has passed by the time it is scheduled. */
const MIN_LEAD_SECONDS = 5;

const MESSAGES = [
  { title: 'Zeit für ein paar Fragen', body: 'Dein Tagesziel ist noch offen. Ein paar Minuten reichen.' },
  { title: 'Bleib auf Kurs', body: 'Jede Runde bringt dich dem SBF See näher.' },
  { title: 'Leinen los', body: 'Wiederhole heute, was noch nicht sicher sitzt.' },
];

/** The coming reminders at the local time `reminderTime` (HH:mm), without today's if the goal is reached. */
export function planReminders(reminderTime: string, isGoalReached: boolean, now: Date): ScheduledReminder[] {
  const earliestDate = addSeconds(now, MIN_LEAD_SECONDS);
  // Calendar fields keep the wall-clock time across a daylight saving change.
  return range(isGoalReached ? 1 : 0, PLANNED_DAY_COUNT)
    .map((dayOffset) => set(addDays(startOfDay(now), dayOffset), parseTime(reminderTime)))
    .filter((date) => isAfter(date, earliestDate))
    .map((date) => ({ date, ...MESSAGES[getDayOfYear(date) % MESSAGES.length] }));
}
