import { range } from 'es-toolkit';
import * as fc from 'fast-check';

import { type FeedbackDraft, pruneSentDrafts } from '@/feedback/drafts';

import { createFeedbackMessage } from '../server/support/fixtures';

function createDrafts(statuses: FeedbackDraft['status'][]): FeedbackDraft[] {
  return statuses.map((status, index) => ({ ...createFeedbackMessage({ id: String(index) }), status }));
}

it('keeps the 20 newest sent drafts', () => {
  const drafts = pruneSentDrafts(createDrafts(Array(22).fill('sent')));

  expect(drafts.map((draft) => Number(draft.id))).toEqual(range(2, 22));
});

it('never drops a queued or failed draft', () => {
  const statusesArbitrary = fc.array(fc.constantFrom('queued', 'sent', 'failed'), { maxLength: 120, size: 'max' });
  const isUnsent = (draft: FeedbackDraft): boolean => draft.status !== 'sent';

  fc.assert(
    fc.property(statusesArbitrary, (statuses) => {
      const drafts = createDrafts(statuses);
      expect(pruneSentDrafts(drafts).filter(isUnsent)).toEqual(drafts.filter(isUnsent));
    }),
    { seed: 7 },
  );
});
