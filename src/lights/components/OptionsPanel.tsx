import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AnswerOption } from '@/ui/AnswerOption';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import type { Task } from '../round';

type OptionsPanelProps = { task: Task; bottomPadding: number; onSelect(optionIndex: number): void };

export function OptionsPanel({ task, bottomPadding, onSelect }: OptionsPanelProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}>
      <Text variant="heading" role="heading" maxFontSizeMultiplier={1.4}>
        Was siehst du?
      </Text>
      {task.optionOrder.map((optionIndex, displayIndex) => (
        <AnswerOption
          key={optionIndex}
          answerIndex={optionIndex}
          displayIndex={displayIndex}
          text={task.config.options[optionIndex]}
          state="idle"
          onSelect={onSelect}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, gap: spacing.sm },
});
