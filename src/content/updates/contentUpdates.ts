import { noop } from 'es-toolkit/function/noop';
import { Mutex } from 'es-toolkit/promise/mutex';
import { subscribe } from 'valtio';

import { isOnline, subscribeToReconnect } from '@/services/connectivity';
import type { Services } from '@/services/services';

import { contentLock } from '../contentLock';
import { getContent, setContent } from '../hooks/useContent';
import { MAX_BUNDLE_BYTES } from '../limits';
import type { ContentBundle } from '../schema';
import { deleteBundlesBelow, parseReplacementBundle, readNewestBundle, storeBundle } from './bundleStorage';
import { applyPendingBundle, getAppliedVersion, getNewestBundle, setPendingBundle } from './hooks/useContentUpdate';

type UpdateServices = Pick<Services, 'backend' | 'contentFiles'>;

/**
 * Activates the applied download if it is newer than the bundled content. Requires hydrated stores and never rejects.
 * A pending download stays pending, because an exam can outlive the process.
 */
export async function loadContent({
  contentFiles,
  loadBundledContent,
}: Pick<Services, 'contentFiles' | 'loadBundledContent'>): Promise<void> {
  const bundledContent = loadBundledContent();
  const appliedBundle = await readNewestBundle(contentFiles, bundledContent, getAppliedVersion()).catch(noop);
  setContent(appliedBundle ?? bundledContent);
}

async function downloadNewerBundle({ backend, contentFiles }: UpdateServices): Promise<ContentBundle | undefined> {
  const current = getNewestBundle();
  if (!isOnline() || (await backend.getContentVersion()) <= current.contentVersion) return undefined;
  const text = await backend.downloadContentBundle(MAX_BUNDLE_BYTES);
  const bundle = parseReplacementBundle(text, current);
  await storeBundle(contentFiles, bundle.contentVersion, text);
  return bundle;
}

/** Checks for content now and on each reconnect, and applies it once no session runs. Returns a stop function. */
export function startContentUpdates(services: UpdateServices): () => void {
  const mutex = new Mutex();
  let isStopped = false;

  async function runUpdate(getBundle: () => Promise<ContentBundle | undefined>): Promise<void> {
    await mutex.acquire();
    // A failure keeps the current content without a message. The next launch or reconnect tries again.
    const bundle = isStopped ? undefined : await getBundle().catch(noop);
    mutex.release();
    if (!bundle || isStopped) return;
    setPendingBundle(bundle);
    applyPendingBundle();
  }

  const checkForUpdate = (): void => void runUpdate(() => downloadNewerBundle(services));

  deleteBundlesBelow(services.contentFiles, getContent().contentVersion).catch(noop);
  void runUpdate(() => readNewestBundle(services.contentFiles, getContent()));
  checkForUpdate();
  const unsubscribeFromReconnect = subscribeToReconnect(checkForUpdate);
  const unsubscribeFromLock = subscribe(contentLock, applyPendingBundle);

  return function stopContentUpdates() {
    isStopped = true;
    unsubscribeFromReconnect();
    unsubscribeFromLock();
    setPendingBundle(undefined);
  };
}
