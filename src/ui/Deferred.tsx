import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` in a background render after the first frame. For costly content below the fold. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
