import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Topic } from '@/content/schema';
import { getTopicIcon } from '@/content/topicIcons';
import { LevelBar } from '@/progress/components/LevelBar';
import type { LevelSummary } from '@/progress/levelSummary';
import { useIsCompactLayout } from '@/ui/compactLayout';
import { formatCount, formatPercent } from '@/ui/format';
import { IconBadge } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

export function TopicRow({ topic, summary }: { topic: Topic; summary: LevelSummary }): ReactNode {
  const isCompact = useIsCompactLayout();
  const percent = formatPercent(summary.percent);
  const counts = `${formatCount(summary.questionCount, 'Frage', 'Fragen')} · ${summary.secureCount}\u00A0sicher`;
  const [newCount, level1Count, level2Count] = summary.countByLevel;
  return (
    <Touchable
      label={`${topic.title}, ${percent}, ${counts}, ${level2Count} auf Stufe 2, ${level1Count} auf Stufe 1, ${newCount} neu`}
      onPress={() => router.navigate({ pathname: '/practice', params: { topicId: topic.id } })}
      style={styles.row}
    >
      {!isCompact && <IconBadge name={getTopicIcon(topic.id)} />}
      <View style={styles.details}>
        <Text variant="bodyStrong">{topic.title}</Text>
        <Row isSpread style={styles.counts}>
          <Text variant="secondary" color="textSecondary" isTabular>
            {counts}
          </Text>
          <Text variant="secondaryStrong" isTabular>
            {percent}
          </Text>
        </Row>
        <LevelBar summary={summary} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  details: { flex: 1, gap: 2 },
  counts: { marginBottom: spacing.xs },
});
