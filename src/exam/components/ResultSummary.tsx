import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FinishedAttempt } from '@/progress/finishedAttempt';
import { ListGroup } from '@/ui/ListGroup';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/ProgressBar';
import { ResultHeader } from '@/ui/ResultHeader';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { defineStyles } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { describeFailure, type ExamPart, formatOutcome, formatScore, getExamParts } from '../results';

function PartScore({ part, correctCount }: { part: ExamPart; correctCount: number }): ReactNode {
  const styles = useStyles();
  const { title, questionCount, minCorrect } = part;
  return (
    <View accessible style={styles.part}>
      <Row isSpread>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="bodyStrong" isTabular>{`${correctCount} von ${questionCount}`}</Text>
      </Row>
      <View>
        <ProgressBar
          fraction={correctCount / questionCount}
          color={correctCount >= minCorrect ? 'level3' : 'incorrect'}
        />
        <View style={[styles.threshold, { left: `${(100 * minCorrect) / questionCount}%` }]} />
      </View>
      <Text variant="secondary" color="textSecondary">{`Mindestens ${minCorrect} nötig`}</Text>
    </View>
  );
}

export function ResultSummary({ attempt }: { attempt: FinishedAttempt }): ReactNode {
  const { passed, sheetNumber, status, startedAt, finishedAt, variant } = attempt;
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
        subtitle={`Bogen ${sheetNumber} · ${formatScore(attempt)} richtig · ${duration}`}
      />
      {!passed && <Text isCentered>{describeFailure(attempt)}</Text>}
      <ListGroup>
        {getExamParts(variant).map((part) => (
          <PartScore key={part.title} part={part} correctCount={attempt[part.scoreKey]} />
        ))}
      </ListGroup>
      <Notice
        icon="map"
        message="Das Ergebnis gilt für den Fragenteil. In der echten Prüfung löst du in derselben Zeit auch die Navigationsaufgabe."
        onPress={() => router.navigate('/chartwork')}
      />
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  part: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
  threshold: {
    position: 'absolute',
    top: -4,
    width: 3,
    height: 16,
    marginLeft: -1.5,
    borderRadius: 2,
    backgroundColor: colors.text,
  },
}));
