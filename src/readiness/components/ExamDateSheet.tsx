import type { ReactNode } from 'react';

import { updatePreferences, usePreferences } from '@/preferences/hooks/usePreferences';
import { BottomSheet } from '@/ui/BottomSheet';
import { Button } from '@/ui/Button';

import { MonthCalendar } from './MonthCalendar';

export function ExamDateSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { examDate } = usePreferences();

  function saveExamDate(dayKey: string | null): void {
    updatePreferences({ examDate: dayKey });
    onClose();
  }

  return (
    <BottomSheet title="Dein Termin" onClose={onClose}>
      <MonthCalendar selectedDayKey={examDate} onSelect={saveExamDate} />
      {examDate !== null && <Button label="Termin entfernen" variant="plain" onPress={() => saveExamDate(null)} />}
    </BottomSheet>
  );
}
