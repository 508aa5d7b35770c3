import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { FAKE_BACKEND_PORT } from './controlContract';

/** The fake runs on the machine that serves the app: the page's host in the preview, Metro's host on a phone. */
export function getFakeBackendUrl(): string {
  const host = Platform.OS === 'web' ? window.location.host : (Constants.expoConfig?.hostUri ?? 'localhost');
  return `http://${new URL(`http://${host}`).hostname}:${FAKE_BACKEND_PORT}`;
}
