import { union } from 'es-toolkit/array/union';

import type { LightConfig } from '@/content/scenarioSchema';
import { shuffleItems } from '@/services/random';

import { getIdentifyingBearings } from './startBearing';

/** For downloaded content whose configuration has no identifying bearing. The learner can still orbit the vessel. */
const DEFAULT_START_BEARING_DEG = 55;

export type Round = {
  /** The configurations that are not yet recognised. The first is the current one. */
  queue: LightConfig[];
  missedIds: string[];
};

export type Task = {
  config: LightConfig;
  /** Indices into `config.options`, in display order. */
  optionOrder: number[];
  startBearingDeg: number;
};

/** A shuffled round that starts with `firstConfigId`, if given. */
export function createRound(
  configs: LightConfig[],
  firstConfigId: string | undefined,
  getRandomNumber: () => number,
): Round {
  const firstConfigs = configs.filter(({ id }) => id === firstConfigId);
  return { queue: union(firstConfigs, shuffleItems(configs, getRandomNumber)), missedIds: [] };
}

/** A recognised configuration leaves the queue; a missed one moves to its end. */
export function recordAnswer({ queue: [current, ...remaining], missedIds }: Round, isCorrect: boolean): Round {
  if (isCorrect) return { queue: remaining, missedIds };
  return { queue: [...remaining, current], missedIds: union(missedIds, [current.id]) };
}

export function createTask(config: LightConfig, allConfigs: LightConfig[], getRandomNumber: () => number): Task {
  const bearings = shuffleItems(getIdentifyingBearings(config, allConfigs), getRandomNumber);
  return {
    config,
    optionOrder: shuffleItems([...config.options.keys()], getRandomNumber),
    startBearingDeg: bearings.at(0) ?? DEFAULT_START_BEARING_DEG,
  };
}
