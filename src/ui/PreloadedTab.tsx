import { useIsFocused } from 'expo-router';
import { type ReactNode, startTransition, useState } from 'react';

import { useIdleCallback } from './useIdleCallback';

/** Mounts a tab's screen when it gets the focus, or earlier in an interruptible render while the app is idle. */
export function PreloadedTab({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [isMounted, setIsMounted] = useState(isFocused);
  if (isFocused && !isMounted) setIsMounted(true);
  useIdleCallback(() => startTransition(() => setIsMounted(true)));
  return isMounted ? children : null;
}
