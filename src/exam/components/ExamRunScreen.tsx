import { Redirect } from 'expo-router';
import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';

import type { RunningAttempt } from '../attempt';
import { getResultHref } from '../examLinks';
import { showExamQuestion, useExamSession } from '../hooks/useExamSession';
import { Countdown } from './Countdown';
import { ExamQuestion } from './ExamQuestion';
import { QuestionNavigator } from './QuestionNavigator';
import { SubmitDialog } from './SubmitDialog';

const FOOTER_BUTTON = { color: 'primary', background: 'primaryContainer', size: 52 } as const;

function RunningExam({ attempt }: { attempt: RunningAttempt }): ReactNode {
  const { items, currentIndex, sheetNumber, startedAt, durationSec } = attempt;
  const [overlay, setOverlay] = useState<'navigator' | 'submit'>();
  const scrollRef = useRef<ScrollView>(null);
  const item = items[currentIndex];
  const isLastQuestion = currentIndex === items.length - 1;

  useLayoutEffect(() => scrollRef.current?.scrollTo({ y: 0, animated: false }), [currentIndex]);

  function jumpToQuestion(itemIndex: number): void {
    setOverlay(undefined);
    showExamQuestion(itemIndex);
  }

  return (
    <Screen
      scrollRef={scrollRef}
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
      <ExamQuestion
        item={item}
        caption={`Bogen ${sheetNumber} · Frage ${currentIndex + 1} von ${items.length} · ${item.kind === 'basic' ? 'Basis' : 'Spezifisch'}`}
      />
      {overlay === 'navigator' && (
        <QuestionNavigator attempt={attempt} onSelect={jumpToQuestion} onClose={() => setOverlay(undefined)} />
      )}
      {overlay === 'submit' && <SubmitDialog attempt={attempt} onCancel={() => setOverlay(undefined)} />}
    </Screen>
  );
}

/** Shows the running attempt, and is replaced by its result once it is submitted or expires. */
export function ExamRunScreen(): ReactNode {
  const { runningAttempt, unseenAttemptId } = useExamSession();
  if (runningAttempt) return <RunningExam attempt={runningAttempt} />;
  return <Redirect href={unseenAttemptId === null ? '/exams' : getResultHref(unseenAttemptId)} />;
}

const styles = StyleSheet.create({ next: { flex: 1 } });
