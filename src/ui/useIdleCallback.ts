import { useEffect } from 'react';

/** Calls `callback` once the JavaScript thread is idle after mounting, and again whenever its identity changes. */
export function useIdleCallback(callback: () => void): void {
  useEffect(() => {
    const callbackId = requestIdleCallback(() => callback());
    return () => cancelIdleCallback(callbackId);
  }, [callback]);
}
