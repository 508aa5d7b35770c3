import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Appearance, Platform } from 'react-native';
import { subscribeKey } from 'valtio/utils';
import { loadBundledContent } from '@/content/bundledContent';
import { createHttpBackend } from '@/services/backend';
import { createDeviceContentFiles } from '@/services/contentFiles';
import { createDeviceNetwork } from '@/services/deviceNetwork';
import type { Network, Services } from '@/services/services';
import { createDeviceSoundPlayer } from '@/services/soundPlayer';
import type { KeyValueStorage } from '@/storage/record';

import { getFakeBackendUrl } from './backend/fakeBackendUrl';
import { createPreviewContentFiles } from './backend/previewContentFiles';
import { createFakeBilling } from './billing/fakeBilling';
import { SAMPLE_OPERATOR } from './billing/sampleOperator';
import { developmentSettings } from './developmentSettings';
import { developmentReminders } from './reminders/developmentReminders';
import { scaleContent } from './scaleContent';

/** Offline if the device is offline or the control panel says so. */
function createSwitchableNetwork(): Network {
  const deviceNetwork = createDeviceNetwork();
  return {
    subscribe(listener) {
      let isDeviceOnline = true;
      const notifyListener = (): void => listener(isDeviceOnline && !developmentSettings.isOffline);
      const unsubscribeFromSetting = subscribeKey(developmentSettings, 'isOffline', notifyListener);
      const unsubscribeFromDevice = deviceNetwork.subscribe((isOnline) => {
        isDeviceOnline = isOnline;
        notifyListener();
      });
      notifyListener();
      return () => {
        unsubscribeFromSetting();
        unsubscribeFromDevice();
      };
    },
  };
}

const switchableStorage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  async setItem(key, value) {
    if (developmentSettings.failsWrites) throw new Error(`Simulated write failure for key ${key}`);
    await AsyncStorage.setItem(key, value);
  },
};

export function createDevelopmentServices(): Services {
  const clock = { getCurrentTime: () => new Date(Date.now() + developmentSettings.clockOffsetMs) };
  return {
    storage: switchableStorage,
    clock,
    network: createSwitchableNetwork(),
    backend: createHttpBackend(getFakeBackendUrl()),
    contentFiles: Platform.OS === 'web' ? createPreviewContentFiles() : createDeviceContentFiles(),
    billing: createFakeBilling(developmentSettings, clock),
    reminders: developmentReminders,
    operator: SAMPLE_OPERATOR,
    // The browser preview has no Appearance.setColorScheme.
    appearance: { applyTheme: (theme) => Appearance.setColorScheme?.(theme === 'system' ? 'unspecified' : theme) },
    soundPlayer: createDeviceSoundPlayer(),
    loadBundledContent: () => scaleContent(loadBundledContent(), developmentSettings.contentCopyCount),
    getRandomNumber: Math.random,
    createUuid: randomUUID,
  };
}
