import { resetCardsAndLogs } from '@/progress/hooks/useProgress';
import type { Services } from '@/services/services';

/** Clears all learning state. The entitlement, the preferences and today's used free quota stay. */
export function resetProgress({ clock }: Pick<Services, 'clock'>): void {
  resetCardsAndLogs(clock.getCurrentTime());
}
