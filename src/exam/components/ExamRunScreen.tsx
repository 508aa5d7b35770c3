import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Pager } from '@/ui/Pager';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';

import type { RunningAttempt } from '../attempt';
import { showExamQuestion, useExamSession } from '../hooks/useExamSession';
import { Countdown } from './Countdown';
import { ExamQuestion } from './ExamQuestion';
import { ExamResultScreen } from './ExamResultScreen';
import { QuestionNavigator } from './QuestionNavigator';
import { SubmitDialog } from './SubmitDialog';

const FOOTER_BUTTON = { color: 'primary', background: 'primaryContainer', size: 52 } as const;

function RunningExam({ attempt }: { attempt: RunningAttempt }): ReactNode {
  // The questions of an attempt never change. Keeping the first array lets an answer skip the pages' render.
  const [items] = useState(attempt.items);
  const { currentIndex, sheetNumber, startedAt, durationSec } = attempt;
  const [overlay, setOverlay] = useState<'navigator' | 'submit'>();
  const isLastQuestion = currentIndex === items.length - 1;

  function jumpToQuestion(itemIndex: number): void {
    setOverlay(undefined);
    showExamQuestion(itemIndex);
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          dismiss="close"
          trailing={
            <Button
              label="Abgeben"
              variant="secondary"
              isCompact
              maxFontSizeMultiplier={1.15}
              onPress={() => setOverlay('submit')}
            />
          }
        >
          <Countdown startedAt={startedAt} durationSec={durationSec} />
        </ScreenHeader>
      }
      footer={
        <Row>
          <IconButton
            {...FOOTER_BUTTON}
            icon="chevron-back"
            label="Vorige Frage"
            isDisabled={currentIndex === 0}
            onPress={() => showExamQuestion(currentIndex - 1)}
          />
          <IconButton {...FOOTER_BUTTON} icon="grid" label="Übersicht" onPress={() => setOverlay('navigator')} />
          <Button
            label={isLastQuestion ? 'Fertig' : 'Weiter'}
            isRepeatable={false}
            style={styles.next}
            onPress={() => (isLastQuestion ? setOverlay('submit') : showExamQuestion(currentIndex + 1))}
          />
        </Row>
      }
    >
      <Pager
        index={currentIndex}
        pageCount={items.length}
        renderPage={(itemIndex) => (
          <ExamQuestion
            item={items[itemIndex]}
            itemIndex={itemIndex}
            caption={`Bogen ${sheetNumber} · Frage ${itemIndex + 1} von ${items.length}`}
          />
        )}
      />
      {overlay === 'navigator' && (
        <QuestionNavigator attempt={attempt} onSelect={jumpToQuestion} onClose={() => setOverlay(undefined)} />
      )}
      {overlay === 'submit' && <SubmitDialog attempt={attempt} onCancel={() => setOverlay(undefined)} />}
    </Screen>
  );
}

/** Shows the running attempt, and its result once it is submitted or expires. */
export function ExamRunScreen(): ReactNode {
  const { runningAttempt, unseenAttemptId } = useExamSession();
  // Showing the result clears unseenAttemptId, so the screen keeps its own copy.
  const [resultId, setResultId] = useState(unseenAttemptId);
  if (unseenAttemptId !== null && unseenAttemptId !== resultId) setResultId(unseenAttemptId);

  if (runningAttempt) return <RunningExam key={runningAttempt.id} attempt={runningAttempt} />;
  return resultId === null ? <Redirect href="/exams" /> : <ExamResultScreen attemptId={resultId} />;
}

const styles = StyleSheet.create({ next: { flex: 1 } });
