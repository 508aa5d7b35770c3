import { range, sortBy, uniq } from 'es-toolkit';
import * as v from 'valibot';

import { lightScenarioSchema } from '@/content/scenarioSchema';
import { getIdentifyingBearings, getLightSignature } from '@/lights/startBearing';

import { lightConfigIdByQuestionNumber, scenarios } from '../../content/scenarios';
import { allConfigs, configRows, getConfig } from './configs';

const getOptionConfigs = (config) =>
  config.options.map((option) => allConfigs.find(({ vesselType }) => vesselType === option));

function countLights({ lights }, name) {
  return lights.filter((light) => light.name === name).length;
}

/** The lights that are not masthead, side, stern, towing or anchor lights, from top to bottom. */
function getSignalColours({ lights }) {
  const signalLights = lights.filter(({ name }) => name === 'Rundumlicht' || name === 'Funkellicht');
  return sortBy(signalLights, [(light) => -light.position[1]])
    .map((light) => light.colour)
    .join(' ');
}

describe('light scenarios', () => {
  it('hold 27 configurations with distinct ids and vessel types', () => {
    expect(uniq(allConfigs.map(({ id }) => id))).toHaveLength(27);
    expect(uniq(allConfigs.map(({ vesselType }) => vesselType))).toHaveLength(27);
  });

  it('use only the arcs of the collision rules', () => {
    const arcs = allConfigs.flatMap(({ lights }) => lights).map((light) => `${light.arcDeg} at ${light.arcCenterDeg}`);
    expect(uniq(arcs).sort()).toEqual(['112.5 at 303.75', '112.5 at 56.25', '135 at 180', '225 at 0', '360 at 0']);
  });

  it('link questions only to configurations that exist', () => {
    expect(Object.values(lightConfigIdByQuestionNumber).filter((id) => !getConfig(id))).toEqual([]);
  });

  it.each([
    // question number, masthead, side, stern, towing, anchor, signal colours
    [91, 1, 2, 1, 0, 0, ''],
    [92, 2, 2, 1, 0, 0, ''],
    [93, 2, 4, 2, 1, 0, 'red white red'],
    [94, 3, 6, 3, 1, 0, 'red white red'],
    [97, 0, 0, 0, 0, 0, 'red red'],
    [98, 0, 2, 1, 0, 0, 'red red'],
    [102, 0, 0, 0, 0, 0, 'red white red'],
    [103, 2, 2, 1, 0, 0, 'red white red'],
    [105, 0, 0, 0, 0, 1, 'red red'],
    [107, 0, 0, 0, 0, 2, 'red red'],
    [108, 2, 2, 1, 0, 0, 'red red red'],
    [110, 1, 2, 1, 0, 0, 'green white'],
    [111, 0, 0, 0, 0, 0, 'red white'],
    [115, 0, 0, 0, 0, 2, ''],
    [134, 2, 2, 1, 0, 0, 'red red red'],
    [149, 2, 2, 1, 0, 0, 'red white red green green green green'],
    [150, 0, 0, 0, 0, 0, 'red white red green red green red'],
    [151, 1, 2, 1, 0, 0, 'red'],
    [154, 1, 2, 1, 0, 0, 'blue'],
  ])('show the lights of the official figure of question %d', (questionNumber, ...expected) => {
    const config = getConfig(lightConfigIdByQuestionNumber[questionNumber]);
    const counts = ['Topplicht', 'Seitenlicht', 'Hecklicht', 'Schlepplicht', 'Ankerlicht'].map((name) =>
      countLights(config, name),
    );
    expect([...counts, getSignalColours(config)]).toEqual(expected);
  });

  it.each([
    ['power-over-50', 'Topplicht', [20, 42]],
    ['dredger-passable', 'Topplicht', [17.3, 34.5]],
    ['anchored-over-100', 'Ankerlicht', [20, 11]],
  ])('give %s each %s at the prescribed height, from bow to stern', (configId, name, expectedHeights) => {
    const lights = getConfig(configId).lights.filter((light) => light.name === name);
    expect(sortBy(lights, [(light) => -light.position[0]]).map((light) => light.position[1])).toEqual(expectedHeights);
  });
});

describe.each(configRows)('task %s', (_id, config) => {
  it('has no two options with the same lights from all sides', () => {
    const signatures = getOptionConfigs(config).map((option) =>
      range(0, 360, 15)
        .map((bearingDeg) => getLightSignature(option, bearingDeg))
        .join('|'),
    );
    expect(uniq(signatures)).toHaveLength(4);
  });

  it('has at least four start bearings that identify the vessel', () => {
    expect(getIdentifyingBearings(config, allConfigs).length).toBeGreaterThanOrEqual(4);
  });
});

describe('getIdentifyingBearings', () => {
  it('excludes the port side where a red sidelight and a white light look like two all-round lights', () => {
    const config = { ...getConfig('power-under-50'), options: [getConfig('fishing-stopped').vesselType] };
    expect(getIdentifyingBearings(config, allConfigs)).toEqual([25, 40, 55, 70, 85, 100]);
  });

  it('excludes the bearings where the side lights of a dredger line up', () => {
    expect(getIdentifyingBearings(getConfig('dredger-obstructing'), allConfigs)).not.toContain(85);
  });
});

describe('lightScenarioSchema', () => {
  const parseWith = (changes) =>
    v.safeParse(lightScenarioSchema, { ...scenarios[0], configurations: [{ ...allConfigs[0], ...changes }] });

  it('accepts the bundled scenarios', () => {
    expect(v.safeParse(v.array(lightScenarioSchema), scenarios).issues).toBeUndefined();
  });

  it('rejects a correctIndex that names another vessel', () => {
    expect(parseWith({ correctIndex: 1 }).issues[0].message).toBe('options[correctIndex] differs from vesselType');
  });

  it('rejects duplicate options', () => {
    const options = [allConfigs[0].vesselType, 'B', 'B', 'C'];
    expect(parseWith({ options }).issues[0].message).toBe('options contains a duplicate, expected 4 distinct values');
  });
});
