import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import type { Resource } from '../access';
import { openPaywall } from '../openPaywall';

/** Opens the paywall once per mount. A screen can become locked while another covers it, so it waits for the focus. */
export function useAutomaticPaywall(reason: Resource['kind']): void {
  const isFocused = useIsFocused();
  const hasOpenedPaywall = useRef(false);
  useEffect(() => {
    if (!isFocused || hasOpenedPaywall.current) return;
    hasOpenedPaywall.current = true;
    openPaywall(reason);
  }, [isFocused, reason]);
}
