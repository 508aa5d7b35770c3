import { lightFormat } from 'date-fns/lightFormat';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { FinishedAttempt } from '@/progress/finishedAttempt';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

import { getResultHref } from '../examLinks';
import { formatOutcome, formatScore } from '../results';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 20;

export function ExamHistory({ attempts }: { attempts: FinishedAttempt[] }): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (attempts.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="time"
          title="Noch kein Bogen geschrieben"
          message="Finde heraus, wo du stehst. Deine Ergebnisse sammeln sich hier."
          action={{ label: 'Mit Bogen 1 starten', onPress: () => router.navigate('/exam/sheet/1') }}
        />
      </Card>
    );
  }
  return (
    <>
      <ListGroup>
        {attempts
          .slice(-rowCount)
          .reverse()
          .map((attempt) => (
            <ListRow
              key={attempt.id}
              icon={attempt.passed ? 'checkmark' : 'close'}
              tone={attempt.passed ? 'correct' : 'incorrect'}
              title={`Bogen ${attempt.sheetNumber} · ${formatOutcome(attempt)}`}
              subtitle={`${formatScore(attempt)} · ${lightFormat(attempt.finishedAt, 'dd.MM.yyyy, HH:mm')}`}
              onPress={() => router.navigate(getResultHref(attempt.id))}
            />
          ))}
      </ListGroup>
      {attempts.length > rowCount && (
        <Button label="Ältere Ergebnisse" variant="plain" onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)} />
      )}
    </>
  );
}
