import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';

import { loadBundledContent } from '@/content/bundledContent';
import { createHttpBackend } from '@/services/backend';
import { createDeviceContentFiles } from '@/services/contentFiles';
import { createDeviceNetwork } from '@/services/deviceNetwork';
import type { Services } from '@/services/services';

export function createDeviceServices(): Services {
  return {
    storage: AsyncStorage,
    clock: { getCurrentTime: () => new Date() },
    network: createDeviceNetwork(),
    // Without an address every request fails, so content stays as bundled and feedback stays queued.
    backend: createHttpBackend(process.env.EXPO_PUBLIC_BACKEND_URL ?? ''),
    contentFiles: createDeviceContentFiles(),
    appearance: { applyTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme) },
    loadBundledContent,
    getRandomNumber: Math.random,
    createUuid: randomUUID,
  };
}
