import * as fc from 'fast-check';

import { loadBundledContent } from '@/content/bundledContent';
import { describeSignal, findQuestionSignals } from '@/questions/sound/questionSignals';
import { createTimeline } from '@/questions/sound/signalTimeline';

function findSignalNames(question) {
  return findQuestionSignals({ text: '', answers: [], ...question }).map(describeSignal);
}

function getIntervals(elements) {
  return createTimeline(elements).map(({ startMs, endMs }) => [startMs, endMs]);
}

describe('findQuestionSignals', () => {
  it('finds none in a question without symbols', () => {
    expect(findSignalNames({ text: 'Was ist Luv?', answers: ['Die Windseite.'] })).toEqual([]);
  });

  it('lists the figure, then the text, then the answers', () => {
    const question = { soundSignal: ['bell', 'gong'], text: 'Auf ▬●● folgt ▬.', answers: ['(●)'] };
    expect(findSignalNames(question)).toEqual(['Glockenläuten, Gong', 'lang, kurz, kurz', 'lang', 'kurz']);
  });

  it('omits only the signals of the two questions on tone duration', () => {
    const questionsWithoutButton = loadBundledContent().questions.filter(
      (question) =>
        (question.soundSignal || /[●▬]/.test(question.text + question.answers)) &&
        findQuestionSignals(question).length === 0,
    );
    expect(questionsWithoutButton.map((question) => question.id)).toEqual(['B-4', 'B-5']);
  });

  it('lists a repeated signal once', () => {
    expect(findSignalNames({ soundSignal: ['long'], text: '(▬)', answers: ['▬', '▬'] })).toEqual(['lang']);
  });

  it('orders the signals of the answers independently of the answer order', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray(['▬●●', '▬▬●', '●▬●', '▬'], { minLength: 4 }), (answers) => {
        expect(findSignalNames({ answers })).toEqual([
          'lang',
          'kurz, lang, kurz',
          'lang, kurz, kurz',
          'lang, lang, kurz',
        ]);
      }),
      { seed: 1 },
    );
  });
});

describe('createTimeline', () => {
  it('gives a short tone 1 s and a long tone 5 s', () => {
    expect(getIntervals(['short', 'long'])).toEqual([
      [0, 1000],
      [1700, 6700],
    ]);
  });

  it('separates two long tones by 2 s', () => {
    expect(getIntervals(['long', 'long'])).toEqual([
      [0, 5000],
      [7000, 12_000],
    ]);
  });

  it('turns a pause into 4 s of silence and keeps the element index', () => {
    expect(createTimeline(['short', 'pause', 'gong'])[1]).toEqual({
      tone: 'gong',
      elementIndex: 2,
      startMs: 5000,
      endMs: 10_000,
    });
  });
});
