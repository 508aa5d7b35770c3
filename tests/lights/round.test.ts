import { range } from 'es-toolkit';
import * as fc from 'fast-check';

import { createRound, createTask, recordAnswer } from '@/lights/round';

import { createSeededRandom } from '../../dev/seededRandom';
import { allConfigs, getConfig } from './configs';

const configs = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];
const getQueueIds = (round) => round.queue.map(({ id }) => id);

describe('round', () => {
  it('starts with the requested configuration and holds each once', () => {
    const property = fc.property(fc.nat(), (seed) => {
      const [firstId, ...remainingIds] = getQueueIds(createRound(configs, 'b', createSeededRandom(seed)));
      expect([firstId, ...remainingIds.sort()]).toEqual(['b', 'a', 'c']);
    });
    fc.assert(property, { seed: 1 });
  });

  it('removes a recognised configuration', () => {
    expect(getQueueIds(recordAnswer({ queue: configs, missedIds: [] }, true))).toEqual(['b', 'c']);
  });

  it('asks a missed configuration again after the others', () => {
    expect(getQueueIds(recordAnswer({ queue: configs, missedIds: [] }, false))).toEqual(['b', 'c', 'a']);
  });

  it('lists a configuration that is missed twice once', () => {
    expect(recordAnswer({ queue: configs, missedIds: ['a'] }, false).missedIds).toEqual(['a']);
  });
});

describe('createTask', () => {
  const getRandomNumber = createSeededRandom(3);
  const tasks = range(400).map(() => createTask(getConfig('power-over-50'), allConfigs, getRandomNumber));

  it('spreads the correct option over all four positions', () => {
    const counts = range(4).map((position) => tasks.filter((task) => task.optionOrder[position] === 0).length);
    expect(Math.min(...counts)).toBeGreaterThan(75);
  });

  it('varies the start bearing', () => {
    expect(new Set(tasks.map((task) => task.startBearingDeg)).size).toBe(12);
  });

  it('starts at 55 degrees if no bearing identifies the vessel', () => {
    const config = { ...getConfig('anchored-under-50'), options: [getConfig('sailing-white-light').vesselType] };
    expect(createTask(config, allConfigs, getRandomNumber).startBearingDeg).toBe(55);
  });
});
