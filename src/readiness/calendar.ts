import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { de } from 'date-fns/locale/de';
import { daysInWeek } from 'date-fns/constants';
import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';

/** The most that a month can touch. A constant height keeps the month buttons in position. */
const WEEK_COUNT = 6;

/** Six weeks from Monday to Sunday. Days of other months are null. */
export function getMonthWeeks(month: Date): (Date | null)[][] {
  const firstDay = startOfISOWeek(startOfMonth(month));
  const days = range(WEEK_COUNT * daysInWeek).map((dayIndex) => addDays(firstDay, dayIndex));
  return chunk(
    days.map((day) => (isSameMonth(day, month) ? day : null)),
    daysInWeek,
  );
}

export function formatGermanDate(date: Date, pattern: string): string {
  return format(date, pattern, { locale: de });
}

/** "Samstag, 10. April 2027" for the day key "2027-04-10". */
export function formatLongDate(dayKey: string): string {
  return formatGermanDate(parseISO(dayKey), 'PPPP');
}
