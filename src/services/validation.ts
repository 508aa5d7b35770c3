import * as v from 'valibot';

// Schemas that the app, the server and the content build share. Alone, valibot's `number` accepts Infinity,
// its `object` and `record` accept arrays, and its ISO checks accept 30 February.

const TIMESTAMP_PATTERN =
  /^\d{4}-\d\d-\d\dT(?:[01]\d|2[0-3])(?::[0-5]\d){2}(?:\.\d+)?(?:Z|[+-](?:[01]\d|2[0-3]):[0-5]\d)$/;

/** Whether the YYYY-MM-DD at the start of `text` exists. A day or month that is out of range changes the month. */
function startsWithCalendarDate(text: string): boolean {
  const monthIndex = Number(text.slice(5, 7)) - 1;
  const date = new Date(0);
  date.setUTCFullYear(Number(text.slice(0, 4)), monthIndex, Number(text.slice(8, 10)));
  return date.getUTCMonth() === monthIndex;
}

const calendarDateCheck = v.check(
  startsWithCalendarDate,
  ({ received }) => `Expected an existing date but received ${received}`,
);

export const finiteNumberSchema = v.pipe(v.number(), v.finite());
export const integerSchema = v.pipe(v.number(), v.safeInteger());
export const nonNegativeIntegerSchema = v.pipe(integerSchema, v.minValue(0));
export const uuidSchema = v.pipe(v.string(), v.uuid());

/** YYYY-MM-DD. */
export const dateSchema = v.pipe(v.string(), v.isoDate(), calendarDateCheck);

/** RFC 3339. `v.isoTimestamp` also accepts forms that `Date` cannot parse, such as the offset +01. */
export const timestampSchema = v.pipe(
  v.string(),
  v.regex(TIMESTAMP_PATTERN, ({ received }) => `Expected an RFC 3339 timestamp but received ${received}`),
  calendarDateCheck,
);
export const utcTimestampSchema = v.pipe(timestampSchema, v.endsWith('Z'));

export const nonArraySchema = v.pipe(
  v.unknown(),
  v.check((value) => !Array.isArray(value), 'Expected Object but received Array'),
);

/** `min` and `max` are inclusive. */
export function createIntegerSchema(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(integerSchema, v.minValue(min), v.maxValue(max));
}

export function createRecordSchema<Value>(
  valueSchema: v.GenericSchema<unknown, Value>,
): v.GenericSchema<unknown, Record<string, Value>> {
  return v.pipe(nonArraySchema, v.record(v.string(), valueSchema));
}

/** The output of `schema`, or undefined if `value` is invalid. */
export function parseOrUndefined<Output>(schema: v.GenericSchema<unknown, Output>, value: unknown): Output | undefined {
  const result = v.safeParse(schema, value);
  return result.success ? result.output : undefined;
}
