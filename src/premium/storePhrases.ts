import { Platform } from 'react-native';

/** German phrases that name this platform's store. Review guidelines forbid naming the other one. */
export function getStorePhrases(): { inStore: string; account: string; company: string } {
  return Platform.OS === 'android'
    ? { inStore: 'bei Google Play', account: 'Google-Konto', company: 'Google' }
    : { inStore: 'im App Store', account: 'Apple-Konto', company: 'Apple' };
}
