import * as fc from 'fast-check';

import { loadBundledContent } from '@/content/bundledContent';
import { findBestPassage } from '@/search/articlePassages';
import { segmentText, splitWords } from '@/search/queryTerms';
import { searchContent } from '@/search/searchContent';

const QUESTION_TEXTS = {
  'B-1': 'Wo steht das Rundumlicht?',
  'B-2': 'Wo steht das Licht?',
  'B-3': 'Wo stehen die Lichter?',
  'B-4': 'Ist die Straße bei Böen für ein Boot gesperrt?',
  'B-5': 'Was gilt (ab 142 m) für ein Bauelement?',
  'S-142': 'Wer ist manövrierunfähig?',
};

const content = {
  questions: [
    ...Object.entries(QUESTION_TEXTS).map(([id, text]) => ({ id, text, answers: ['Geheim'], explanation: 'Geheim' })),
    { id: 'S-200', text: 'Was siehst du?', imageDescription: 'Zwei Kegel.', answers: [] },
  ],
  wikiArticles: [
    {
      id: 'tides',
      title: 'Gezeiten',
      summary: 'Ebbe und Flut',
      mnemonic: 'Zwölftel zählen.',
      bodyMarkdown:
        '## Ursache\n\nBei Vollmond steigt es höher. Der **Mond** zieht, z. B. am Meer.\n\n![Skizze](tides)\n\n- Kentern des Stroms',
    },
  ],
};

function findIds(query, source = content) {
  const { questions, articles, bodyMatches } = searchContent(source, query);
  return [...questions, ...articles, ...bodyMatches].map((record) => record.id);
}

function markMatches(text, query) {
  return segmentText(text, searchContent(content, query).patterns)
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

describe('searchContent', () => {
  it('ranks a whole word before a word start before a compound part', () => {
    expect(findIds('licht')).toEqual(['B-2', 'B-3', 'B-1']);
  });

  it.each([
    ['MANÖVRIERUNFÄHIG', 'S-142'],
    ['manoevrierunfaehig', 'S-142'],
    ['manovrierunfahig', 'S-142'],
    ['manoevrierunfahig', 'S-142'],
    ['mano\u0308vrierunfa\u0308hig', 'S-142'],
    ['unfähig', 'S-142'],
    ['manövrirunfähig', 'S-142'],
    ['strasse', 'B-4'],
    ['STRAẞE', 'B-4'],
    ['boeen', 'B-4'],
    ['boen', 'B-4'],
    ['element', 'B-5'],
    ['  rundum   licht ', 'B-1'],
    ['(ab*\\', 'B-5'],
    ['kegel', 'S-200'],
    ['gezeit', 'tides'],
    ['ebbe', 'tides'],
    ['vollmond', 'tides'],
    ['zwoelftel', 'tides'],
    ['ebbe am meer', 'tides'],
  ])('finds for "%s" only %s', (query, expectedId) => {
    expect(findIds(query)).toEqual([expectedId]);
  });

  it.each(['142', 'S-142', 's142', 'Frage 142', 'Frage Nr. 142', '#142', '0142'])(
    'ranks question 142 first for "%s"',
    (query) => {
      expect(findIds(query)[0]).toBe('S-142');
    },
  );

  it('lists text matches after the question with that number', () => {
    expect(findIds('142')).toEqual(['S-142', 'B-5']);
  });

  it('requires every term', () => {
    expect(findIds('licht zebra')).toEqual([]);
  });

  it('separates a body match from a summary match', () => {
    expect(searchContent(content, 'ebbe')).toMatchObject({ articles: [{ id: 'tides' }], bodyMatches: [] });
    expect(searchContent(content, 'mond')).toMatchObject({ articles: [], bodyMatches: [{ id: 'tides' }] });
  });

  it('does not search bodies for a query of two letters', () => {
    expect(findIds('mo')).toEqual([]);
  });

  it('does not search the image markup of a body', () => {
    expect(findIds('skizze')).toEqual([]);
  });

  it('does not search answers or explanations', () => {
    expect(findIds('geheim')).toEqual([]);
  });

  it.each(['', '   ', '(', '*', '\\', '.*'])('finds nothing for "%s"', (query) => {
    expect(findIds(query)).toEqual([]);
  });

  it('searches the new content after an update', () => {
    findIds('licht');
    expect(findIds('licht', { ...content, questions: content.questions.slice(0, 1) })).toEqual(['B-1']);
  });
});

describe('searchContent on the bundled content', () => {
  const bundle = loadBundledContent();

  it.each(['manoevrierunfaehig', 'MANÖVRIERUNFÄHIG', 'manovrierunfahig'])(
    'gives "%s" the results of "manövrierunfähig"',
    (query) => {
      expect(findIds(query, bundle)).toContain('not-under-command');
      expect(findIds(query, bundle)).toEqual(findIds('manövrierunfähig', bundle));
    },
  );

  it.each([
    ['Seenot', 'distress-signals'],
    ['Mayday', 'distress-signals'],
    ['Rettungswesten', 'emergencies'],
    ['Schwimmweste', 'emergencies'],
    ['Alkohol', 'skipper'],
    ['Mann über Bord', 'emergencies'],
    ['Mensch über Bord', 'emergencies'],
    ['Jetski', 'water-sports-zones'],
  ])('finds for "%s" the article %s', (query, expectedId) => {
    expect(findIds(query, bundle)).toContain(expectedId);
  });

  it('finds every question by its full text', () => {
    expect(bundle.questions.filter(({ id, text }) => !findIds(text, bundle).includes(id))).toEqual([]);
  });

  it('finds a question at every keystroke of one of its words', () => {
    fc.assert(
      fc.property(fc.constantFrom(...bundle.questions), fc.nat(), fc.nat(), ({ id, text }, wordSeed, lengthSeed) => {
        const words = splitWords(text);
        const word = words[wordSeed % words.length];
        expect(findIds(word.slice(0, 1 + (lengthSeed % word.length)), bundle)).toContain(id);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('findBestPassage', () => {
  it.each([
    ['mond', 'Der Mond zieht, z. B. am Meer.'],
    ['vollmond', 'Bei Vollmond steigt es höher.'],
    ['ursache', 'Ursache'],
    ['strom', 'Kentern des Stroms'],
    ['zwölftel', 'Zwölftel zählen.'],
  ])('gives for "%s" the passage "%s"', (query, expected) => {
    expect(findBestPassage(content.wikiArticles[0], searchContent(content, query).patterns)).toBe(expected);
  });
});

describe('segmentText', () => {
  it.each([
    ['licht', 'Licht und Rundumlicht', '[Licht] und Rundum[licht]'],
    ['strasse boeen', 'Straße bei Böen', '[Straße] bei [Böen]'],
    ['rundum umlicht', 'Rundumlicht', '[Rundumlicht]'],
    ['ei', 'ein Seil', '[ei]n Seil'],
    ['manövrirunfähig', 'Wer ist manövrierunfähig?', 'Wer ist [manövrierunfähig]?'],
  ])('marks "%s" in "%s"', (query, text, expected) => {
    expect(markMatches(text, query)).toBe(expected);
  });

  it('preserves the text for any query', () => {
    const anyText = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(anyText, anyText, (text, query) => {
        const segments = segmentText(text, searchContent(content, query).patterns);
        expect(segments.map((segment) => segment.text).join('')).toBe(text);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
