import type { ReactNode } from 'react';

import { getQuestionNumber } from '@/content/content';
import type { Question } from '@/content/schema';
import { usePreferences } from '@/preferences/hooks/usePreferences';
import { LockedNotice } from '@/premium/components/LockedState';
import { getDailyLog } from '@/progress/dailyLog';
import { useProgress } from '@/progress/hooks/useProgress';
import { QuestionSolution } from '@/questions/components/QuestionSolution';
import { useCurrentTime } from '@/services/currentTime';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { formatCount } from '@/ui/format';
import { SectionTitle } from '@/ui/ListGroup';
import { closeScreen } from '@/ui/navigation';
import { ProgressBar } from '@/ui/ProgressBar';
import { ResultHeader } from '@/ui/ResultHeader';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Text } from '@/ui/Text';

import type { SessionSummary } from '../session';

function DailyGoalCard(): ReactNode {
  const { dailyGoal } = usePreferences();
  const { answeredCount } = getDailyLog(useProgress().dailyLogs, useCurrentTime());
  const isGoalReached = answeredCount >= dailyGoal;
  return (
    <Card>
      <Row isSpread>
        <Text variant="bodyStrong">{isGoalReached ? 'Tagesziel erreicht' : 'Tagesziel'}</Text>
        <Text variant="bodyStrong" isTabular>{`${answeredCount} von ${dailyGoal}`}</Text>
      </Row>
      <ProgressBar fraction={answeredCount / dailyGoal} color={isGoalReached ? 'level3' : 'primary'} />
    </Card>
  );
}

type SummaryScreenProps = {
  summary: SessionSummary;
  /** The free quota ended the session. After a purchase it continues. */
  isLocked: boolean;
  onPractise: (questions: Question[]) => void;
};

export function SummaryScreen({ summary, isLocked, onPractise }: SummaryScreenProps): ReactNode {
  const { answeredCount, correctCount, missedQuestions } = summary;
  const hasMistakes = missedQuestions.length > 0;
  return (
    <Screen
      header={<ScreenHeader dismiss="close" />}
      footer={
        <>
          {hasMistakes && !isLocked && (
            <Button
              label={`${missedQuestions.length} Fehler üben`}
              variant="secondary"
              onPress={() => onPractise(missedQuestions)}
            />
          )}
          <Button label="Fertig" onPress={closeScreen} />
        </>
      }
    >
      <ResultHeader
        icon={hasMistakes ? 'flag' : 'trophy'}
        tone={hasMistakes ? 'primary' : 'correct'}
        title={hasMistakes ? 'Runde geschafft' : 'Alles richtig'}
        subtitle={`${correctCount} von ${formatCount(answeredCount, 'Antwort', 'Antworten')} richtig`}
      />
      {isLocked && <LockedNotice kind="question" />}
      <DailyGoalCard />
      {hasMistakes && <SectionTitle>Zum Nachlesen</SectionTitle>}
      {missedQuestions.map((question) => (
        <QuestionSolution key={question.id} question={question} caption={`Frage ${getQuestionNumber(question)}`} />
      ))}
    </Screen>
  );
}
