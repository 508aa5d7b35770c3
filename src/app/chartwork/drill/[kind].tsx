import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DrillScreen } from '@/chartwork/components/DrillScreen';
import { DRILL_KINDS } from '@/chartwork/tasks/createDrill';
import { NotFoundScreen } from '@/ui/NotFoundScreen';

export default function DrillRoute(): ReactNode {
  const params = useLocalSearchParams<{ kind: string }>();
  const kind = DRILL_KINDS.find((drillKind) => drillKind === params.kind);
  return kind ? <DrillScreen kind={kind} /> : <NotFoundScreen />;
}
