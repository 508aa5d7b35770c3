import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, StyleSheet, View } from 'react-native';

import { getQuestionNumber } from '@/content/content';
import { useContent } from '@/content/hooks/useContent';
import { BookmarkButton } from '@/questions/components/BookmarkButton';
import { QuestionPrompt } from '@/questions/components/QuestionPrompt';
import { ReportErrorButton } from '@/questions/components/ReportErrorButton';
import { Card } from '@/ui/Card';
import { useIsCompactLayout } from '@/ui/compactLayout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import type { SessionStep } from '../session';
import { FeedbackFooter } from './FeedbackFooter';
import { GradedOptions } from './GradedOptions';

type QuestionScreenProps = {
  step: SessionStep;
  stepIndex: number;
  stepCount: number;
  onSelect: (answerIndex: number) => void;
  onNext: () => void;
};

export function QuestionScreen({ step, stepIndex, stepCount, onSelect, onNext }: QuestionScreenProps): ReactNode {
  const { question, answer } = step;
  const topicTitle = useContent().topicsById.get(question.topicId)?.title;
  const isCompact = useIsCompactLayout();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const correctOptionRef = useRef<View>(null);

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
      footer={answer && <FeedbackFooter question={question} answer={answer} onNext={onNext} />}
    >
      <View ref={contentRef} style={styles.content}>
        <QuestionPrompt question={question} caption={`Frage ${getQuestionNumber(question)} · ${topicTitle}`} />
        <GradedOptions step={step} correctOptionRef={correctOptionRef} onSelect={onSelect} />
        {answer && isCompact && (
          <Card>
            <Text variant="secondary">{question.explanation}</Text>
          </Card>
        )}
        <ReportErrorButton questionId={question.id} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progressBar: { flex: 1 },
  content: { gap: spacing.md },
});
