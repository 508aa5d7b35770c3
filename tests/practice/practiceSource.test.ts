import { loadBundledContent } from '@/content/bundledContent';
import { indexContent } from '@/content/content';
import { parsePracticeSource, selectSessionQuestions } from '@/practice/practiceSource';

import { createSeededRandom } from '../../dev/seededRandom';
import { createCard } from '../support/cards';

const bundle = loadBundledContent();

function selectIds(source, { questions = bundle.questions, cards = {}, holdsInlandLicence = false } = {}) {
  const content = indexContent({ ...bundle, questions });
  const input = { content, cards, holdsInlandLicence, getRandomNumber: createSeededRandom(1) };
  return selectSessionQuestions(source, input).map((question) => question.id);
}

describe('weak spots', () => {
  it('orders by wrong list, then level, then the longest unseen', () => {
    const cards = {
      'B-1': createCard({ level: 3 }),
      'B-2': createCard({ level: 1, lastAnsweredAt: '2027-03-05T09:00:00.000Z' }),
      'B-3': createCard({ level: 1, lastAnsweredAt: '2027-03-02T09:00:00.000Z' }),
      'B-4': createCard({ level: 2, inWrongList: true }),
    };

    expect(selectIds({ kind: 'weakSpots' }, { questions: bundle.questions.slice(0, 5), cards })).toEqual([
      'B-4',
      'B-5',
      'B-3',
      'B-2',
      'B-1',
    ]);
  });

  it('leaves out new basic questions for a holder of the inland licence', () => {
    const cards = { 'B-4': createCard({ level: 1, inWrongList: true }) };

    const ids = selectIds({ kind: 'weakSpots' }, { cards, holdsInlandLicence: true });

    expect(ids.filter((id) => id.startsWith('B-'))).toEqual(['B-4']);
  });
});

it('keeps the basic questions of a topic for a holder of the inland licence', () => {
  expect(selectIds({ kind: 'topic', topicId: 'engine' }, { holdsInlandLicence: true })).toHaveLength(17);
});

it('drops repeated and unknown ids of a link', () => {
  expect(selectIds(parsePracticeSource({ ids: 'B-2,S-999,B-1,B-2' }))).toEqual(['B-2', 'B-1']);
});
