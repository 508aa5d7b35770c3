import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';

import { loadBundledContent } from '@/content/bundledContent';
import { createDeviceNetwork } from '@/services/deviceNetwork';
import type { Services } from '@/services/services';

export function createDeviceServices(): Services {
  return {
    storage: AsyncStorage,
    clock: { getCurrentTime: () => new Date() },
    network: createDeviceNetwork(),
    appearance: { applyTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme) },
    loadBundledContent,
    getRandomNumber: Math.random,
    createUuid: randomUUID,
  };
}
