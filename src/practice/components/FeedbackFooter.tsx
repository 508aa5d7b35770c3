import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import type { Question } from '@/content/schema';
import { formatLevel } from '@/progress/components/LevelDot';
import { openArticle, openSimulator } from '@/questions/questionLinks';
import { Button, type ButtonAction } from '@/ui/Button';
import { useIsNarrowLayout } from '@/ui/compactLayout';
import type { IconName } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import type { SessionAnswer } from '../session';

/** With large text the explanation scrolls, so the answers stay visible. */
const MAX_EXPLANATION_HEIGHT_FRACTION = 0.24;

type FeedbackFooterProps = { question: Question; answer: SessionAnswer | undefined; onNext: () => void };

function formatLevelChange({ levelBefore, levelAfter }: SessionAnswer): string {
  if (levelBefore === levelAfter) return `Bleibt auf ${formatLevel(levelAfter)}`;
  return `${formatLevel(levelBefore)} → ${levelBefore === 0 ? formatLevel(levelAfter) : levelAfter}`;
}

function Verdict({ answer, isCorrect }: { answer: SessionAnswer; isCorrect: boolean }): ReactNode {
  return (
    <Row isSpread>
      <Text maxFontSizeMultiplier={1.3} variant="bodyStrong" color={isCorrect ? 'correct' : 'incorrect'}>
        {isCorrect ? 'Richtig' : 'Leider falsch'}
      </Text>
      <Text variant="secondary" color="textSecondary" isTabular maxFontSizeMultiplier={1.3}>
        {formatLevelChange(answer)}
      </Text>
    </Row>
  );
}

/** Shows only its icon in the narrow layout, so that the footer stays one row. */
function LinkButton({ shortLabel, ...props }: ButtonAction & { icon: IconName; shortLabel?: string }): ReactNode {
  return useIsNarrowLayout() ? (
    <IconButton {...props} color="primary" background="primaryContainer" size={52} />
  ) : (
    <Button {...props} shortLabel={shortLabel} variant="secondary" />
  );
}

export function FeedbackFooter({ question, answer, onNext }: FeedbackFooterProps): ReactNode {
  const { scenarioId } = question;
  const scrollRef = useRef<ScrollView>(null);
  const maxHeight = useWindowDimensions().height * MAX_EXPLANATION_HEIGHT_FRACTION;

  function showNextQuestion(): void {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    onNext();
  }

  return (
    <>
      <ScrollView ref={scrollRef} style={{ maxHeight }} contentContainerStyle={styles.explanation}>
        {answer && <Verdict answer={answer} isCorrect={answer.selectedIndex === question.correctIndex} />}
        <Text variant="secondary">{question.explanation}</Text>
      </ScrollView>
      <Row style={styles.actions}>
        <LinkButton label="Wiki" icon="book-outline" onPress={() => openArticle(question.wikiId)} />
        {scenarioId !== undefined && (
          <LinkButton
            label="Lichter-Simulator"
            shortLabel="Lichter"
            icon="moon-outline"
            onPress={() => openSimulator(scenarioId, question.lightConfigId)}
          />
        )}
        <Button label="Weiter" style={styles.next} onPress={showNextQuestion} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { gap: spacing.xs },
  actions: { flexWrap: 'wrap', rowGap: spacing.sm },
  next: { flexGrow: 1 },
});
