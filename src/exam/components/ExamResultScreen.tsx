import { type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { findQuestions } from '@/content/content';
import { useContent } from '@/content/hooks/useContent';
import type { FinishedAttempt } from '@/progress/finishedAttempt';
import { useExamHistory } from '@/progress/hooks/useExamHistory';
import { QuestionSolution } from '@/questions/components/QuestionSolution';
import { openPractice } from '@/questions/questionLinks';
import { Button } from '@/ui/Button';
import { closeScreen } from '@/ui/navigation';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { announceOutcome } from '@/ui/outcome';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { spacing } from '@/ui/tokens';

import { getExamSession, markResultSeen } from '../hooks/useExamSession';
import { formatOutcome } from '../results';
import { ResultSummary } from './ResultSummary';

function ExamResult({ attempt }: { attempt: FinishedAttempt }): ReactNode {
  const questionIds = Object.keys(attempt.answers);
  const questions = findQuestions(useContent(), questionIds);
  const missedQuestions = questions.filter((question) => attempt.answers[question.id] !== question.correctIndex);
  const hasMistakes = missedQuestions.length > 0;
  const [filter, setFilter] = useState<'mistakes' | 'all'>(hasMistakes ? 'mistakes' : 'all');
  // The outcome appears first. The review starts below the fold.
  const isReviewMounted = useDeferredValue(true, false);
  const filteredQuestions = filter === 'all' ? questions : missedQuestions;

  useEffect(() => {
    if (getExamSession().unseenAttemptId !== attempt.id) return;
    markResultSeen();
    announceOutcome(attempt.passed, formatOutcome(attempt));
  }, [attempt]);

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader dismiss="close" title={`Bogen ${attempt.sheetNumber}`} />}
      footer={
        hasMistakes ? (
          <Button label={`${missedQuestions.length} Fehler üben`} onPress={() => openPractice(missedQuestions)} />
        ) : (
          <Button label="Fertig" onPress={closeScreen} />
        )
      }
    >
      <FlatList
        data={isReviewMounted ? filteredQuestions : []}
        initialNumToRender={1}
        maxToRenderPerBatch={3}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.summary}>
            <ResultSummary attempt={attempt} />
            {hasMistakes && (
              <SegmentedControl
                label="Fragen anzeigen"
                options={[
                  { value: 'mistakes', label: `Fehler (${missedQuestions.length})` },
                  { value: 'all', label: `Alle (${questions.length})` },
                ]}
                value={filter}
                onChange={setFilter}
              />
            )}
          </View>
        }
        renderItem={({ item: question }) => (
          <QuestionSolution
            question={question}
            caption={`Frage ${questionIds.indexOf(question.id) + 1} von ${questionIds.length}`}
            selectedIndex={attempt.answers[question.id]}
          />
        )}
      />
    </Screen>
  );
}

export function ExamResultScreen({ attemptId }: { attemptId: string }): ReactNode {
  const attempt = useExamHistory().find(({ id }) => id === attemptId);
  return attempt ? (
    <ExamResult key={attemptId} attempt={attempt} />
  ) : (
    <NotFoundScreen title="Dieses Ergebnis gibt es nicht" />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.md },
  summary: { gap: spacing.md },
});
