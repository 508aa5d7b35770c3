import type { LightConfig, LightScenario } from '../../src/content/scenarioSchema';
import { anchoredAndAground } from './anchoredAndAground';
import type { ConfigDefinition } from './definition';
import { fishing } from './fishing';
import { hampered } from './hampered';
import { powerAndSail } from './powerAndSail';
import { specialVessels } from './specialVessels';
import { towing } from './towing';

const scenarioDefinitions = [powerAndSail, towing, hampered, anchoredAndAground, fishing, specialVessels];
const configDefinitions = scenarioDefinitions.flatMap((scenario) => scenario.configurations);

/** Joins a length to its unit with a no-break space, so "50 m" never wraps. */
function joinUnits(text: string): string {
  return text.replace(/(\d) m\b/g, '$1\u00A0m');
}

function getVesselType(configId: string): string {
  const definition = configDefinitions.find(({ id }) => id === configId);
  if (!definition) throw new Error(`Unknown light configuration id "${configId}" in distractorIds`);
  return joinUnits(definition.vesselType);
}

function createConfig({ distractorIds, ...definition }: ConfigDefinition): LightConfig {
  return {
    hasDeckLighting: false,
    dayShapes: [],
    ...definition,
    vesselType: joinUnits(definition.vesselType),
    rule: joinUnits(definition.rule),
    dayRule: joinUnits(definition.dayRule),
    options: [definition.id, ...distractorIds].map(getVesselType),
    correctIndex: 0,
  };
}

export const scenarios: LightScenario[] = scenarioDefinitions.map((scenario) => ({
  ...scenario,
  configurations: scenario.configurations.map(createConfig),
}));

/** Every question about a vessel's lights, and those about day shapes, which the daylight view shows. */
export const lightConfigIdByQuestionNumber: Record<number, string> = {
  10: 'power-under-50',
  11: 'power-under-50',
  12: 'sailing-tricolour',
  13: 'sailing-under-power',
  91: 'power-under-50',
  92: 'power-over-50',
  93: 'restricted-tow-up-to-200',
  94: 'restricted-tow-over-200',
  95: 'tow-up-to-200',
  96: 'tow-over-200', // day shapes
  97: 'not-under-command-stopped',
  98: 'not-under-command-making-way',
  99: 'not-under-command-stopped', // day shapes
  100: 'not-under-command-stopped',
  101: 'not-under-command-making-way',
  102: 'restricted-stopped',
  103: 'restricted-making-way',
  104: 'restricted-stopped', // day shapes
  105: 'aground-under-50',
  106: 'aground-over-50', // day shapes
  107: 'aground-over-50',
  108: 'constrained-by-draught',
  109: 'constrained-by-draught', // day shapes
  110: 'trawler-over-50',
  111: 'fishing-stopped',
  112: 'fishing-stopped', // day shapes
  113: 'sailing-sidelights',
  114: 'anchored-under-50',
  115: 'anchored-over-100',
  133: 'constrained-by-draught', // day shapes
  134: 'constrained-by-draught',
  148: 'dredger-obstructing', // day shapes
  149: 'dredger-passable',
  150: 'dredger-obstructing',
  151: 'dangerous-goods',
  154: 'public-service',
  159: 'sailing-white-light',
  160: 'power-under-50',
};
