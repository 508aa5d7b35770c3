import * as v from 'valibot';

import type { StoreEntitlement } from '@/services/billing';
import { utcTimestampSchema } from '@/services/validation';
import { createPersistentStore, getStoreValue, updateStore, useStoreValue } from '@/storage/persistentStore';

const cachedEntitlementSchema = v.object({
  premium: v.boolean(),
  expiresAt: v.nullable(utcTimestampSchema),
  isExpiryEstimated: v.optional(v.boolean()),
  isPending: v.optional(v.boolean()),
  lastVerifiedAt: v.nullable(utcTimestampSchema),
});

export type CachedEntitlement = v.InferOutput<typeof cachedEntitlementSchema>;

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
