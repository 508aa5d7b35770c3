import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SimulatorScreen } from '@/lights/components/SimulatorScreen';

export default function SimulatorRoute(): ReactNode {
  const { scenarioId, configId } = useLocalSearchParams<{ scenarioId: string; configId?: string }>();
  return <SimulatorScreen scenarioId={scenarioId} configId={configId} />;
}
