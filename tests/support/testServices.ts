import { randomUUID } from 'node:crypto';

import { proxy } from 'valtio';

import { loadBundledContent } from '@/content/bundledContent';

import { createFakeBilling, INITIAL_BILLING_STATE } from '../../dev/billing/fakeBilling';
import { SAMPLE_OPERATOR } from '../../dev/billing/sampleOperator';
import { createFakeReminders } from '../../dev/reminders/fakeReminders';
import { createSeededRandom } from '../../dev/seededRandom';
import { createMemoryContentFiles } from '../content/updates/support/memoryContentFiles';
import { createMockBackend } from '../feedback/support/mockBackend';
import { createMemoryStorage } from './memoryStorage';

const START_TIME = '2027-03-10T10:00:00+01:00';

/** Starts at START_TIME and runs with Jest's fake timers. */
function createTestClock() {
  let offsetMs = Date.parse(START_TIME) - Date.now();
  return {
    getCurrentTime: () => new Date(Date.now() + offsetMs),
    setTime(time) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
  };
}

function createTestNetwork() {
  const listeners = new Set();
  let isOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

export function createTestServices(overrides = {}) {
  const clock = createTestClock();
  const billingState = proxy({ ...INITIAL_BILLING_STATE });
  const remindersState = { deniesNotifications: false };
  return {
    storage: createMemoryStorage(),
    clock,
    network: createTestNetwork(),
    backend: createMockBackend(),
    contentFiles: createMemoryContentFiles(),
    billing: { ...createFakeBilling(billingState, clock), state: billingState },
    reminders: { ...createFakeReminders(remindersState), state: remindersState },
    operator: SAMPLE_OPERATOR,
    appearance: { applyTheme: jest.fn() },
    soundPlayer: { play: jest.fn(), stop: jest.fn() },
    loadBundledContent,
    getRandomNumber: createSeededRandom(7),
    createUuid: randomUUID,
    ...overrides,
  };
}
