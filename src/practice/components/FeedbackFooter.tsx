import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import type { Question } from '@/content/schema';
import { formatLevel } from '@/progress/components/LevelDot';
import { openArticle, openSimulator } from '@/questions/questionLinks';
import { Button, type ButtonAction } from '@/ui/Button';
import { useIsCompactLayout, useIsNarrowLayout } from '@/ui/compactLayout';
import type { IconName } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import type { SessionAnswer } from '../session';

/** A long explanation scrolls, so the answers stay visible. */
const MAX_EXPLANATION_HEIGHT_FRACTION = 0.24;

type FeedbackFooterProps = { question: Question; answer: SessionAnswer; onNext: () => void };

function formatLevelChange({ levelBefore, levelAfter }: SessionAnswer, isCorrect: boolean): string {
  if (levelBefore === levelAfter) return `Bleibt auf ${formatLevel(levelAfter)}`;
  if (levelBefore > 0) return `${formatLevel(levelBefore)} → ${levelAfter}`;
  // An arrow beside a wrong answer would read as a promotion.
  return isCorrect ? `${formatLevel(levelBefore)} → ${formatLevel(levelAfter)}` : formatLevel(levelAfter);
}

function AnswerResult({ answer, isCorrect }: { answer: SessionAnswer; isCorrect: boolean }): ReactNode {
  return (
    <Row isSpread>
      <Text maxFontSizeMultiplier={1.3} variant="bodyStrong" color={isCorrect ? 'correct' : 'incorrect'}>
        {isCorrect ? 'Richtig' : 'Leider falsch'}
      </Text>
      <Text variant="secondary" color="textSecondary" isTabular maxFontSizeMultiplier={1.3}>
        {formatLevelChange(answer, isCorrect)}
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

/** In the compact layout the explanation follows the answers instead. */
export function FeedbackFooter({ question, answer, onNext }: FeedbackFooterProps): ReactNode {
  const { scenarioId } = question;
  const isCompact = useIsCompactLayout();
  const maxHeight = useWindowDimensions().height * MAX_EXPLANATION_HEIGHT_FRACTION;
  return (
    <>
      <ScrollView style={{ maxHeight }} contentContainerStyle={styles.explanation}>
        <AnswerResult answer={answer} isCorrect={answer.selectedIndex === question.correctIndex} />
        {!isCompact && <Text variant="secondary">{question.explanation}</Text>}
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
        <Button label="Weiter" style={styles.next} onPress={onNext} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { gap: spacing.xs },
  actions: { flexWrap: 'wrap', rowGap: spacing.sm },
  next: { flexGrow: 1 },
});
