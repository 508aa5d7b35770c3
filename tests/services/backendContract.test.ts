import * as fc from 'fast-check';
import * as v from 'valibot';

import {
  feedbackMessageSchema,
  getFeedbackLength,
  getFeedbackLengthError,
  normalizeFeedbackText,
} from '@/services/backendContract';

import { createFeedbackMessage } from '../server/support/fixtures';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };
const textArbitrary = fc.string({
  unit: fc.oneof(fc.constantFrom('\0', ' ', '\n', '\u00a0'), fc.string({ unit: 'binary', maxLength: 1 })),
  maxLength: 30,
  size: 'max',
});

it.each([
  [9, 'tooShort'],
  [10, undefined],
  [2000, undefined],
  [2001, 'tooLong'],
])('gives a text of %d characters the error %s', (length, expectedError) => {
  expect(getFeedbackLengthError('ä'.repeat(length))).toBe(expectedError);
});

it('counts a surrogate pair as one character', () => {
  expect(getFeedbackLength('a𝄞b')).toBe(3);
});

it('trims whitespace that NUL separates from the edge', () => {
  expect(normalizeFeedbackText('\0 Ha\0llo \0\n')).toBe('Hallo');
});

it('normalizes idempotently', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const normalizedText = normalizeFeedbackText(text);
      expect(normalizeFeedbackText(normalizedText)).toBe(normalizedText);
    }),
    PROPERTY_OPTIONS,
  );
});

it('accepts on the server exactly the texts that the form accepts', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const requestBody = JSON.stringify(createFeedbackMessage({ text: normalizeFeedbackText(text) }));
      const isAcceptedByServer = v.is(feedbackMessageSchema, JSON.parse(requestBody));
      expect(isAcceptedByServer).toBe(getFeedbackLengthError(text) === undefined);
    }),
    PROPERTY_OPTIONS,
  );
});
