import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useContent } from '@/content/hooks/useContent';
import type { Question } from '@/content/schema';
import { openPractice } from '@/questions/questionLinks';
import { Button, type ButtonAction } from '@/ui/Button';
import { Deferred } from '@/ui/Deferred';
import { formatCount } from '@/ui/format';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Text } from '@/ui/Text';

import { findArticleQuestions, isChartworkArticle } from '../articleLinks';
import { ArticleBody } from './ArticleBody';
import { LightSection, QuestionSection, SimulatorSection, SoundSection } from './ArticleSections';
import { ArticleTitle } from './ArticleTitle';
import { MnemonicBox } from './MnemonicBox';

function getPracticeAction(articleId: string, questions: Question[]): ButtonAction | undefined {
  if (isChartworkArticle(articleId))
    return { label: 'In der Karte üben', onPress: () => router.navigate('/chartwork') };
  if (questions.length === 0) return undefined;
  return { label: `${formatCount(questions.length, 'Frage', 'Fragen')} üben`, onPress: () => openPractice(questions) };
}

export function ArticleScreen({ articleId }: { articleId: string }): ReactNode {
  const content = useContent();
  const article = content.articlesById.get(articleId);
  if (!article) return <NotFoundScreen title="Diesen Artikel gibt es nicht" />;

  const topicTitle = content.topicsById.get(article.topicId)?.title;
  const questions = findArticleQuestions(content, articleId);
  const practiceAction = getPracticeAction(articleId, questions);
  return (
    <Screen header={<ScreenHeader title={topicTitle} />} footer={practiceAction && <Button {...practiceAction} />}>
      <ArticleTitle title={article.title} />
      <ArticleBody markdown={article.bodyMarkdown} />
      <Deferred>
        <MnemonicBox mnemonic={article.mnemonic} />
        {article.legalBasis !== undefined && (
          <Text variant="secondary" color="textSecondary">{`Grundlage: ${article.legalBasis}`}</Text>
        )}
        <SoundSection article={article} />
        <LightSection article={article} />
        <SimulatorSection article={article} />
        <QuestionSection questions={questions} />
      </Deferred>
    </Screen>
  );
}
