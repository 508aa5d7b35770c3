import { type ReactNode, useDeferredValue, useLayoutEffect, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, StyleSheet, View } from 'react-native';

import { BookmarkButton } from '@/questions/components/BookmarkButton';
import { ReportErrorButton } from '@/questions/components/ReportErrorButton';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import type { SessionStep } from '../session';
import { FeedbackFooter } from './FeedbackFooter';
import { StepContent } from './StepContent';

type QuestionScreenProps = {
  step: SessionStep;
  nextStep: SessionStep | undefined;
  stepIndex: number;
  stepCount: number;
  onSelect: (answerIndex: number) => void;
  onNext: () => void;
};

export function QuestionScreen({
  step,
  nextStep,
  stepIndex,
  stepCount,
  onSelect,
  onNext,
}: QuestionScreenProps): ReactNode {
  const { question, answer } = step;
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const correctOptionRef = useRef<View>(null);
  // The next step mounts hidden in a background render, so "Weiter" only reveals it.
  const isNextStepMounted = useDeferredValue(stepIndex, -1) === stepIndex;
  const mountedSteps = nextStep && isNextStepMounted ? [step, nextStep] : [step];

  useLayoutEffect(() => scrollRef.current?.scrollTo({ y: 0, animated: false }), [stepIndex]);

  /** Runs when the footer appears and shrinks the viewport. */
  function revealCorrectOption({ nativeEvent }: LayoutChangeEvent): void {
    if (!answer || !contentRef.current) return;
    const viewportHeight = nativeEvent.layout.height;
    correctOptionRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offsetToShowBottom = top + height + spacing.lg - viewportHeight;
      scrollRef.current?.scrollTo({ y: Math.max(Math.min(offsetToShowBottom, top), 0), animated: false });
    });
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
      // The footer stays mounted, so a tap only reveals it.
      footer={<FeedbackFooter question={question} answer={answer} onNext={onNext} />}
      isFooterHidden={!answer}
    >
      <View ref={contentRef} style={styles.content}>
        {mountedSteps.map((mountedStep, offset) => (
          <View key={stepIndex + offset} style={offset === 0 ? styles.content : styles.hidden}>
            <StepContent
              step={mountedStep}
              correctOptionRef={offset === 0 ? correctOptionRef : null}
              onSelect={onSelect}
            />
          </View>
        ))}
        <ReportErrorButton questionId={question.id} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progressBar: { flex: 1 },
  content: { gap: spacing.md },
  hidden: { display: 'none' },
});
