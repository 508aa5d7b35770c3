import { addMonths } from 'date-fns/addMonths';
import { isAfter } from 'date-fns/isAfter';
import { delay } from 'es-toolkit/promise/delay';
import { subscribeKey } from 'valtio/utils';
import { type Billing, BillingError, type BillingErrorCode, type StoreEntitlement } from '@/services/billing';
import { isOnline } from '@/services/connectivity';
import type { Clock } from '@/services/services';

const PRICE = '4,99\u00A0€';

export type FakeBillingState = {
  /** Null without a subscription. The fake does not renew it. */
  subscriptionExpiresAt: string | null;
  /** `unavailable` affects every call, `failed` and `cancelled` a purchase or restore, `pending` a purchase. */
  billingFault: BillingErrorCode | 'pending' | null;
  billingDelayMs: number;
  isPurchasePending: boolean;
  /** A purchase from another device, which only `restore` finds. */
  hasRestorablePurchase: boolean;
};

export const INITIAL_BILLING_STATE: FakeBillingState = {
  subscriptionExpiresAt: null,
  billingFault: null,
  billingDelayMs: 0,
  isPurchasePending: false,
  hasRestorablePurchase: false,
};

export function grantSubscription(state: FakeBillingState, now: Date): void {
  state.subscriptionExpiresAt = addMonths(now, 1).toISOString();
  state.isPurchasePending = false;
}

/** `state` must be a valtio proxy: a change of `subscriptionExpiresAt` is reported like a store transaction. */
export function createFakeBilling(state: FakeBillingState, clock: Clock): Billing {
  async function contactStore(): Promise<void> {
    if (state.billingDelayMs > 0) await delay(state.billingDelayMs);
    if (state.billingFault === 'unavailable' || !isOnline()) throw new BillingError('unavailable', 'Simulated outage');
  }

  async function runStoreDialog(): Promise<void> {
    await contactStore();
    const fault = state.billingFault;
    if (fault === 'failed' || fault === 'cancelled') throw new BillingError(fault, `Simulated billingFault ${fault}`);
  }

  function readEntitlement(): StoreEntitlement {
    const expiresAt = state.subscriptionExpiresAt;
    if (expiresAt !== null && isAfter(expiresAt, clock.getCurrentTime())) return { premium: true, expiresAt };
    return { premium: false, expiresAt: null, isPending: state.isPurchasePending };
  }

  return {
    getOffer: () => contactStore().then(() => PRICE),
    getEntitlement: () => contactStore().then(readEntitlement),
    async subscribe() {
      await runStoreDialog();
      if (state.billingFault === 'pending') state.isPurchasePending = true;
      else grantSubscription(state, clock.getCurrentTime());
      return readEntitlement();
    },
    async restore() {
      await runStoreDialog();
      if (state.hasRestorablePurchase) grantSubscription(state, clock.getCurrentTime());
      return readEntitlement();
    },
    manage: () => contactStore().then(() => console.info("A device opens the store's subscription page here.")),
    addChangeListener: (listener) => subscribeKey(state, 'subscriptionExpiresAt', listener),
  };
}
