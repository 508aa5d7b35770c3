import type { ContentBundle } from '@/content/schema';
import { compareContent, formatContentChanges } from '@/content/updates/contentChanges';

import { createMinimalBundle } from '../../server/support/fixtures';

const bundle = createMinimalBundle();
const [firstQuestion, ...otherQuestions] = bundle.questions;

function describeUpdate(changes: Partial<ContentBundle>, previous = bundle): string {
  return formatContentChanges(compareContent(previous, { ...previous, ...changes }));
}

it('does not count a rewritten contentVersion as a change', () => {
  const questions = bundle.questions.map((question) => ({ ...question, contentVersion: 8 }));

  expect(describeUpdate({ questions })).toBe('Kleine Verbesserungen.');
});

it('counts a corrected answer key as a revised question', () => {
  const questions = [{ ...firstQuestion, correctIndex: 2 }, ...otherQuestions];

  expect(describeUpdate({ questions })).toBe('1 überarbeitete Frage.');
});

it('counts a redrawn figure as a revised question', () => {
  const previous = { ...bundle, questions: [{ ...firstQuestion, imageRef: 'wind' }] };

  expect(describeUpdate({ images: { wind: '<svg viewBox="0 0 1 1"></svg>' } }, previous)).toBe(
    '1 überarbeitete Frage.',
  );
});

it('joins several kinds of change with commas and "und"', () => {
  const questions = [...otherQuestions, { ...firstQuestion, id: 'B-8' }, { ...firstQuestion, id: 'B-9' }];
  const wikiArticles = [...bundle.wikiArticles, { ...bundle.wikiArticles[0], id: 'fog' }];

  expect(describeUpdate({ questions, wikiArticles })).toBe('2 neue Fragen, 1 gestrichene Frage und 1 neuer Artikel.');
});
