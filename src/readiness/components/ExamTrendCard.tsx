import { parseISO } from 'date-fns/parseISO';
import { uniq } from 'es-toolkit/array/uniq';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Line, Path, Polyline, Text as SvgText } from 'react-native-svg';

import { countAttemptQuestions, countCorrectAnswers, type FinishedAttempt } from '@/progress/finishedAttempt';
import { useExamHistory } from '@/progress/hooks/useExamHistory';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { formatCount, formatPercent } from '@/ui/format';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { fontFamily, spacing } from '@/ui/tokens';

import { formatGermanDate } from '../calendar';
import { CHART_HEIGHT, ChartFrame } from './ChartFrame';

/** More markers would overlap on a 320-point screen. */
const MAX_MARKER_COUNT = 10;
const MARKER_RADIUS = 9;
const SCALE_WIDTH = 52;
const GRID_PERCENTS = [0, 50, 100];
const CHECK_PATH = 'M-4 0l3 3l5 -6';
const CROSS_PATH = 'M-3 -3l6 6m0 -6l-6 6';

function getY(fraction: number): number {
  return MARKER_RADIUS + (1 - fraction) * (CHART_HEIGHT - 2 * MARKER_RADIUS);
}

function describeScore(attempt: FinishedAttempt): string {
  const outcome = attempt.passed ? 'bestanden' : 'nicht bestanden';
  return `${countCorrectAnswers(attempt)} von ${countAttemptQuestions(attempt)} richtig, ${outcome}`;
}

function ScoreLine({ attempts, width }: { attempts: FinishedAttempt[]; width: number }): ReactNode {
  const colors = useColors();
  const columnWidth = (width - SCALE_WIDTH - 2 * MARKER_RADIUS) / Math.max(attempts.length - 1, 1);
  const markers = attempts.map((attempt, index) => ({
    attempt,
    x: SCALE_WIDTH + MARKER_RADIUS + index * columnWidth,
    y: getY(countCorrectAnswers(attempt) / countAttemptQuestions(attempt)),
  }));
  return (
    <>
      {GRID_PERCENTS.map((percent) => (
        <G key={percent} transform={`translate(0 ${getY(percent / 100)})`}>
          <Line x1={SCALE_WIDTH} x2={width} stroke={colors.border} />
          <SvgText y={5} fill={colors.textSecondary} fontFamily={fontFamily.regular} fontSize={15}>
            {formatPercent(percent)}
          </SvgText>
        </G>
      ))}
      <Polyline
        points={markers.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors.level2}
        strokeWidth={2}
      />
      {markers.map(({ attempt, x, y }) => (
        <G key={attempt.id} transform={`translate(${x} ${y})`}>
          <Circle r={MARKER_RADIUS} fill={attempt.passed ? colors.correct : colors.incorrect} />
          <Path
            d={attempt.passed ? CHECK_PATH : CROSS_PATH}
            fill="none"
            stroke={colors.surface}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      ))}
    </>
  );
}

export function ExamTrendCard(): ReactNode {
  const attempts = useExamHistory();
  const lastAttempt = attempts.at(-1);
  if (!lastAttempt) {
    return (
      <Card>
        <EmptyState
          icon="stopwatch"
          title="Noch kein Bogen geschrieben"
          message="Hier siehst du, wie sich deine Ergebnisse entwickeln."
          action={{ label: 'Bogen auswählen', onPress: () => router.navigate('/exams') }}
        />
      </Card>
    );
  }

  const recentAttempts = attempts.slice(-MAX_MARKER_COUNT);
  const passedCount = attempts.filter((attempt) => attempt.passed).length;
  const dateLabels = recentAttempts.map(({ finishedAt }) => formatGermanDate(parseISO(finishedAt), 'd. MMM'));
  return (
    <ListGroup>
      <View style={styles.chart}>
        <Text variant="bodyStrong">{`${passedCount} von ${formatCount(attempts.length, 'Versuch', 'Versuchen')} bestanden`}</Text>
        <Text variant="secondary" color="textSecondary">
          Richtige Antworten in deinen letzten Bögen
        </Text>
        <ChartFrame
          label={`Ergebnisse, das älteste zuerst: ${recentAttempts.map(describeScore).join('; ')}`}
          axisLabels={uniq([dateLabels[0], dateLabels[dateLabels.length - 1]])}
          axisInset={SCALE_WIDTH}
          renderMarks={(width) => <ScoreLine attempts={recentAttempts} width={width} />}
        />
      </View>
      <ListRow
        title={`Zuletzt: Bogen ${lastAttempt.sheetNumber}`}
        subtitle={describeScore(lastAttempt)}
        onPress={() => router.navigate({ pathname: '/exam/result/[attemptId]', params: { attemptId: lastAttempt.id } })}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ chart: { padding: spacing.lg, gap: spacing.sm } });
