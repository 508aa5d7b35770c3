import { type ReactNode, useState } from 'react';

import { usePreferences } from '@/preferences/hooks/usePreferences';
import { ListRow } from '@/ui/ListRow';

import { formatLongDate } from '../calendar';
import { ExamDateSheet } from './ExamDateSheet';

/** A row for a `ListGroup` that shows the exam date and opens its calendar. */
export function ExamDateRow(): ReactNode {
  const { examDate } = usePreferences();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="calendar"
        title={'Prüfungs\u00ADtermin'}
        subtitle={examDate === null ? 'Eintragen und Lernplan erhalten' : formatLongDate(examDate)}
        label={`Prüfungstermin, ${examDate === null ? 'nicht eingetragen' : formatLongDate(examDate)}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ExamDateSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
