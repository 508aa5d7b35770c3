export interface StoreEntitlement {
  premium: boolean;
  /** ISO time at which the paid period ends, or null without premium. */
  expiresAt: string | null;
  /** The store gave no usable date, so `expiresAt` only bounds the offline cache and must not be displayed. */
  isExpiryEstimated?: boolean;
  /** A purchase waits for a payment or a guardian's approval. */
  isPending?: boolean;
}

export type BillingErrorCode = 'cancelled' | 'unavailable' | 'failed';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** Every asynchronous method rejects with a `BillingError`. */
export interface Billing {
  /** Resolves to the store's localised price of one month, such as "4,99 €". */
  getOffer(): Promise<string>;
  subscribe(): Promise<StoreEntitlement>;
  /** May ask the user to sign in to the store. */
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Opens the store's subscription page. */
  manage(): Promise<void>;
  /** Reports a transaction outside `subscribe`, such as an approval or a refund. Returns the unsubscribe function. */
  addChangeListener(listener: () => void): () => void;
}
