import { type ReactNode, useRef, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { announceOutcome } from '@/ui/outcome';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { describeTolerance } from '../../answers/fields';
import {
  areAllCorrect,
  createSkippedResults,
  type FieldResult,
  formatExpected,
  gradeFields,
} from '../../answers/grading';
import type { Annotation } from '../../chart/annotations';
import type { Question } from '../../tasks/types';
import { AnswerField } from './AnswerField';
import { PanelFooter, panelStyles } from './PanelFooter';

/** Two number fields share a row if each gets this width, scaled with the text size. */
const MIN_FIELD_WIDTH = 130;

type AnswerFormProps = {
  question: Question;
  inputs: string[];
  selectedAnnotation?: Annotation;
  /** Replaces the plain prompt. */
  promptCard?: ReactNode;
  /** Opens the keyboard for the first field. */
  autoFocus?: boolean;
  onInputsChange: (inputs: string[]) => void;
  onGraded: (results: FieldResult[]) => void;
};

/** The prompt and its fields. Invalid input gets a hint and is not graded. */
export function AnswerForm({
  question,
  inputs,
  selectedAnnotation,
  promptCard,
  autoFocus = false,
  onInputsChange,
  onGraded,
}: AnswerFormProps): ReactNode {
  const { fields, prompt } = question;
  const { fontScale } = useWindowDimensions();
  const [hints, setHints] = useState<(string | undefined)[]>([]);
  const scrollRef = useRef<ScrollView>(null);
  const fieldsOffset = useRef(0);
  const fieldOffsets = useRef<number[]>([]);
  const activeFieldIndex = useRef<number>(undefined);
  const tolerance = describeTolerance(fields);
  const grading = gradeFields(fields, inputs, selectedAnnotation);

  /** Also runs when the keyboard or a hint changes the layout. */
  function revealActiveField(): void {
    if (activeFieldIndex.current === undefined) return;
    scrollRef.current?.scrollTo({ y: fieldsOffset.current + (fieldOffsets.current[activeFieldIndex.current] ?? 0) });
  }

  function finishQuestion(results: FieldResult[]): void {
    const isCorrect = areAllCorrect(results);
    Keyboard.dismiss();
    announceOutcome(isCorrect, isCorrect ? 'Richtig.' : `Richtig ist: ${fields.map(formatExpected).join(', ')}`);
    onGraded(results);
  }

  function submitAnswer(): void {
    if ('results' in grading) return finishQuestion(grading.results);
    setHints(grading.hints);
    activeFieldIndex.current = grading.hints.findIndex((hint) => hint !== undefined);
    announceOutcome(false, grading.hints.filter(Boolean).join(' '));
    revealActiveField();
  }

  /** A hint stays until its field is valid. */
  function getVisibleHint(index: number): string | undefined {
    return 'hints' in grading && grading.hints[index] !== undefined ? hints[index] : undefined;
  }

  function changeInput(changedIndex: number, input: string): void {
    onInputsChange(fields.map((_, index) => (index === changedIndex ? input : (inputs[index] ?? ''))));
    // The next group of options is usually below the visible part of the sheet.
    if (fields[changedIndex].kind === 'choice' && changedIndex + 1 < fields.length) {
      activeFieldIndex.current = changedIndex + 1;
      revealActiveField();
    }
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={panelStyles.content}
        onLayout={revealActiveField}
        onContentSizeChange={revealActiveField}
      >
        {promptCard ?? (
          <Text variant="answer">
            {prompt}
            {tolerance !== undefined && (
              <Text variant="secondary" color="textSecondary">
                {` ${tolerance}.`}
              </Text>
            )}
          </Text>
        )}
        <View style={styles.fields} onLayout={({ nativeEvent }) => (fieldsOffset.current = nativeEvent.layout.y)}>
          {fields.map((field, index) => (
            <View
              key={field.label}
              style={
                field.kind === 'number' ? { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale } : styles.wideField
              }
              onLayout={({ nativeEvent }) => (fieldOffsets.current[index] = nativeEvent.layout.y)}
            >
              <AnswerField
                field={field}
                input={inputs[index] ?? ''}
                hint={getVisibleHint(index)}
                autoFocus={autoFocus && index === 0}
                onChange={(input) => changeInput(index, input)}
                onFocus={() => (activeFieldIndex.current = index)}
                onSubmit={submitAnswer}
              />
            </View>
          ))}
        </View>
      </ScrollView>
      <PanelFooter
        secondary={{ label: 'Weiß nicht', onPress: () => finishQuestion(createSkippedResults(fields)) }}
        primary={{ label: 'Prüfen', onPress: submitAnswer }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },

  wideField: { width: '100%' },
});
