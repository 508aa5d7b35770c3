import { getCachedEntitlement } from '@/premium/hooks/useEntitlement';
import { verifyEntitlement } from '@/premium/verification';

const ACTIVE = { premium: true, expiresAt: '2027-04-10T09:00:00.000Z' };
const ABSENT = { premium: false, expiresAt: null };

/** Starts a verification. Returns a function that resolves its request with an entitlement. */
function startVerification() {
  let resolveRequest;
  const verification = verifyEntitlement({
    billing: { getEntitlement: () => new Promise((resolve) => (resolveRequest = resolve)) },
    clock: { getCurrentTime: () => new Date('2027-03-10T09:00:00Z') },
  });
  return async (entitlement) => {
    resolveRequest(entitlement);
    await verification;
  };
}

describe('two overlapping verifications', () => {
  it('end premium when the later request reports a refund last', async () => {
    const [resolveEarlierRequest, resolveLaterRequest] = [startVerification(), startVerification()];

    await resolveEarlierRequest(ACTIVE);
    await resolveLaterRequest(ABSENT);

    expect(getCachedEntitlement().premium).toBe(false);
  });

  it('end premium when the later request reports a refund first', async () => {
    const [resolveEarlierRequest, resolveLaterRequest] = [startVerification(), startVerification()];

    await resolveLaterRequest(ABSENT);
    await resolveEarlierRequest(ACTIVE);

    expect(getCachedEntitlement().premium).toBe(false);
  });

  it('keep premium when the later request reports a renewal first', async () => {
    const [resolveEarlierRequest, resolveLaterRequest] = [startVerification(), startVerification()];

    await resolveLaterRequest(ACTIVE);
    await resolveEarlierRequest(ABSENT);

    expect(getCachedEntitlement().premium).toBe(true);
  });
});
