import * as fc from 'fast-check';

import { decodeSignal } from '../../../content/import/decodeSignal';
import { drawBlackSquare, drawSignal } from './support/bitmaps';

describe('decodeSignal', () => {
  it('transcribes every sequence of tones at any spacing', () => {
    const tones = fc.string({ unit: fc.constantFrom('●', '▬'), minLength: 1, maxLength: 12 });
    const signals = fc.oneof(
      tones,
      tones.map((sequence) => `(${sequence})`),
    );
    fc.assert(
      fc.property(signals, fc.integer({ min: 1, max: 6 }), (signal, gapWidth) => {
        expect(decodeSignal(drawSignal(signal, gapWidth))).toBe(signal);
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  it('ignores a speck', () => {
    expect(decodeSignal(drawSignal('(▬●).'))).toBe('(▬●)');
  });

  it('returns null for an unbalanced parenthesis', () => {
    expect(decodeSignal(drawSignal('(▬●'))).toBeNull();
  });

  it('returns null for a picture that is higher than a text line', () => {
    expect(decodeSignal(drawBlackSquare(35))).toBeNull();
  });
});
