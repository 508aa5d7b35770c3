import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Question } from '@/content/schema';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { QuestionSignals } from '../sound/components/QuestionSignals';
import { QuestionFigure } from './QuestionFigure';

/** Longer question texts use a smaller size, which leaves room for the answers. */
const MAX_HEADING_LENGTH = 130;

/** Caption, text, figure and sound signals of a question. */
export function QuestionPrompt({ question, caption }: { question: Question; caption: string }): ReactNode {
  return (
    <View style={styles.prompt}>
      <View style={styles.texts}>
        <Text variant="secondary" color="textSecondary" isTabular>
          {caption}
        </Text>
        <Text variant={question.text.length > MAX_HEADING_LENGTH ? 'bodyStrong' : 'heading'} role="heading">
          {question.text}
        </Text>
      </View>
      <QuestionFigure question={question} />
      <QuestionSignals key={question.id} question={question} />
    </View>
  );
}

const styles = StyleSheet.create({ prompt: { gap: spacing.md }, texts: { gap: spacing.xs } });
