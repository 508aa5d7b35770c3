const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

export type TimeOfDay = { hours: number; minutes: number };

/** Parses HH:mm. */
export function parseTime(time: string): TimeOfDay {
  return { hours: Number(time.slice(0, 2)), minutes: Number(time.slice(3)) };
}

export function formatTimeField(value: number): string {
  return String(value).padStart(2, '0');
}

/** Adds `amount` to one field of an HH:mm time. The field wraps around and the other field stays. */
export function shiftTimeField(time: string, field: keyof TimeOfDay, amount: number): string {
  const modulus = field === 'hours' ? HOURS_PER_DAY : MINUTES_PER_HOUR;
  const fields = parseTime(time);
  fields[field] = (((fields[field] + amount) % modulus) + modulus) % modulus;
  return `${formatTimeField(fields.hours)}:${formatTimeField(fields.minutes)}`;
}
