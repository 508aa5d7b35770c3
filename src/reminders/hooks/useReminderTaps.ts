import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';

/** Opens practice when the learner taps a reminder. It belongs in a layout that stays mounted. */
export function useReminderTaps(): void {
  const { reminders } = useServices();
  useEffect(() => reminders.addTapListener(() => router.navigate('/practice')), [reminders]);
}
