import { type DailyLogs, getDailyLog } from '@/progress/dailyLog';
import { getProgress, useProgress } from '@/progress/hooks/useProgress';
import { useCurrentTime } from '@/services/currentTime';

import { type Access, FREE_QUESTIONS_PER_DAY, isPremiumActive } from '../access';
import { type CachedEntitlement, getCachedEntitlement, useCachedEntitlement } from './useEntitlement';

function computeAccess(entitlement: CachedEntitlement, dailyLogs: DailyLogs, now: Date): Access {
  return {
    isPremium: isPremiumActive(entitlement, now),
    remainingFreeQuestions: Math.max(FREE_QUESTIONS_PER_DAY - getDailyLog(dailyLogs, now).freeAnsweredCount, 0),
  };
}

export function getAccess(now: Date): Access {
  return computeAccess(getCachedEntitlement(), getProgress().dailyLogs, now);
}

export function useAccess(): Access {
  return computeAccess(useCachedEntitlement(), useProgress().dailyLogs, useCurrentTime());
}
