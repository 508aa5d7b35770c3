import * as fc from 'fast-check';

import { layoutLines, type Line } from '../../../content/import/layoutLines';
import { parseQuestions } from '../../../content/import/parseQuestions';

function createLine(text: string, x = 37): Line {
  return { kind: 'text', text, x };
}

function createImage(signal: string | null): Line {
  return { kind: 'image', signal };
}

const ANSWER_LINES = ['a. Rot.', 'b. Grün.', 'c. Gelb.', 'd. Blau.'].map((text) => createLine(text, 42));

function parseText(...lines: Line[]): string | undefined {
  return parseQuestions([...lines, ...ANSWER_LINES])[0]?.text;
}

describe('parseQuestions', () => {
  it('restores a sentence wherever it wraps', () => {
    const lines = fc.array(fc.constantFrom('Bug-', 'und Heck', '2. Gang', 'b. Zeile', '12 sm'), { maxLength: 8 });
    fc.assert(
      fc.property(lines, (wrappedLines) => {
        const text = parseText(createLine('1. Wo'), ...wrappedLines.map((line) => createLine(line, 52)));
        expect(text).toBe(['Wo', ...wrappedLines].join(' '));
      }),
      { seed: 1 },
    );
  });

  it('joins a line that wraps after a slash without a space', () => {
    expect(parseText(createLine('1. Bug/'), createLine('Heck?'))).toBe('Bug/Heck?');
  });

  it('puts a signal between the parentheses of the sentence', () => {
    expect(parseText(createLine('1. Wer tutet ('), createImage('▬'), createLine(')?'))).toBe('Wer tutet (▬)?');
  });

  it('leaves out a signal that is the figure of the question', () => {
    expect(parseText(createLine('1. Wer tutet so?'), createImage('(▬●)'))).toBe('Wer tutet so?');
  });

  it('skips the footer and heading between two sections', () => {
    const sectionBreak = [createLine('Stand: 02. Mai 2001'), createImage(null), createLine('Teil zwei')];
    const lines = [createLine('1. Eins?'), ...ANSWER_LINES, ...sectionBreak, createLine('2. Zwei?'), ...ANSWER_LINES];

    expect(parseQuestions(lines).map(({ answers }) => answers[3])).toEqual(['Blau.', 'Blau.']);
  });

  it('stops at the navigation tasks', () => {
    const lines = [createLine('1. Eins?'), ...ANSWER_LINES, createLine('Navigationsaufgaben'), createLine('2. Kurs?')];

    expect(parseQuestions(lines)).toHaveLength(1);
  });

  it('names a question with a missing answer', () => {
    expect(() => parseQuestions([createLine('1. Eins?'), ...ANSWER_LINES.slice(0, 3)])).toThrow(
      'Question 1 has 3 answers, expected 4',
    );
  });

  it('names a question with identical answers', () => {
    expect(() => parseQuestions([createLine('1. Eins?'), ...ANSWER_LINES.slice(0, 3), createLine('d. Rot.')])).toThrow(
      'Question 1 has two identical answers',
    );
  });

  it('names a question with an unreadable image in an answer', () => {
    expect(() => parseQuestions([createLine('1. Eins?'), ...ANSWER_LINES, createImage(null)])).toThrow(
      'Question 1 has an image inside its text that is not a sound signal',
    );
  });
});

describe('layoutLines', () => {
  it('orders runs and images by position, not by drawing order', () => {
    const runs = [
      { text: 'unten', x: 37, y: 100 },
      { text: '2', x: 50, y: 198 },
      { text: 'CO', x: 37, y: 200 },
    ];

    expect(layoutLines(runs, [{ signal: '●', y: 150 }])).toEqual([
      createLine('CO2'),
      createImage('●'),
      createLine('unten'),
    ]);
  });
});
