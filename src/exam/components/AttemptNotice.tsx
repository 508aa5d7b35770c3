import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCurrentTime } from '@/services/currentTime';
import { formatCount } from '@/ui/format';
import { Notice } from '@/ui/Notice';

import { countAnsweredItems, getRemainingSeconds } from '../attempt';
import { getResultHref } from '../examLinks';
import { useExamSession } from '../hooks/useExamSession';

/** Offers to resume the running attempt, or to open the result of one that expired elsewhere. */
export function AttemptNotice(): ReactNode {
  const { runningAttempt, unseenAttemptId } = useExamSession();
  const now = useCurrentTime();
  if (runningAttempt) {
    const remainingMinutes = Math.max(Math.round(getRemainingSeconds(runningAttempt, now) / 60), 1);
    const answered = `${countAnsweredItems(runningAttempt)} von ${runningAttempt.items.length} beantwortet`;
    return (
      <Notice
        icon="stopwatch"
        title={`Bogen ${runningAttempt.sheetNumber} fortsetzen`}
        message={`${answered}, noch etwa ${formatCount(remainingMinutes, 'Minute', 'Minuten')}`}
        onPress={() => router.navigate('/exam/run')}
      />
    );
  }
  if (unseenAttemptId === null) return null;
  return (
    <Notice
      icon="ribbon"
      title="Dein Bogen ist ausgewertet"
      message="Sieh dir das Ergebnis an"
      onPress={() => router.navigate(getResultHref(unseenAttemptId))}
    />
  );
}
