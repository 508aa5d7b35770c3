export interface ScheduledReminder {
  date: Date;
  title: string;
  body: string;
}

/** Local notifications. Nothing is sent to a push service. */
export interface Reminders {
  /** Never shows a prompt. */
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still allows one, and resolves to whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Cancels all scheduled reminders, then schedules `reminders`. Calls must not overlap. */
  replaceSchedule(reminders: ScheduledReminder[]): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Also reports the tap that launched the app, once. Returns the unsubscribe function. */
  addTapListener(listener: () => void): () => void;
}
