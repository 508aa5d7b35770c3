import { type ReactNode, useState } from 'react';

import { usePreferences } from '@/preferences/hooks/usePreferences';
import { ReminderProblemNotice } from '@/reminders/components/ReminderProblemNotice';
import { ReminderTimePicker } from '@/reminders/components/ReminderTimePicker';
import { disableReminder, enableReminder } from '@/reminders/reminderActions';
import { useServices } from '@/services/ServicesContext';
import { BottomSheet } from '@/ui/BottomSheet';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow, SwitchRow } from '@/ui/ListRow';

export function ReminderSection(): ReactNode {
  const services = useServices();
  const { reminderEnabled, reminderTime } = usePreferences();
  // Keeps the switch on while the system asks for permission, so that it does not jump back and forth.
  const [isRequesting, setIsRequesting] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function toggleReminder(isEnabled: boolean): Promise<void> {
    if (!isEnabled) return disableReminder();
    setIsRequesting(true);
    await enableReminder(services);
    setIsRequesting(false);
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="notifications"
          title="Erinnerung"
          subtitle="Wenn dein Tagesziel offen ist"
          value={reminderEnabled || isRequesting}
          onChange={toggleReminder}
        />
        {reminderEnabled && (
          <ListRow icon="time" title="Uhrzeit" subtitle={`${reminderTime} Uhr`} onPress={() => setIsPickerOpen(true)} />
        )}
      </ListGroup>
      <ReminderProblemNotice />
      {isPickerOpen && (
        <BottomSheet title="Uhrzeit" onClose={() => setIsPickerOpen(false)}>
          <ReminderTimePicker />
          <Button label="Fertig" onPress={() => setIsPickerOpen(false)} />
        </BottomSheet>
      )}
    </>
  );
}
