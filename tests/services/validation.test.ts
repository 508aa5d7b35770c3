import * as v from 'valibot';

import {
  createIntegerSchema,
  createRecordSchema,
  dateSchema,
  finiteNumberSchema,
  integerSchema,
  parseOrUndefined,
  timestampSchema,
  utcTimestampSchema,
} from '@/services/validation';

it.each([Infinity, -Infinity, NaN])('rejects %d as a finite number', (value) => {
  expect(v.is(finiteNumberSchema, value)).toBe(false);
});

it.each([1.5, 2 ** 53, '1'])('rejects %j as an integer', (value) => {
  expect(v.is(integerSchema, value)).toBe(false);
});

it('includes both bounds of an integer range', () => {
  expect([0, 1, 3, 4].filter((value) => v.is(createIntegerSchema(1, 3), value))).toEqual([1, 3]);
});

it.each([
  ['2028-02-29', true],
  ['2027-12-31', true],
  ['2027-02-29', false],
  ['2100-02-29', false],
  ['2027-04-31', false],
])('validates the date %s as %s', (text, expected) => {
  expect(v.is(dateSchema, text)).toBe(expected);
});

it.each([
  ['2027-01-01T00:00:00.000Z', true],
  ['2027-03-31T23:59:59-02:00', true],
  ['2027-02-30T10:00:00Z', false],
  ['2027-13-01T10:00:00Z', false],
  ['2027-01-11T24:00:00Z', false],
  ['2027-01-11T10:00:00+01', false],
  ['2027-01-11 10:00:00Z', false],
  ['2027-01-11T10:00:00', false],
])('validates the timestamp %s as %s', (text, expected) => {
  expect(v.is(timestampSchema, text)).toBe(expected);
});

it('rejects an offset in a UTC timestamp', () => {
  expect(v.is(utcTimestampSchema, '2027-01-11T10:00:00+01:00')).toBe(false);
});

it('rejects an array as a record', () => {
  expect(v.is(createRecordSchema(integerSchema), [1])).toBe(false);
});

it('returns undefined for a value that has the right type but fails a check', () => {
  expect(parseOrUndefined(integerSchema, 1.5)).toBeUndefined();
});
