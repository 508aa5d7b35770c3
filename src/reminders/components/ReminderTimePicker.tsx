import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { updatePreferences, usePreferences } from '@/preferences/hooks/usePreferences';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { formatTimeField, parseTime, shiftTimeField, type TimeOfDay } from '../reminderTime';

const MINUTE_STEP = 5;

function TimeField({ field, label, step }: { field: keyof TimeOfDay; label: string; step: number }): ReactNode {
  const { reminderTime } = usePreferences();
  const shiftTime = (amount: number): void =>
    updatePreferences({ reminderTime: shiftTimeField(reminderTime, field, amount) });
  useAnnouncement(formatTimeField(parseTime(reminderTime)[field]));
  const buttonColors = { color: 'primary', background: 'primaryContainer' } as const;
  return (
    <View style={styles.field}>
      <IconButton {...buttonColors} icon="chevron-up" label={`${label} erhöhen`} onPress={() => shiftTime(step)} />
      <Text variant="title" isTabular maxFontSizeMultiplier={1.6}>
        {formatTimeField(parseTime(reminderTime)[field])}
      </Text>
      <IconButton
        {...buttonColors}
        icon="chevron-down"
        label={`${label} verringern`}
        onPress={() => shiftTime(-step)}
      />
    </View>
  );
}

/** Stores each change at once. */
export function ReminderTimePicker(): ReactNode {
  return (
    <Row role="group" aria-label="Uhrzeit der Erinnerung" style={styles.picker}>
      <TimeField field="hours" label="Stunde" step={1} />
      <Text variant="title" aria-hidden maxFontSizeMultiplier={1.6}>
        :
      </Text>
      <TimeField field="minutes" label="Minute" step={MINUTE_STEP} />
    </Row>
  );
}

const styles = StyleSheet.create({
  picker: { justifyContent: 'center' },
  field: { minWidth: 64, alignItems: 'center', gap: spacing.sm },
});
