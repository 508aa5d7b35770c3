import { usePreferences } from '@/preferences/hooks/usePreferences';
import { getDailyLog } from '@/progress/dailyLog';
import { useProgress } from '@/progress/hooks/useProgress';

import { createStudyPlan, type StudyPlan } from '../studyPlan';
import { useReadinessInput } from './useReadiness';

/** Undefined without an exam date. */
export function useStudyPlan(): StudyPlan | undefined {
  const input = useReadinessInput();
  const { examDate } = usePreferences();
  const { dailyLogs } = useProgress();
  if (examDate === null) return undefined;
  return createStudyPlan({ ...input, examDate, answeredToday: getDailyLog(dailyLogs, input.now).answeredCount });
}
