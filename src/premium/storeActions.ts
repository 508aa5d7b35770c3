import { BillingError, type BillingErrorCode, type StoreEntitlement } from '@/services/billing';
import { isOnline } from '@/services/connectivity';
import type { Services } from '@/services/services';

import { cachePurchaseResult, verifyEntitlement } from './verification';

export type StoreAction = 'subscribe' | 'restore' | 'manage';
export type StoreOutcome = BillingErrorCode | 'premium' | 'pending' | 'nothingToRestore';

function getOutcome(action: 'subscribe' | 'restore', { premium, isPending }: StoreEntitlement): StoreOutcome {
  if (premium) return 'premium';
  if (isPending) return 'pending';
  return action === 'restore' ? 'nothingToRestore' : 'failed';
}

/** Never rejects. Resolves to undefined if there is nothing to tell the learner. */
export async function runStoreAction(
  services: Pick<Services, 'billing' | 'clock'>,
  action: StoreAction,
): Promise<StoreOutcome | undefined> {
  // Offline, a store can answer from its own cache or report a cancellation that did not happen.
  if (!isOnline()) return 'unavailable';
  try {
    if (action === 'manage') {
      await services.billing.manage();
      void verifyEntitlement(services);
      return undefined;
    }
    const entitlement = await services.billing[action]();
    cachePurchaseResult(entitlement, services.clock.getCurrentTime());
    return getOutcome(action, entitlement);
  } catch (error) {
    return error instanceof BillingError ? error.code : 'failed';
  }
}
