import { getPreferences, updatePreferences } from '@/preferences/hooks/usePreferences';
import type { Services } from '@/services/services';

import { type ReminderProblem, setReminderProblem } from './hooks/useReminderProblem';

/** Keeps the reminder time. `problem` is the reason, unless the learner chose this. */
export function disableReminder(problem?: ReminderProblem): void {
  setReminderProblem(problem);
  updatePreferences({ reminderEnabled: false });
}

export function applyPermission(isGranted: boolean): void {
  if (!isGranted) return disableReminder('permissionDenied');
  setReminderProblem(undefined);
  // This runs at each launch and return to the foreground, where an update would re-render the app and write storage.
  if (!getPreferences().reminderEnabled) updatePreferences({ reminderEnabled: true });
}

/** The only caller of the permission prompt. Resolves to whether the reminder is on. */
export async function enableReminder({ reminders }: Pick<Services, 'reminders'>): Promise<boolean> {
  try {
    const isGranted = await reminders.requestPermission();
    applyPermission(isGranted);
    return isGranted;
  } catch {
    disableReminder('schedulingFailed');
    return false;
  }
}
