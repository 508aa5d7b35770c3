import { useIsFocused } from 'expo-router';
import { type ReactNode, startTransition, useDeferredValue, useState } from 'react';

import { IsInteractiveContext } from './Touchable';
import { useIdleCallback } from './useIdleCallback';

/** Mounts a tab's screen in an interruptible render while the app is idle, unless the learner opens it first. */
export function PreloadedTab({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [isPreloaded, setIsPreloaded] = useState(false);
  const [wasOpened, setWasOpened] = useState(isFocused);
  if (isFocused && !wasOpened) setWasOpened(true);
  const isInteractive = useDeferredValue(wasOpened);
  useIdleCallback(() => startTransition(() => setIsPreloaded(true)));

  if (!wasOpened && !isPreloaded) return null;
  return <IsInteractiveContext value={isInteractive}>{children}</IsInteractiveContext>;
}
