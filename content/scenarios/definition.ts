import type { DayShape, LightConfig } from '../../src/content/scenarioSchema';

/** A configuration as authored: its three wrong options are the ids of other configurations. */
export type ConfigDefinition = Omit<LightConfig, 'options' | 'correctIndex' | 'hasDeckLighting' | 'dayShapes'> & {
  distractorIds: [string, string, string];
  hasDeckLighting?: boolean;
  dayShapes?: DayShape[];
};

export type ScenarioDefinition = { id: string; title: string; configurations: ConfigDefinition[] };
