import type { ContentBundle, Question } from '../../src/content/schema';

/** The next content version: the same content and one sample question. */
export function createNextBundle(bundle: ContentBundle): ContentBundle {
  const contentVersion = bundle.contentVersion + 1;
  const { topicId, wikiId } = bundle.questions[0];
  const highestNumber = Math.max(...bundle.questions.map(({ id }) => Number(id.split('-')[1])));
  const question: Question = {
    id: `S-${highestNumber + 1}`,
    kind: 'specific',
    topicId,
    wikiId,
    text: `Testfrage aus Version ${contentVersion}: Wie viele Meter hat eine Seemeile?`,
    answers: ['1.852 Meter.', '1.609 Meter.', '1.000 Meter.', '2.185 Meter.'],
    correctIndex: 0,
    explanation: 'Eine Seemeile entspricht einer Bogenminute auf einem Meridian.',
    contentVersion,
  };
  return { ...bundle, contentVersion, questions: [...bundle.questions, question] };
}
