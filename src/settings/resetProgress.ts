import { chartworkStore } from '@/chartwork/hooks/useChartwork';
import { resetExams } from '@/exam/hooks/useExamSession';
import { resetCardsAndLogs } from '@/progress/hooks/useProgress';
import type { Services } from '@/services/services';
import { updateStore } from '@/storage/persistentStore';

/** Clears all learning state. The entitlement, the preferences and today's used free quota stay. */
export function resetProgress({ clock }: Pick<Services, 'clock'>): void {
  resetExams();
  updateStore(chartworkStore, () => chartworkStore.initialValue);
  resetCardsAndLogs(clock.getCurrentTime());
}
