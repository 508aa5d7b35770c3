import { router } from 'expo-router';

import type { Resource } from './access';

export function openPaywall(reason: Resource['kind']): void {
  router.navigate({ pathname: '/paywall', params: { reason } });
}
