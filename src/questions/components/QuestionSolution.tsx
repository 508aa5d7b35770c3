import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Question } from '@/content/schema';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon, type IconName } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { type ColorRole, spacing } from '@/ui/tokens';

import { openArticle, openSimulator } from '../questionLinks';
import { QuestionPrompt } from './QuestionPrompt';

type AnswerLineProps = { icon: IconName; color: ColorRole; label: string; text?: string };

function AnswerLine({ icon, color, label, text }: AnswerLineProps): ReactNode {
  return (
    <Row style={styles.answerLine}>
      <Icon name={icon} color={color} />
      <Text variant="answer" style={styles.answerText}>
        <Text variant="secondaryStrong" color={color}>
          {text === undefined ? label : `${label}: `}
        </Text>
        {text}
      </Text>
    </Row>
  );
}

type QuestionSolutionProps = {
  question: Question;
  caption: string;
  /** The learner's answer as a catalogue index, or null if unanswered. Omit it to show only the solution. */
  selectedIndex?: number | null;
};

/** A question with its correct answer, explanation and links. */
export function QuestionSolution({ question, caption, selectedIndex }: QuestionSolutionProps): ReactNode {
  const { answers, correctIndex, scenarioId } = question;
  return (
    <Card style={styles.card}>
      <QuestionPrompt question={question} caption={caption} />
      {selectedIndex === null && <AnswerLine icon="remove-circle" color="highlight" label="Nicht beantwortet" />}
      {typeof selectedIndex === 'number' && selectedIndex !== correctIndex && (
        <AnswerLine icon="close-circle" color="incorrect" label="Deine Antwort" text={answers[selectedIndex]} />
      )}
      <AnswerLine
        icon="checkmark-circle"
        color="correct"
        label={selectedIndex === correctIndex ? 'Richtig beantwortet' : 'Richtig'}
        text={answers[correctIndex]}
      />
      <Text variant="secondary" color="textSecondary">
        {question.explanation}
      </Text>
      <Row style={styles.links}>
        <Button
          label="Im Wiki nachlesen"
          icon="book-outline"
          variant="secondary"
          isCompact
          onPress={() => openArticle(question.wikiId)}
        />
        {scenarioId !== undefined && (
          <Button
            label="Lichter-Simulator"
            icon="moon-outline"
            variant="secondary"
            isCompact
            onPress={() => openSimulator(scenarioId, question.lightConfigId)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  answerLine: { alignItems: 'flex-start' },
  answerText: { flex: 1 },
  links: { flexWrap: 'wrap', rowGap: spacing.sm },
});
