import * as v from 'valibot';

import { integerSchema } from '@/services/validation';
import { createPersistentStore, updateStore } from '@/storage/persistentStore';
import { startWriteQueue, waitForWrites } from '@/storage/writeQueue';

const WRITE_DURATION_MS = 10;

function createCounterStore(name) {
  return createPersistentStore({
    name,
    version: 1,
    schema: v.object({ count: integerSchema }),
    initialValue: { count: 0 },
  });
}

function setCount(store, count) {
  updateStore(store, () => ({ count }));
}

describe('write queue', () => {
  let firstStore, secondStore, writes, failingKey, stopWriteQueue;

  beforeEach(() => {
    jest.useFakeTimers();
    [firstStore, secondStore] = [createCounterStore('first'), createCounterStore('second')];
    writes = [];
    failingKey = undefined;
    async function setItem(key, text) {
      await new Promise((resolve) => setTimeout(resolve, WRITE_DURATION_MS));
      if (key === failingKey) throw new Error(`Simulated write failure for key ${key}`);
      writes.push([key, JSON.parse(text).value.count]);
    }
    stopWriteQueue = startWriteQueue({ setItem }, [firstStore, secondStore]);
  });

  afterEach(() => stopWriteQueue());

  it('coalesces changes of one task into one write', async () => {
    setCount(firstStore, 1);
    setCount(firstStore, 2);

    await jest.advanceTimersByTimeAsync(100);

    expect(writes).toEqual([['seeklar.first', 2]]);
  });

  it('writes again after a change during a write', async () => {
    setCount(firstStore, 1);
    await jest.advanceTimersByTimeAsync(WRITE_DURATION_MS / 2);

    setCount(firstStore, 2);
    await jest.advanceTimersByTimeAsync(100);

    expect(writes).toEqual([
      ['seeklar.first', 1],
      ['seeklar.first', 2],
    ]);
  });

  it('holds back later changes while an earlier write fails', async () => {
    failingKey = 'seeklar.second';
    setCount(secondStore, 1);
    setCount(firstStore, 1);
    await jest.advanceTimersByTimeAsync(5000);

    failingKey = undefined;
    await jest.advanceTimersByTimeAsync(5000);

    expect(writes).toEqual([
      ['seeklar.second', 1],
      ['seeklar.first', 1],
    ]);
  });

  it('keeps waitForWrites pending while a write fails', async () => {
    const onResolved = jest.fn();
    failingKey = 'seeklar.first';
    setCount(firstStore, 1);

    waitForWrites().then(onResolved);
    await jest.advanceTimersByTimeAsync(5000);

    expect(onResolved).not.toHaveBeenCalled();
  });
});
