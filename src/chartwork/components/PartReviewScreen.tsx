import type { ReactNode } from 'react';

import { closeScreen } from '@/ui/navigation';
import { NotFoundScreen } from '@/ui/NotFoundScreen';

import { useChartwork } from '../hooks/useChartwork';
import { TaskPartView } from './TaskPartView';

/** Shows the solution of a graded part. `partNumber` starts at 1. */
export function PartReviewScreen({ partNumber }: { partNumber: number }): ReactNode {
  const { attempt } = useChartwork();
  const partIndex = partNumber - 1;
  if (!attempt?.results[partIndex]) return <NotFoundScreen title="Diese Teilaufgabe gibt es nicht" />;
  return (
    <TaskPartView
      attempt={attempt}
      partIndex={partIndex}
      nextAction={{ label: 'Zum Ergebnis', onPress: closeScreen }}
    />
  );
}
