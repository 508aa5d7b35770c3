import { proxy, ref } from 'valtio';
import type { Reminders, ScheduledReminder } from '@/services/reminders';

export type FakeRemindersState = { deniesNotifications: boolean };

export type FakeReminders = Reminders & {
  /** A valtio proxy. */
  schedule: { reminders: ScheduledReminder[] };
  simulateTap(): void;
};

/** Records the schedule and shows no notification. */
export function createFakeReminders(state: FakeRemindersState): FakeReminders {
  const schedule = proxy<FakeReminders['schedule']>({ reminders: [] });
  const tapListeners = new Set<() => void>();
  let hasUndeliveredTap = false;
  const hasPermission = async (): Promise<boolean> => !state.deniesNotifications;

  return {
    schedule,
    hasPermission,
    requestPermission: hasPermission,
    async replaceSchedule(reminders) {
      schedule.reminders = ref(reminders);
    },
    openSystemSettings: async () => console.info("A device opens the app's system settings here."),
    addTapListener(listener) {
      tapListeners.add(listener);
      if (hasUndeliveredTap) listener();
      hasUndeliveredTap = false;
      return () => tapListeners.delete(listener);
    },
    simulateTap() {
      hasUndeliveredTap = tapListeners.size === 0;
      tapListeners.forEach((listener) => listener());
    },
  };
}
