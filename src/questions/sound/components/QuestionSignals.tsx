import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Question } from '@/content/schema';
import { spacing } from '@/ui/tokens';

import { describeSignal, findQuestionSignals } from '../questionSignals';
import { SignalButton } from './SignalButton';

/** A play button for each signal that the question shows. Key it by question id, so the next question stops playback. */
export function QuestionSignals({ question }: { question: Question }): ReactNode {
  const [signals] = useState(() => findQuestionSignals(question));
  if (signals.length === 0) return null;
  return (
    <View style={styles.buttons}>
      {signals.map((elements) => (
        <SignalButton key={describeSignal(elements)} elements={elements} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm } });
