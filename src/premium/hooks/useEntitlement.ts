import { z } from 'zod';

import { createPersistentStore } from '@/storage/persistentStore';

const cachedEntitlementSchema = z.object({
  premium: z.boolean(),
  expiresAt: z.iso.datetime().nullable(),
  lastVerifiedAt: z.iso.datetime().nullable(),
});

export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;

export const entitlementStore = createPersistentStore<CachedEntitlement>({
  name: 'entitlement',
  version: 1,
  schema: cachedEntitlementSchema,
  initialValue: { premium: false, expiresAt: null, lastVerifiedAt: null },
});
