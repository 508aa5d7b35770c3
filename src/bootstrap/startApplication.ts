import { loadContent, startContentUpdates } from '@/content/updates/contentUpdates';
import { startExamTracking } from '@/exam/examTracking';
import { startFeedbackDelivery } from '@/feedback/delivery';
import { startEntitlementVerification } from '@/premium/verification';
import { startReminderScheduling } from '@/reminders/scheduling';
import { startConnectivityTracking } from '@/services/connectivity';
import { startTimeTracking } from '@/services/currentTime';
import type { Services } from '@/services/services';
import { hydrateStores } from '@/storage/hydrateStores';
import { startWriteQueue } from '@/storage/writeQueue';

import { PERSISTENT_STORES } from './persistentStores';

/** Loads stored state and content, then attaches listeners. Resolves to a function that detaches them. */
export async function startApplication(services: Services): Promise<() => void> {
  await hydrateStores(services.storage, PERSISTENT_STORES, services.clock.getCurrentTime());
  await loadContent(services);

  const stopFunctions = [
    startWriteQueue(services.storage, PERSISTENT_STORES),
    startTimeTracking(services),
    startConnectivityTracking(services),
    startExamTracking(services),
    startContentUpdates(services),
    startFeedbackDelivery(services),
    startEntitlementVerification(services),
    startReminderScheduling(services),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
