import { proxy, useSnapshot } from 'valtio';

export type ReminderProblem = 'permissionDenied' | 'schedulingFailed';

const reminderStatus = proxy<{ problem?: ReminderProblem }>({});

export function getReminderProblem(): ReminderProblem | undefined {
  return reminderStatus.problem;
}

export function useReminderProblem(): ReminderProblem | undefined {
  return useSnapshot(reminderStatus, { sync: true }).problem;
}

export function setReminderProblem(problem: ReminderProblem | undefined): void {
  reminderStatus.problem = problem;
}
