import { isPremiumActive, isResourceAllowed, type Resource } from '@/premium/access';

describe('isPremiumActive', () => {
  const entitlement = { premium: true, expiresAt: '2027-04-10T09:00:00.000Z' };

  it('is true one millisecond before the grace period ends', () => {
    expect(isPremiumActive(entitlement, new Date('2027-04-13T08:59:59.999Z'))).toBe(true);
  });

  it('is false when the grace period ends', () => {
    expect(isPremiumActive(entitlement, new Date('2027-04-13T09:00:00.000Z'))).toBe(false);
  });

  it('gives no grace period without premium', () => {
    expect(isPremiumActive({ ...entitlement, premium: false }, new Date('2027-04-01T09:00:00.000Z'))).toBe(false);
  });
});

describe('isResourceAllowed', () => {
  it.each<[Resource, number, boolean]>([
    [{ kind: 'question' }, 1, true],
    [{ kind: 'question' }, 0, false],
    [{ kind: 'sheet', sheetNumber: 1 }, 0, true],
    [{ kind: 'sheet', sheetNumber: 2 }, 10, false],
    [{ kind: 'search' }, 10, false],
  ])('for %j with %i free questions left is %s', (resource, remainingFreeQuestions, expected) => {
    expect(isResourceAllowed({ isPremium: false, remainingFreeQuestions }, resource)).toBe(expected);
  });

  it.each<Resource>([{ kind: 'question' }, { kind: 'sheet', sheetNumber: 15 }, { kind: 'search' }])(
    'allows %j with premium',
    (resource) => {
      expect(isResourceAllowed({ isPremium: true, remainingFreeQuestions: 0 }, resource)).toBe(true);
    },
  );
});
