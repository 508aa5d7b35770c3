import { useState } from 'react';

import type { LightScenario } from '@/content/scenarioSchema';
import { useServices } from '@/services/ServicesContext';
import { announceOutcome } from '@/ui/outcome';

import { createRound, createTask, recordAnswer, type Round, type Task } from '../round';

type RoundState = {
  round: Round;
  /** Undefined once the learner has continued past the last recognised configuration. */
  task: Task | undefined;
  /** Index into the task's `config.options`. Undefined until the learner answers. */
  selectedIndex?: number;
};

export type RoundController = RoundState & {
  selectOption(optionIndex: number): void;
  showNextTask(): void;
  restartRound(): void;
};

export function useRound(
  scenario: LightScenario,
  allScenarios: LightScenario[],
  firstConfigId: string | undefined,
): RoundController {
  const { getRandomNumber } = useServices();

  function createState(round: Round): RoundState {
    const allConfigs = allScenarios.flatMap(({ configurations }) => configurations);
    const config = round.queue.at(0);
    return { round, task: config && createTask(config, allConfigs, getRandomNumber) };
  }

  const [state, setState] = useState(() =>
    createState(createRound(scenario.configurations, firstConfigId, getRandomNumber)),
  );

  function selectOption(optionIndex: number): void {
    const { round, task, selectedIndex } = state;
    if (!task || selectedIndex !== undefined) return;
    const isCorrect = optionIndex === task.config.correctIndex;
    announceOutcome(isCorrect, `${isCorrect ? 'Richtig.' : 'Falsch. Richtig ist:'} ${task.config.vesselType}.`);
    setState({ round: recordAnswer(round, isCorrect), task, selectedIndex: optionIndex });
  }

  return {
    ...state,
    selectOption,
    showNextTask: () => setState(createState(state.round)),
    restartRound: () => setState(createState(createRound(scenario.configurations, undefined, getRandomNumber))),
  };
}
