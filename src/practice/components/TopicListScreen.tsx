import { groupBy } from 'es-toolkit/array/groupBy';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useContent } from '@/content/hooks/useContent';
import { formatLevel, LevelDot } from '@/progress/components/LevelDot';
import { useProgress } from '@/progress/hooks/useProgress';
import { summarizeLevels } from '@/progress/levelSummary';
import { ListGroup, SectionTitle } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { TabHeader } from '@/ui/ScreenHeader';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { TopicRow } from './TopicRow';

function LevelLegend(): ReactNode {
  return (
    <Row aria-hidden style={styles.legend}>
      {[3, 2, 1, 0].map((level) => (
        <Row key={level} style={styles.legendItem}>
          <LevelDot level={level} />
          <Text variant="secondary" color="textSecondary">
            {formatLevel(level)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

export function TopicListScreen(): ReactNode {
  const { topics, questions } = useContent();
  const { cards } = useProgress();
  const questionsByTopicId = groupBy(questions, (question) => question.topicId);
  return (
    <Screen presentation="tab" header={<TabHeader title="Üben" />}>
      <LevelLegend />
      <ListGroup>
        {topics
          .filter((topic) => topic.id in questionsByTopicId)
          .map((topic) => (
            <TopicRow key={topic.id} topic={topic} summary={summarizeLevels(questionsByTopicId[topic.id], cards)} />
          ))}
      </ListGroup>
      <Text variant="secondary" color="textSecondary">
        Jede richtige Antwort hebt eine Frage um eine Stufe, jede falsche senkt sie. Auf Stufe 3 sitzt sie sicher.
      </Text>
      <SectionTitle>Training</SectionTitle>
      <ListGroup>
        <ListRow
          icon="moon"
          title="Lichter-Simulator"
          subtitle="Fahrzeuge bei Nacht erkennen"
          onPress={() => router.navigate('/lights')}
        />
        <ListRow
          icon="map"
          title="Navigationsaufgabe"
          subtitle="Kurse und Peilungen in der Karte"
          onPress={() => router.navigate('/chartwork')}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  legend: { flexWrap: 'wrap', columnGap: spacing.md },
  legendItem: { columnGap: spacing.xs },
});
