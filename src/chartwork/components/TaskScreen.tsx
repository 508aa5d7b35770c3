import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { advancePart, useChartwork } from '../hooks/useChartwork';
import { isAttemptComplete, PART_COUNT } from '../tasks/attempt';
import { TaskPartView } from './TaskPartView';
import { TaskResult } from './TaskResult';

export function TaskScreen(): ReactNode {
  const { attempt } = useChartwork();
  if (!attempt) return <Redirect href="/chartwork" />;
  if (attempt.partIndex === PART_COUNT) return <TaskResult attempt={attempt} />;
  const nextAction = { label: isAttemptComplete(attempt) ? 'Zum Ergebnis' : 'Weiter', onPress: advancePart };
  return <TaskPartView attempt={attempt} partIndex={attempt.partIndex} nextAction={nextAction} />;
}
