import { createStoreBilling } from '@/services/billingAdapter';
import type { Billing } from '@/services/billing';

import type { StoreBillingModule, StoreSubscription } from '../../modules/store-billing';

const clock = { getCurrentTime: () => new Date('2026-05-10T12:00:00Z') };
const ASYNC_METHODS = ['getOffer', 'subscribe', 'restore', 'getEntitlement', 'manage'] as const;

function createNativeModule(subscription: StoreSubscription = { state: 'none' }): jest.Mocked<StoreBillingModule> {
  return {
    getPriceAsync: jest.fn().mockResolvedValue('CHF 5.00'),
    purchaseAsync: jest.fn().mockResolvedValue(subscription),
    getSubscriptionAsync: jest.fn().mockResolvedValue(subscription),
    restoreAsync: jest.fn().mockResolvedValue(subscription),
    openManagementAsync: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn(),
  };
}

function createBilling(nativeModule: StoreBillingModule | null): Billing {
  return createStoreBilling({ nativeModule, productId: 'monthly', clock });
}

it.each([
  ['getOffer', 'getPriceAsync'],
  ['subscribe', 'purchaseAsync'],
  ['restore', 'restoreAsync'],
  ['getEntitlement', 'getSubscriptionAsync'],
  ['manage', 'openManagementAsync'],
] as const)('%s calls %s with the product id', async (method, nativeMethod) => {
  const nativeModule = createNativeModule();
  await createBilling(nativeModule)[method]();

  expect(nativeModule[nativeMethod].mock.calls).toEqual([['monthly']]);
});

it("returns the store's price unchanged", async () => {
  expect(await createBilling(createNativeModule()).getOffer()).toBe('CHF 5.00');
});

it.each<[string, StoreSubscription, object]>([
  [
    'an App Store subscription',
    { state: 'active', expiresAtMs: Date.parse('2026-05-20T08:00:00Z') },
    { premium: true, expiresAt: '2026-05-20T08:00:00.000Z' },
  ],
  [
    'App Store billing grace',
    { state: 'active', expiresAtMs: Date.parse('2026-05-01T08:00:00Z') },
    { premium: true, expiresAt: '2026-05-10T12:00:00.000Z', isExpiryEstimated: true },
  ],
  [
    'a Google Play subscription',
    { state: 'active' },
    { premium: true, expiresAt: '2026-06-10T12:00:00.000Z', isExpiryEstimated: true },
  ],
  ['a pending purchase', { state: 'pending' }, { premium: false, expiresAt: null, isPending: true }],
  ['no subscription', { state: 'none' }, { premium: false, expiresAt: null, isPending: false }],
])('maps %s', async (_name, subscription, expected) => {
  expect(await createBilling(createNativeModule(subscription)).getEntitlement()).toEqual(expected);
});

it.each([
  ['ERR_BILLING_CANCELLED', 'cancelled'],
  ['ERR_BILLING_UNAVAILABLE', 'unavailable'],
  ['ERR_BILLING_FAILED', 'failed'],
  ['ERR_MISSING_ACTIVITY', 'failed'],
])('maps the native code %s to %s', async (nativeCode, expectedCode) => {
  const nativeModule = createNativeModule();
  nativeModule.purchaseAsync.mockRejectedValue(Object.assign(new Error('Rejected'), { code: nativeCode }));

  await expect(createBilling(nativeModule).subscribe()).rejects.toMatchObject({ code: expectedCode });
});

it.each(ASYNC_METHODS)('%s rejects with unavailable without the native module', async (method) => {
  await expect(createBilling(null)[method]()).rejects.toMatchObject({ code: 'unavailable' });
});

it('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  const nativeModule = createNativeModule();
  nativeModule.addListener.mockReturnValue({ remove });

  createBilling(nativeModule).addChangeListener(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});
