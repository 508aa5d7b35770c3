import * as fc from 'fast-check';
import germanPatterns from 'hyphen/patterns/de-1996';

import { hyphenateSegments, hyphenateText } from '@/ui/hyphenation';
import { loadGermanPatterns } from '@/ui/hyphenationPatterns';

const SEEDED = { seed: 1996 };
const textArbitrary = fc.string({ unit: fc.constantFrom(...'aeiäünrstßchK -'), size: 'medium' });

function revealSoftHyphens(text) {
  return text.replaceAll('\u00AD', '|');
}

it('restores the patterns of the library from the built file', () => {
  expect(JSON.stringify(loadGermanPatterns())).toBe(JSON.stringify(germanPatterns));
});

describe('hyphenateText', () => {
  it.each([
    ['Sportbootführerschein See', 'Sport|boot|füh|rer|schein See'],
    ['Seeschifffahrtsstraßen-Ordnung', 'See|schiff|fahrts|stra|ßen-Ordnung'],
    ['„manövrierunfähig“', '„ma|nö|vrier|un|fä|hig“'],
    ['aktualisiere', 'ak|tua|li|siere'],
    ['Überholendes', 'Über|ho|len|des'],
  ])('hyphenates %s', (text, expectedText) => {
    expect(revealSoftHyphens(hyphenateText(text))).toBe(expectedText);
  });

  it('leaves short words unchanged', () => {
    expect(hyphenateText('Die Tonnen der Elbe')).toBe('Die Tonnen der Elbe');
  });

  it('leaves a word with an authored soft hyphen unchanged', () => {
    expect(hyphenateText('Nutzungs\u00ADbedingungen')).toBe('Nutzungs\u00ADbedingungen');
  });

  it.each(['datenschutz@example.org', 'www.beispielbetrieb.example', 'https://example.org/impressum'])(
    'leaves the address %s unchanged',
    (address) => {
      expect(hyphenateText(address)).toBe(address);
    },
  );

  it('inserts nothing but soft hyphens', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => hyphenateText(text).replaceAll('\u00AD', '') === text),
      SEEDED,
    );
  });
});

describe('hyphenateSegments', () => {
  it('hyphenates a word that spans segments', () => {
    const segments = hyphenateSegments([{ text: 'Sport' }, { text: 'bootfü' }, { text: 'hrerschein' }]);

    expect(segments.map(({ text }) => revealSoftHyphens(text))).toEqual(['Sport|', 'boot|fü', 'h|rer|schein']);
  });

  it('keeps the characters of each segment', () => {
    fc.assert(
      fc.property(fc.array(textArbitrary), (texts) => {
        const segments = hyphenateSegments(texts.map((text) => ({ text })));
        expect(segments.map(({ text }) => text.replaceAll('\u00AD', ''))).toEqual(texts);
      }),
      SEEDED,
    );
  });
});
