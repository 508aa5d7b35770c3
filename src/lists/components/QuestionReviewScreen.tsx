import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { getQuestionNumber } from '@/content/content';
import { useContent } from '@/content/hooks/useContent';
import { type CardState, getCard } from '@/progress/cardBox';
import { formatLevel, LevelDot } from '@/progress/components/LevelDot';
import { useProgress } from '@/progress/hooks/useProgress';
import { BookmarkButton } from '@/questions/components/BookmarkButton';
import { getQuestionHref } from '@/questions/components/QuestionRow';
import { QuestionSolution } from '@/questions/components/QuestionSolution';
import { ReportErrorButton } from '@/questions/components/ReportErrorButton';
import { openPractice } from '@/questions/questionLinks';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';

function formatMistakes({ wrongCount }: CardState): string {
  return wrongCount === 0 ? 'Noch nie falsch beantwortet' : `${wrongCount}-mal falsch beantwortet`;
}

export function QuestionReviewScreen({ questionId }: { questionId: string }): ReactNode {
  const { questionsById, topicsById } = useContent();
  const card = getCard(useProgress().cards, questionId);
  const question = questionsById.get(questionId);
  if (!question) return <NotFoundScreen title="Diese Frage gibt es nicht" />;
  if (card.level === 0) return <Redirect href={getQuestionHref(questionId, card.level)} />;
  return (
    <Screen
      header={
        <ScreenHeader
          title={`Frage ${getQuestionNumber(question)}`}
          trailing={<BookmarkButton questionId={questionId} />}
        />
      }
      footer={<Button label="Frage üben" onPress={() => openPractice([question])} />}
    >
      <QuestionSolution question={question} caption={topicsById.get(question.topicId)?.title ?? ''} />
      <ListGroup>
        <ListRow
          leading={<LevelDot level={card.level} />}
          title={formatLevel(card.level)}
          subtitle={formatMistakes(card)}
        />
      </ListGroup>
      <ReportErrorButton questionId={question.id} />
    </Screen>
  );
}
