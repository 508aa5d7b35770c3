import { subDays } from 'date-fns/subDays';
import { sum } from 'es-toolkit/math/sum';
import type { ReactNode } from 'react';
import { Line, Rect } from 'react-native-svg';

import { usePreferences } from '@/preferences/hooks/usePreferences';
import { useProgress } from '@/progress/hooks/useProgress';
import { useCurrentTime } from '@/services/currentTime';
import { Card } from '@/ui/Card';
import { formatCount } from '@/ui/format';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';

import { ACTIVITY_DAY_COUNT, getRecentAnswerCounts } from '../activity';
import { formatGermanDate } from '../calendar';
import { CHART_HEIGHT, ChartFrame } from './ChartFrame';

const BAR_GAP = 3;
const MIN_BAR_HEIGHT = 4;

type ActivityBarsProps = { answerCounts: number[]; dailyGoal: number; width: number };

function ActivityBars({ answerCounts, dailyGoal, width }: ActivityBarsProps): ReactNode {
  const colors = useColors();
  const pointsPerAnswer = CHART_HEIGHT / Math.max(1.25 * dailyGoal, ...answerCounts);
  const columnWidth = (width + BAR_GAP) / answerCounts.length;
  const goalY = CHART_HEIGHT - dailyGoal * pointsPerAnswer;

  function getBarColor(answerCount: number): string {
    if (answerCount === 0) return colors.level0;
    return answerCount >= dailyGoal ? colors.level3 : colors.level2;
  }

  return (
    <>
      {answerCounts.map((answerCount, dayIndex) => {
        const height = Math.max(answerCount * pointsPerAnswer, MIN_BAR_HEIGHT);
        return (
          <Rect
            key={dayIndex}
            x={dayIndex * columnWidth}
            y={CHART_HEIGHT - height}
            width={columnWidth - BAR_GAP}
            height={height}
            rx={2}
            fill={getBarColor(answerCount)}
          />
        );
      })}
      <Line x1={0} x2={width} y1={goalY} y2={goalY} stroke={colors.textSecondary} strokeDasharray={[3, 4]} />
    </>
  );
}

export function ActivityCard(): ReactNode {
  const { dailyGoal } = usePreferences();
  const now = useCurrentTime();
  const answerCounts = getRecentAnswerCounts(useProgress().dailyLogs, now);
  const activeDayCount = answerCounts.filter((answerCount) => answerCount > 0).length;
  const goalDayCount = answerCounts.filter((answerCount) => answerCount >= dailyGoal).length;
  return (
    <Card>
      <Text variant="bodyStrong">
        {activeDayCount === 0
          ? 'Mach heute zum Lerntag'
          : `${formatCount(sum(answerCounts), 'Antwort', 'Antworten')} an ${formatCount(activeDayCount, 'Tag', 'Tagen')}`}
      </Text>
      <Text variant="secondary" color="textSecondary">{`Grün heißt: Tagesziel von ${dailyGoal} Fragen erreicht.`}</Text>
      <ChartFrame
        label={`Antworten pro Tag: Tagesziel an ${goalDayCount} von ${ACTIVITY_DAY_COUNT} Tagen erreicht`}
        axisLabels={[formatGermanDate(subDays(now, ACTIVITY_DAY_COUNT - 1), 'd. MMM'), 'Heute']}
        renderMarks={(width) => <ActivityBars answerCounts={answerCounts} dailyGoal={dailyGoal} width={width} />}
      />
    </Card>
  );
}
