import { proxy, useSnapshot } from 'valtio';
import { subscribeKey } from 'valtio/utils';

import type { Services } from './services';

const connectivity = proxy({ isOnline: true });

export function startConnectivityTracking({ network }: Pick<Services, 'network'>): () => void {
  return network.subscribe((isOnline) => {
    connectivity.isOnline = isOnline;
  });
}

export function useIsOnline(): boolean {
  return useSnapshot(connectivity).isOnline;
}

export function isOnline(): boolean {
  return connectivity.isOnline;
}

/** Calls `listener` when connectivity returns. Returns an unsubscribe function. */
export function subscribeToReconnect(listener: () => void): () => void {
  return subscribeKey(connectivity, 'isOnline', (isNowOnline) => {
    if (isNowOnline) listener();
  });
}
