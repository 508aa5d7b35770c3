import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import type { ContentBundle, Question } from '@/content/schema';
import type { FeedbackMessage } from '@/services/backendContract';

function createQuestion(id: string, kind: Question['kind']): Question {
  return {
    id,
    kind,
    topicId: 'weather',
    text: `Testfrage ${id} über Böen`,
    answers: ['Eins', 'Zwei', 'Drei', 'Vier'],
    correctIndex: 0,
    explanation: 'Eins ist richtig.',
    wikiId: 'wind',
    contentVersion: 1,
  };
}

/** The smallest valid bundle: B-1 to B-7 and S-73 to S-95 on one sheet, as content version 7. */
export function createMinimalBundle(overrides: Partial<ContentBundle> = {}): ContentBundle {
  const basicIds = range(1, 8).map((number) => `B-${number}`);
  const specificIds = range(73, 96).map((number) => `S-${number}`);
  return {
    schemaVersion: 1,
    contentVersion: 7,
    edition: 'training',
    questions: [
      ...basicIds.map((id) => createQuestion(id, 'basic')),
      ...specificIds.map((id) => createQuestion(id, 'specific')),
    ],
    topics: [{ id: 'weather', title: 'Wetter', order: 1 }],
    sheets: [{ number: 1, basicIds, specificIds }],
    wikiArticles: [
      {
        id: 'wind',
        topicId: 'weather',
        title: 'Wind',
        summary: 'Luft in Bewegung',
        bodyMarkdown: 'Wind weht vom Hoch zum Tief.',
        imageRefs: ['wind'],
        mnemonic: 'Vom Hoch zum Tief.',
        soundSignals: [],
        lightCharacteristics: [],
      },
    ],
    scenarios: [],
    images: { wind: '<svg viewBox="0 0 360 200"></svg>' },
    ...overrides,
  };
}

export function createFeedbackMessage(overrides: Partial<FeedbackMessage> = {}): FeedbackMessage {
  return {
    id: randomUUID(),
    category: 'wish',
    text: 'Bitte mehr Fragen zu Gezeiten.',
    createdAt: '2026-05-04T08:30:00.000Z',
    ...overrides,
  };
}
