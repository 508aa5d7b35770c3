import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandBackground } from '@/ui/BrandBackground';
import { Text } from '@/ui/Text';
import { radius, spacing } from '@/ui/tokens';

import { describeTolerance } from '../answers/fields';
import type { Question } from '../tasks/types';

export function DrillPrompt({ question }: { question: Question }): ReactNode {
  const tolerance = describeTolerance(question.fields);
  return (
    <View style={styles.card}>
      <BrandBackground />
      <Text variant="bodyStrong" color="onBrand">
        {question.prompt}
      </Text>
      {tolerance !== undefined && (
        <Text variant="secondary" color="onBrandSecondary">
          {tolerance}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.sm, borderRadius: radius.card, overflow: 'hidden' },
});
