import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useContent } from '@/content/hooks/useContent';
import { openArticle } from '@/questions/questionLinks';
import { ListGroup, SectionTitle } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';

import { DRILL_TITLES } from '../tasks/createDrill';
import { PaperExamNotice } from './PaperExamNotice';
import { TaskCard } from './TaskCard';

const ARTICLE_ID_PREFIX = 'chartwork-';

export function ChartworkScreen(): ReactNode {
  const { wikiArticles } = useContent();
  return (
    <Screen header={<ScreenHeader title={'Navigations\u00ADaufgabe'} />}>
      <TaskCard />
      <SectionTitle>Kurz rechnen</SectionTitle>
      <ListGroup>
        <ListRow
          icon="compass"
          title={DRILL_TITLES.course}
          subtitle="Ablenkung und Missweisung"
          onPress={() => router.navigate('/chartwork/drill/course')}
        />
        <ListRow
          icon="speedometer"
          title={DRILL_TITLES.speed}
          subtitle="Knoten, Minuten, Seemeilen"
          onPress={() => router.navigate('/chartwork/drill/speed')}
        />
      </ListGroup>
      <SectionTitle>So geht es</SectionTitle>
      <ListGroup>
        {wikiArticles
          .filter(({ id }) => id.startsWith(ARTICLE_ID_PREFIX))
          .map(({ id, title, summary }) => (
            <ListRow key={id} title={title} subtitle={summary} onPress={() => openArticle(id)} />
          ))}
      </ListGroup>
      <PaperExamNotice />
    </Screen>
  );
}
