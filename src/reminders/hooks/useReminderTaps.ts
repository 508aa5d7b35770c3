import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';

function openPracticeFromRoot(): void {
  // iOS would present a screen above an open sheet as another sheet.
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/practice');
}

/** Opens practice when the learner taps a reminder. It belongs in a layout that stays mounted. */
export function useReminderTaps(): void {
  const { reminders } = useServices();
  useEffect(() => reminders.addTapListener(openPracticeFromRoot), [reminders]);
}
