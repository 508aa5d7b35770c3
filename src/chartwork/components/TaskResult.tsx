import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { ResultHeader } from '@/ui/ResultHeader';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';

import { areAllCorrect } from '../answers/grading';
import { startAttempt } from '../hooks/useChartwork';
import { type Attempt, getCorrectCount, isAttemptPassed, PART_COUNT, REQUIRED_CORRECT_COUNT } from '../tasks/attempt';
import { createTask } from '../tasks/createTask';
import { createSeed } from '../tasks/random';
import { PaperExamNotice } from './PaperExamNotice';

export function TaskResult({ attempt }: { attempt: Attempt }): ReactNode {
  const services = useServices();
  const isPassed = isAttemptPassed(attempt);
  return (
    <Screen
      header={<ScreenHeader dismiss="close" />}
      footer={
        <Button
          label="Nächste Aufgabe"
          maxFontSizeMultiplier={1.3}
          onPress={() => startAttempt(createSeed(services))}
        />
      }
    >
      <ResultHeader
        icon={isPassed ? 'checkmark-circle' : 'close-circle'}
        tone={isPassed ? 'correct' : 'incorrect'}
        title={isPassed ? 'Bestanden' : 'Nicht bestanden'}
        subtitle={`${getCorrectCount(attempt)} von ${PART_COUNT} richtig · mindestens ${REQUIRED_CORRECT_COUNT} nötig`}
      />
      <ListGroup>
        {createTask(attempt.seed).parts.map(({ title }, index) => {
          const isCorrect = areAllCorrect(attempt.results[index]);
          return (
            <ListRow
              key={title}
              icon={isCorrect ? 'checkmark' : 'close'}
              tone={isCorrect ? 'correct' : 'incorrect'}
              title={`${index + 1}. ${title}`}
              label={`${index + 1}. ${title}, ${isCorrect ? 'richtig' : 'falsch'}`}
              onPress={() =>
                router.navigate({ pathname: '/chartwork/review/[partNumber]', params: { partNumber: index + 1 } })
              }
            />
          );
        })}
      </ListGroup>
      <PaperExamNotice />
    </Screen>
  );
}
