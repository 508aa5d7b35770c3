import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getTopicIcon } from '@/content/topicIcons';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconBadge } from '@/ui/Icon';
import { SectionTitle } from '@/ui/ListGroup';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { findMostValuableTopic, type ReadinessInput } from '../readiness';
import { formatReadiness } from '../wording';

export function TopicPotentialSection({ input, readiness }: { input: ReadinessInput; readiness: number }): ReactNode {
  const potential = findMostValuableTopic(input);
  if (!potential) return null;

  const { topic, readinessIfMastered } = potential;
  const isGainVisible = readinessIfMastered - readiness >= 0.01;
  return (
    <>
      <SectionTitle>Hier holst du am meisten heraus</SectionTitle>
      <Card style={styles.card}>
        <Row style={styles.header}>
          <IconBadge name={getTopicIcon(topic.id)} />
          <Text variant="bodyStrong" maxFontSizeMultiplier={1.7} style={styles.title}>
            {topic.title}
          </Text>
        </Row>
        <Text variant="secondary" color="textSecondary">
          {isGainVisible
            ? `Sitzt dieses Thema, steigt deine Prüfungsreife auf etwa ${formatReadiness(readinessIfMastered)}.`
            : 'Kein anderes Thema bringt dich gerade weiter als dieses.'}
        </Text>
        <Button
          label="Thema üben"
          variant="secondary"
          isCompact
          onPress={() => router.navigate({ pathname: '/practice', params: { topicId: topic.id } })}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md }, header: { columnGap: spacing.md }, title: { flex: 1 } });
