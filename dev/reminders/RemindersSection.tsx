import { lightFormat } from 'date-fns/lightFormat';
import type { ReactNode } from 'react';
import { useSnapshot } from 'valtio';

import { developmentSettings } from '../developmentSettings';
import { PanelSection } from '../panel/PanelSection';
import { developmentReminders } from './developmentReminders';

function togglePermission(): void {
  developmentSettings.deniesNotifications = !developmentSettings.deniesNotifications;
}

export function RemindersSection(): ReactNode {
  const { deniesNotifications } = useSnapshot(developmentSettings);
  const nextReminder = useSnapshot(developmentReminders.schedule).reminders.at(0);
  return (
    <PanelSection
      title={`Next reminder: ${nextReminder ? lightFormat(nextReminder.date, 'yyyy-MM-dd HH:mm') : 'none'}`}
      actions={[
        { label: 'Deny notifications', isActive: deniesNotifications, onPress: togglePermission },
        { label: 'Tap reminder', onPress: developmentReminders.simulateTap },
      ]}
    />
  );
}
