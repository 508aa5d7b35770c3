import { useEffect, type ReactNode } from 'react';

import { acquireContentLock } from '@/content/contentLock';
import { useContent } from '@/content/hooks/useContent';
import type { LightScenario } from '@/content/scenarioSchema';
import { NotFoundScreen } from '@/ui/NotFoundScreen';
import { ColorSchemeContext } from '@/ui/theme';

import { useRound } from '../hooks/useRound';
import { RoundSummary } from './RoundSummary';
import { SimulatorHeader } from './SimulatorHeader';
import { TaskView } from './TaskView';

type SimulatorProps = { scenario: LightScenario; allScenarios: LightScenario[]; firstConfigId?: string };

function Simulator({ scenario, allScenarios, firstConfigId }: SimulatorProps): ReactNode {
  const { round, task, selectedIndex, selectOption, showNextTask, restartRound } = useRound(
    scenario,
    allScenarios,
    firstConfigId,
  );
  if (!task) return <RoundSummary scenario={scenario} missedIds={round.missedIds} onRestart={restartRound} />;

  const totalCount = scenario.configurations.length;
  return (
    <ColorSchemeContext value="dark">
      <TaskView
        header={<SimulatorHeader recognisedCount={totalCount - round.queue.length} totalCount={totalCount} />}
        task={task}
        selectedIndex={selectedIndex}
        onSelect={selectOption}
        onContinue={showNextTask}
      />
    </ColorSchemeContext>
  );
}

export function SimulatorScreen({ scenarioId, configId }: { scenarioId: string; configId?: string }): ReactNode {
  const { scenarios } = useContent();
  useEffect(() => acquireContentLock(), []);
  const scenario = scenarios.find(({ id }) => id === scenarioId);
  if (!scenario) return <NotFoundScreen title="Dieses Szenario gibt es nicht" />;
  if (configId !== undefined && !scenario.configurations.some(({ id }) => id === configId)) {
    return <NotFoundScreen title="Dieses Fahrzeug gibt es hier nicht" />;
  }
  return (
    <Simulator
      key={`${scenarioId} ${configId}`}
      scenario={scenario}
      allScenarios={scenarios}
      firstConfigId={configId}
    />
  );
}
