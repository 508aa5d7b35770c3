import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { type LayoutChangeEvent, type LayoutRectangle, type ScrollView, StyleSheet, View } from 'react-native';

import { getQuestionNumber } from '@/content/content';
import { useContent } from '@/content/hooks/useContent';
import { BookmarkButton } from '@/questions/components/BookmarkButton';
import { QuestionPrompt } from '@/questions/components/QuestionPrompt';
import { openErrorReport } from '@/questions/questionLinks';
import { AnswerOption, getGradedState } from '@/ui/AnswerOption';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { isStepCorrect, type SessionStep } from '../session';
import { FeedbackFooter } from './FeedbackFooter';

type QuestionScreenProps = {
  step: SessionStep;
  stepIndex: number;
  stepCount: number;
  onSelect: (answerIndex: number) => void;
  onNext: () => void;
};

export function QuestionScreen({ step, stepIndex, stepCount, onSelect, onNext }: QuestionScreenProps): ReactNode {
  const { question, answerOrder, answer } = step;
  const topicTitle = useContent().topicsById.get(question.topicId)?.title;
  const scrollRef = useRef<ScrollView>(null);
  const optionLayouts = useRef<LayoutRectangle[]>([]);

  useLayoutEffect(() => scrollRef.current?.scrollTo({ y: 0, animated: false }), [stepIndex]);

  /** Runs when the footer appears and shrinks the viewport. */
  function revealCorrectOption({ nativeEvent }: LayoutChangeEvent): void {
    const layout = optionLayouts.current[answerOrder.indexOf(question.correctIndex)];
    if (!answer || isStepCorrect(step) || !layout) return;
    const offsetToShowBottom = layout.y + layout.height + spacing.lg - nativeEvent.layout.height;
    scrollRef.current?.scrollTo({ y: Math.max(Math.min(offsetToShowBottom, layout.y), 0), animated: false });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      onViewportLayout={revealCorrectOption}
      header={
        <ScreenHeader dismiss="close" trailing={<BookmarkButton questionId={question.id} />}>
          <Row>
            <View style={styles.progressBar}>
              <ProgressBar fraction={(stepIndex + (answer ? 1 : 0)) / stepCount} />
            </View>
            <Text variant="secondary" color="textSecondary" isTabular maxFontSizeMultiplier={1.4}>
              {`${stepIndex + 1} / ${stepCount}`}
            </Text>
          </Row>
        </ScreenHeader>
      }
      footer={answer && <FeedbackFooter question={question} answer={answer} onNext={onNext} />}
    >
      <QuestionPrompt question={question} caption={`Frage ${getQuestionNumber(question)} · ${topicTitle}`} />
      {answerOrder.map((answerIndex, displayIndex) => (
        <AnswerOption
          key={displayIndex}
          displayIndex={displayIndex}
          text={question.answers[answerIndex]}
          state={getGradedState(answerIndex, question.correctIndex, answer?.selectedIndex)}
          isDisabled={answer !== undefined}
          onPress={() => onSelect(answerIndex)}
          onLayout={({ nativeEvent }) => {
            optionLayouts.current[displayIndex] = nativeEvent.layout;
          }}
        />
      ))}
      <Button
        label="Fehler melden"
        icon="flag-outline"
        variant="plain"
        isCompact
        style={styles.report}
        onPress={() => openErrorReport(question)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ progressBar: { flex: 1 }, report: { alignSelf: 'center' } });
