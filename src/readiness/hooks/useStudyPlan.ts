import memoizeOne from 'memoize-one';

import { usePreferences } from '@/preferences/hooks/usePreferences';
import { getDailyLog } from '@/progress/dailyLog';
import { useProgress } from '@/progress/hooks/useProgress';

import type { ReadinessInput } from '../readiness';
import { createStudyPlan, type StudyPlan } from '../studyPlan';
import { useReadinessInput } from './useReadiness';

const getSharedPlan = memoizeOne((input: ReadinessInput, examDate: string, answeredToday: number): StudyPlan =>
  createStudyPlan({ ...input, examDate, answeredToday }),
);

/** Undefined without an exam date. */
export function useStudyPlan(): StudyPlan | undefined {
  const input = useReadinessInput();
  const { examDate } = usePreferences();
  const { dailyLogs } = useProgress();
  if (examDate === null) return undefined;
  return getSharedPlan(input, examDate, getDailyLog(dailyLogs, input.now).answeredCount);
}
