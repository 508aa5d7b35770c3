import { addMonths } from 'date-fns/addMonths';

import type { StoreBillingModule, StoreSubscription } from '../../modules/store-billing';
import { type Billing, BillingError, type BillingErrorCode, type StoreEntitlement } from './billing';
import type { Clock } from './services';

interface StoreBillingOptions {
  nativeModule: StoreBillingModule | null;
  productId: string;
  clock: Clock;
}

const ERROR_CODE_BY_NATIVE_CODE: Record<string, BillingErrorCode> = {
  ERR_BILLING_CANCELLED: 'cancelled',
  ERR_BILLING_UNAVAILABLE: 'unavailable',
};

function toBillingError(error: unknown): BillingError {
  const nativeCode = error instanceof Error && 'code' in error ? String(error.code) : '';
  return new BillingError(ERROR_CODE_BY_NATIVE_CODE[nativeCode] ?? 'failed', String(error));
}

function toEntitlement({ state, expiresAtMs }: StoreSubscription, now: Date): StoreEntitlement {
  if (state !== 'active') return { premium: false, expiresAt: null, isPending: state === 'pending' };
  // Google Play reports no date. The running period ends within one month.
  if (expiresAtMs === undefined) {
    return { premium: true, expiresAt: addMonths(now, 1).toISOString(), isExpiryEstimated: true };
  }
  // In billing grace the App Store still entitles the user although the date has passed.
  if (expiresAtMs <= now.getTime()) return { premium: true, expiresAt: now.toISOString(), isExpiryEstimated: true };
  return { premium: true, expiresAt: new Date(expiresAtMs).toISOString() };
}

/** Adapts modules/store-billing. Without the native module every call rejects with `unavailable`. */
export function createStoreBilling({ nativeModule, productId, clock }: StoreBillingOptions): Billing {
  async function callStore<Result>(call: (store: StoreBillingModule) => Promise<Result>): Promise<Result> {
    if (!nativeModule) throw new BillingError('unavailable', 'The native module StoreBilling is not in this binary');
    try {
      return await call(nativeModule);
    } catch (error) {
      throw toBillingError(error);
    }
  }

  async function readEntitlement(
    call: (store: StoreBillingModule) => Promise<StoreSubscription>,
  ): Promise<StoreEntitlement> {
    return toEntitlement(await callStore(call), clock.getCurrentTime());
  }

  return {
    getOffer: () => callStore((store) => store.getPriceAsync(productId)),
    subscribe: () => readEntitlement((store) => store.purchaseAsync(productId)),
    restore: () => readEntitlement((store) => store.restoreAsync(productId)),
    getEntitlement: () => readEntitlement((store) => store.getSubscriptionAsync(productId)),
    manage: () => callStore((store) => store.openManagementAsync(productId)),
    addChangeListener(listener) {
      const subscription = nativeModule?.addListener('onSubscriptionChange', listener);
      return () => subscription?.remove();
    },
  };
}
