import { type DailyLogs, getDailyLog } from '@/progress/dailyLog';
import { getProgress, useProgress } from '@/progress/hooks/useProgress';
import { useCurrentTime } from '@/services/currentTime';
import { getStoreValue, useStoreValue } from '@/storage/persistentStore';

import { type Access, FREE_QUESTIONS_PER_DAY, isPremiumActive } from '../access';
import { type CachedEntitlement, entitlementStore } from './useEntitlement';

function computeAccess(entitlement: CachedEntitlement, dailyLogs: DailyLogs, now: Date): Access {
  return {
    isPremium: isPremiumActive(entitlement, now),
    remainingFreeQuestions: Math.max(FREE_QUESTIONS_PER_DAY - getDailyLog(dailyLogs, now).freeAnsweredCount, 0),
  };
}

export function getAccess(now: Date): Access {
  return computeAccess(getStoreValue(entitlementStore), getProgress().dailyLogs, now);
}

export function useAccess(): Access {
  return computeAccess(useStoreValue(entitlementStore), useProgress().dailyLogs, useCurrentTime());
}
