import { scenarios } from '../../content/scenarios';

export const allConfigs = scenarios.flatMap((scenario) => scenario.configurations);

export function getConfig(configId) {
  return allConfigs.find(({ id }) => id === configId);
}

/** Rows for `it.each`, titled by id. */
export const configRows = allConfigs.map((config) => [config.id, config]);
