import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FinishedAttempt } from '@/progress/finishedAttempt';
import { ListGroup } from '@/ui/ListGroup';
import { Notice } from '@/ui/Notice';
import { ResultHeader } from '@/ui/ResultHeader';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { ThresholdBar } from '@/ui/ThresholdBar';
import { spacing } from '@/ui/tokens';

import { describeFailure, type ExamPart, formatOutcome, formatScore, getExamParts } from '../results';

function PartScore({ part, correctCount }: { part: ExamPart; correctCount: number }): ReactNode {
  const { title, questionCount, minCorrect } = part;
  return (
    <View accessible style={styles.part}>
      <Row isSpread>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="bodyStrong" isTabular>{`${correctCount} von ${questionCount}`}</Text>
      </Row>
      <ThresholdBar
        fraction={correctCount / questionCount}
        thresholdFraction={minCorrect / questionCount}
        color={correctCount >= minCorrect ? 'level3' : 'incorrect'}
      />
      <Text variant="secondary" color="textSecondary">{`Mindestens ${minCorrect} nötig`}</Text>
    </View>
  );
}

export function ResultSummary({ attempt }: { attempt: FinishedAttempt }): ReactNode {
  const { passed, status, startedAt, finishedAt, variant } = attempt;
  const duration =
    status === 'expired'
      ? 'Zeit abgelaufen'
      : `${differenceInMinutes(finishedAt, startedAt, { roundingMethod: 'ceil' })} Min.`;
  return (
    <>
      <ResultHeader
        icon={passed ? 'checkmark-circle' : 'close-circle'}
        tone={passed ? 'correct' : 'incorrect'}
        title={formatOutcome(attempt)}
        subtitle={`${formatScore(attempt)} richtig · ${duration}`}
      />
      {!passed && <Text isCentered>{describeFailure(attempt)}</Text>}
      <ListGroup>
        {getExamParts(variant).map((part) => (
          <PartScore key={part.title} part={part} correctCount={attempt[part.scoreKey]} />
        ))}
      </ListGroup>
      <Notice
        icon="map"
        message="Das Ergebnis gilt für den Fragenteil. In der Prüfung kommt die Navigationsaufgabe dazu."
        onPress={() => router.navigate('/chartwork')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  part: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
});
