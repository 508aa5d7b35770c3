import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';

import { loadBundledContent } from '@/content/bundledContent';
import { createHttpBackend } from '@/services/backend';
import { createStoreBilling } from '@/services/billingAdapter';
import { createDeviceContentFiles } from '@/services/contentFiles';
import { createDeviceNetwork } from '@/services/deviceNetwork';
import { createDeviceReminders } from '@/services/remindersAdapter';
import type { Services } from '@/services/services';
import { createDeviceSoundPlayer } from '@/services/soundPlayer';

import { getStoreBillingModule } from '../../modules/store-billing';

export function createDeviceServices(): Services {
  const clock = { getCurrentTime: () => new Date() };
  return {
    storage: AsyncStorage,
    clock,
    network: createDeviceNetwork(),
    // Without an address every request fails, so content stays as bundled and feedback stays queued.
    backend: createHttpBackend(process.env.EXPO_PUBLIC_BACKEND_URL ?? ''),
    contentFiles: createDeviceContentFiles(),
    billing: createStoreBilling({
      nativeModule: getStoreBillingModule(),
      productId: process.env.EXPO_PUBLIC_SUBSCRIPTION_PRODUCT_ID ?? '',
      clock,
    }),
    reminders: createDeviceReminders(),
    // app.config.js fails a production build in which a required value is missing.
    operator: {
      name: process.env.EXPO_PUBLIC_OPERATOR_NAME ?? '',
      address: process.env.EXPO_PUBLIC_OPERATOR_ADDRESS ?? '',
      email: process.env.EXPO_PUBLIC_OPERATOR_EMAIL ?? '',
      phone: process.env.EXPO_PUBLIC_OPERATOR_PHONE ?? '',
      registration: process.env.EXPO_PUBLIC_OPERATOR_REGISTRATION,
    },
    appearance: { applyTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme) },
    soundPlayer: createDeviceSoundPlayer(),
    loadBundledContent,
    getRandomNumber: Math.random,
    createUuid: randomUUID,
  };
}
