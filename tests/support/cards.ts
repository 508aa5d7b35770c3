import { NEW_CARD } from '@/progress/cardBox';

export function createCard(changes) {
  return { ...NEW_CARD, lastAnsweredAt: '2027-03-01T09:00:00.000Z', ...changes };
}
