import { z } from 'zod';

import type { StoreEntitlement } from '@/services/billing';
import { createPersistentStore, getStoreValue, updateStore, useStoreValue } from '@/storage/persistentStore';

const cachedEntitlementSchema = z.object({
  premium: z.boolean(),
  expiresAt: z.iso.datetime().nullable(),
  isExpiryEstimated: z.boolean().optional(),
  isPending: z.boolean().optional(),
  lastVerifiedAt: z.iso.datetime().nullable(),
});

export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;

export const entitlementStore = createPersistentStore<CachedEntitlement>({
  name: 'entitlement',
  version: 1,
  schema: cachedEntitlementSchema,
  initialValue: { premium: false, expiresAt: null, lastVerifiedAt: null },
});

export function getCachedEntitlement(): CachedEntitlement {
  return getStoreValue(entitlementStore);
}

export function useCachedEntitlement(): CachedEntitlement {
  return useStoreValue(entitlementStore);
}

export function cacheEntitlement(entitlement: StoreEntitlement, verifiedAt: Date): void {
  updateStore(entitlementStore, () => ({ ...entitlement, lastVerifiedAt: verifiedAt.toISOString() }));
}
