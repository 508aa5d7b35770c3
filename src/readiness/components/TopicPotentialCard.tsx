import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getTopicIcon } from '@/content/topicIcons';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconBadge } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import type { TopicPotential } from '../readiness';
import { formatReadiness } from '../wording';

type TopicPotentialCardProps = TopicPotential & { readiness: number };

export function TopicPotentialCard({ topic, readinessIfMastered, readiness }: TopicPotentialCardProps): ReactNode {
  const isGainVisible = readinessIfMastered - readiness >= 0.01;
  return (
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
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md }, header: { columnGap: spacing.md }, title: { flex: 1 } });
