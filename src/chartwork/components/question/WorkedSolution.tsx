import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { openArticle } from '@/questions/questionLinks';
import type { ButtonAction } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import type { Field } from '../../answers/fields';
import { areAllCorrect, type FieldResult, formatExpected } from '../../answers/grading';
import type { Question } from '../../tasks/types';
import { ConversionScheme } from './ConversionScheme';
import { PanelFooter, panelStyles } from './PanelFooter';

function FieldOutcome({ field, result }: { field: Field; result: FieldResult }): ReactNode {
  const { answerText, isCorrect } = result;
  const expectedText = formatExpected(field);
  return (
    <View accessible style={styles.field}>
      <Text variant="secondary" color="textSecondary">
        {field.label}
      </Text>
      <Text variant="bodyStrong">{isCorrect ? expectedText : `Lösung: ${expectedText}`}</Text>
      {answerText !== undefined && answerText !== expectedText && (
        <Text variant="secondary" color={isCorrect ? 'correct' : 'incorrect'}>
          {`${isCorrect ? 'Deine Antwort passt' : 'Deine Antwort war'}: ${answerText}`}
        </Text>
      )}
    </View>
  );
}

function describeOutcome(results: FieldResult[]): string {
  if (areAllCorrect(results)) return 'Richtig';
  return results.some(({ answerText }) => answerText !== undefined) ? 'Leider falsch' : 'Nicht beantwortet';
}

type WorkedSolutionProps = { question: Question; results: FieldResult[]; nextAction: ButtonAction };

export function WorkedSolution({ question, results, nextAction }: WorkedSolutionProps): ReactNode {
  const colors = useColors();
  const tone = areAllCorrect(results) ? 'correct' : 'incorrect';
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={panelStyles.content}>
        <Card style={[styles.outcome, { backgroundColor: colors[`${tone}Container`] }]}>
          <Row>
            <Icon name={tone === 'correct' ? 'checkmark-circle' : 'close-circle'} color={tone} />
            <Text variant="bodyStrong" color={tone} maxFontSizeMultiplier={1.3} style={styles.outcomeText}>
              {describeOutcome(results)}
            </Text>
          </Row>
          <View style={styles.fields}>
            {results.map((result, index) => (
              <FieldOutcome key={index} field={question.fields[index]} result={result} />
            ))}
          </View>
        </Card>
        <Card>
          <Text variant="secondaryStrong" role="heading">
            Lösungsweg
          </Text>
          {question.scheme && <ConversionScheme rows={question.scheme} />}
          {question.solutionSteps.map((step) => (
            <Text key={step} variant="answer">
              {step}
            </Text>
          ))}
        </Card>
        <Text variant="secondary" color="textSecondary">
          {`Aufgabe: ${question.prompt}`}
        </Text>
      </ScrollView>
      <PanelFooter
        secondary={{ label: 'Wiki', icon: 'book-outline', onPress: () => openArticle(question.articleId) }}
        primary={nextAction}
      />
    </>
  );
}

const styles = StyleSheet.create({
  outcome: { paddingVertical: spacing.md, gap: spacing.xs },
  outcomeText: { flex: 1 },
  field: { maxWidth: '100%' },
  fields: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, rowGap: spacing.sm },
});
