import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { closeScreen } from '@/ui/navigation';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { ResultHeader } from '@/ui/ResultHeader';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/tokens';

import { areAllCorrect, type FieldResult, formatExpected } from '../answers/grading';
import { getCorrectCount } from '../tasks/attempt';
import { createDrill, DRILL_TITLES, type DrillKind } from '../tasks/createDrill';
import { createSeed } from '../tasks/random';
import type { Question } from '../tasks/types';
import { DrillPrompt } from './DrillPrompt';
import { ProgressHeader } from './ProgressHeader';
import { AnswerForm } from './question/AnswerForm';
import { WorkedSolution } from './question/WorkedSolution';

type Drill = { questions: Question[]; questionIndex: number; inputs: string[]; results: FieldResult[][] };

function startDrill(kind: DrillKind, seed: number): Drill {
  return { questions: createDrill(kind, seed), questionIndex: 0, inputs: [], results: [] };
}

function DrillSummary({ title, drill, onRestart }: { title: string; drill: Drill; onRestart: () => void }): ReactNode {
  const correctCount = getCorrectCount(drill);
  const isFlawless = correctCount === drill.questions.length;
  return (
    <Screen
      header={<ScreenHeader dismiss="close" />}
      footer={
        <Row>
          <Button label="Noch einmal" maxFontSizeMultiplier={1.3} variant="secondary" onPress={onRestart} />
          <Button label="Fertig" maxFontSizeMultiplier={1.3} onPress={closeScreen} style={styles.flexible} />
        </Row>
      }
    >
      <ResultHeader
        icon={isFlawless ? 'checkmark-circle' : 'calculator'}
        tone={isFlawless ? 'correct' : 'primary'}
        title={`${correctCount} von ${drill.questions.length} richtig`}
        subtitle={title}
      />
      <ListGroup>
        {drill.questions.map((question, index) => {
          const isCorrect = areAllCorrect(drill.results[index]);
          return (
            <ListRow
              key={index}
              icon={isCorrect ? 'checkmark' : 'close'}
              tone={isCorrect ? 'correct' : 'incorrect'}
              title={question.title}
              subtitle={`${isCorrect ? 'Richtig' : 'Richtig wäre'}: ${question.fields.map(formatExpected).join(', ')}`}
            />
          );
        })}
      </ListGroup>
    </Screen>
  );
}

export function DrillScreen({ kind }: { kind: DrillKind }): ReactNode {
  const services = useServices();
  const insets = useSafeAreaInsets();
  const [drill, setDrill] = useState(() => startDrill(kind, createSeed(services)));
  const { questions, questionIndex, inputs, results } = drill;
  const question = questions.at(questionIndex);
  if (!question)
    return (
      <DrillSummary
        title={DRILL_TITLES[kind]}
        drill={drill}
        onRestart={() => setDrill(startDrill(kind, createSeed(services)))}
      />
    );

  const questionResults = results.at(questionIndex);
  return (
    <Screen
      isScrollable={false}
      header={<ProgressHeader currentIndex={questionIndex} totalCount={questions.length} results={results} />}
    >
      <View style={[styles.flexible, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
        <Text variant="heading" role="heading" maxFontSizeMultiplier={1.3} style={styles.title}>
          {question.title}
        </Text>
        {questionResults ? (
          <WorkedSolution
            question={question}
            results={questionResults}
            nextAction={{
              label: results.length === questions.length ? 'Zum Ergebnis' : 'Weiter',
              onPress: () => setDrill({ ...drill, questionIndex: results.length, inputs: [] }),
            }}
          />
        ) : (
          <AnswerForm
            question={question}
            inputs={inputs}
            promptCard={<DrillPrompt question={question} />}
            autoFocus
            onInputsChange={(newInputs) => setDrill({ ...drill, inputs: newInputs })}
            onGraded={(newResults) => setDrill({ ...drill, results: [...results, newResults] })}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  title: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
