import { Mutex } from 'es-toolkit/promise/mutex';
import { subscribe } from 'valtio';

import { getPreferences, preferencesStore } from '@/preferences/hooks/usePreferences';
import { formatDayKey, getDailyLog } from '@/progress/dailyLog';
import { getProgress, progressStore } from '@/progress/hooks/useProgress';
import { subscribeToForeground } from '@/services/foreground';
import type { Services } from '@/services/services';

import { getReminderProblem, setReminderProblem } from './hooks/useReminderProblem';
import { applyPermission } from './reminderActions';
import { planReminders } from './reminderPlan';

type SchedulingServices = Pick<Services, 'reminders' | 'clock'>;

function isGoalReached(now: Date): boolean {
  return getDailyLog(getProgress().dailyLogs, now).answeredCount >= getPreferences().dailyGoal;
}

/** Changes whenever the schedule has to. Most answers leave it unchanged. */
function getScheduleKey(now: Date): string {
  const { reminderEnabled, reminderTime } = getPreferences();
  return reminderEnabled ? `${formatDayKey(now)} ${reminderTime} ${isGoalReached(now)}` : 'disabled';
}

/** True while the reminder is on, or off only because permission is missing. */
function isReminderRequested(): boolean {
  return getPreferences().reminderEnabled || getReminderProblem() === 'permissionDenied';
}

async function reconcileSchedule({ reminders, clock }: SchedulingServices): Promise<void> {
  if (isReminderRequested()) {
    const isGranted = await reminders.hasPermission();
    // The learner can turn the reminder off while the check runs.
    if (isReminderRequested()) applyPermission(isGranted);
  }
  const { reminderEnabled, reminderTime } = getPreferences();
  const now = clock.getCurrentTime();
  await reminders.replaceSchedule(reminderEnabled ? planReminders(reminderTime, isGoalReached(now), now) : []);
}

/** Synchronises the scheduled notifications with settings, progress and permission. Returns a stop function. */
export function startReminderScheduling(services: SchedulingServices): () => void {
  const mutex = new Mutex();
  let scheduleKey: string;
  let isUpdateQueued = false;

  async function updateSchedule(): Promise<void> {
    scheduleKey = getScheduleKey(services.clock.getCurrentTime());
    // A queued update reads the state when it starts, so it covers this change too.
    if (isUpdateQueued) return;
    isUpdateQueued = true;
    await mutex.acquire();
    isUpdateQueued = false;
    await reconcileSchedule(services).catch(() => {
      if (getPreferences().reminderEnabled) setReminderProblem('schedulingFailed');
    });
    mutex.release();
  }

  function updateScheduleIfChanged(): void {
    if (getScheduleKey(services.clock.getCurrentTime()) !== scheduleKey) void updateSchedule();
  }

  void updateSchedule();
  const unsubscribers = [
    subscribe(preferencesStore.state, updateScheduleIfChanged),
    subscribe(progressStore.state, updateScheduleIfChanged),
    subscribeToForeground(updateSchedule),
  ];
  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    setReminderProblem(undefined);
  };
}
