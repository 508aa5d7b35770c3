import AsyncStorage from '@react-native-async-storage/async-storage';
import { proxy, subscribe } from 'valtio';

import { INITIAL_BILLING_STATE } from './billing/fakeBilling';

const STORAGE_KEY = 'seeklar-dev.settings';

/** The state of the stand-ins. The control panel changes it, and it survives a reload. */
export const developmentSettings = proxy({
  clockOffsetMs: 0,
  isOffline: false,
  failsWrites: false,
  /** Multiplies the bundled content at the next launch. */
  contentCopyCount: 1,
  deniesNotifications: false,
  ...INITIAL_BILLING_STATE,
});

export async function loadDevelopmentSettings(): Promise<void> {
  Object.assign(developmentSettings, JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}'));
  subscribe(developmentSettings, () => AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(developmentSettings)));
}
