import { isOnline, subscribeToReconnect } from '@/services/connectivity';
import { subscribeToForeground } from '@/services/foreground';
import type { Services } from '@/services/services';

import { cacheEntitlement, getCachedEntitlement } from './hooks/useEntitlement';

/** Replaces the cache with the store's answer. Without an answer the cache stays, and with it the grace period. */
export async function verifyEntitlement({ billing, clock }: Pick<Services, 'billing' | 'clock'>): Promise<void> {
  if (!isOnline()) return;
  const cacheAtRequest = getCachedEntitlement();
  const entitlement = await billing.getEntitlement().catch(() => undefined);
  if (!entitlement) return;
  // A negative answer can be stale: it may predate a purchase, or come from the store's offline cache.
  const isPossiblyStale = getCachedEntitlement() !== cacheAtRequest || !isOnline();
  if (entitlement.premium || !isPossiblyStale) cacheEntitlement(entitlement, clock.getCurrentTime());
}

/** Verifies now, on return to the foreground, on reconnect and after a store transaction. Returns a stop function. */
export function startEntitlementVerification(services: Pick<Services, 'billing' | 'clock'>): () => void {
  const runVerification = (): void => void verifyEntitlement(services);
  runVerification();
  const unsubscribers = [
    subscribeToForeground(runVerification),
    subscribeToReconnect(runVerification),
    services.billing.addChangeListener(runVerification),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
