import { isSameMinute } from 'date-fns/isSameMinute';
import { proxy, useSnapshot } from 'valtio';

import type { Services } from './services';

const POLL_INTERVAL_MS = 1000;

const timeState = proxy({ now: new Date(0) });

/** Polls the clock, which covers midnight, a return from the background and a changed device time. */
export function startTimeTracking({ clock }: Pick<Services, 'clock'>): () => void {
  timeState.now = clock.getCurrentTime();
  const interval = setInterval(() => {
    const now = clock.getCurrentTime();
    if (!isSameMinute(now, timeState.now)) timeState.now = now;
  }, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** The time for rendering, updated once a minute. Actions read `services.clock`. */
export function useCurrentTime(): Date {
  return useSnapshot(timeState).now;
}
