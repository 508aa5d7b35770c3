import { proxy } from 'valtio';

/** While `holderCount` is above 0 a session is running, and a content update must wait. */
export const contentLock = proxy({ holderCount: 0 });

/** Returns the release function. */
export function acquireContentLock(): () => void {
  contentLock.holderCount++;
  return () => {
    contentLock.holderCount--;
  };
}
