import * as v from 'valibot';
import { proxy, ref, useSnapshot } from 'valtio';

import { integerSchema } from '@/services/validation';
import { createPersistentStore, getStoreValue, updateStore, useStoreValue } from '@/storage/persistentStore';

import { contentLock } from '../../contentLock';
import { getContent, setContent, useContent } from '../../hooks/useContent';
import type { ContentBundle } from '../../schema';
import { compareContent, type ContentChanges, contentChangesSchema } from '../contentChanges';

const contentUpdateSchema = v.object({
  /** The last downloaded version that was applied, or 0. A stored bundle above it is still pending. */
  appliedVersion: integerSchema,
  /** What `appliedVersion` changed, until the banner is dismissed. */
  unseenChanges: v.optional(contentChangesSchema),
});

export const contentUpdateStore = createPersistentStore<v.InferOutput<typeof contentUpdateSchema>>({
  name: 'contentUpdate',
  version: 1,
  schema: contentUpdateSchema,
  initialValue: { appliedVersion: 0 },
});

const pendingUpdate = proxy<{ bundle?: ContentBundle }>({});

export function getAppliedVersion(): number {
  return getStoreValue(contentUpdateStore).appliedVersion;
}

/** The pending bundle, or else the active content. */
export function getNewestBundle(): ContentBundle {
  return pendingUpdate.bundle ?? getContent();
}

export function setPendingBundle(bundle: ContentBundle | undefined): void {
  pendingUpdate.bundle = bundle && ref(bundle);
}

/** Does nothing while a session holds the content lock. */
export function applyPendingBundle(): void {
  const { bundle } = pendingUpdate;
  if (!bundle || contentLock.holderCount > 0) return;
  const unseenChanges = compareContent(getContent(), bundle);
  setContent(bundle);
  setPendingBundle(undefined);
  updateStore(contentUpdateStore, () => ({ appliedVersion: bundle.contentVersion, unseenChanges }));
}

export function dismissContentChanges(): void {
  updateStore(contentUpdateStore, ({ appliedVersion }) => ({ appliedVersion }));
}

export function useContentUpdate(): { isPending: boolean; unseenChanges?: ContentChanges } {
  const { appliedVersion, unseenChanges } = useStoreValue(contentUpdateStore);
  const { contentVersion } = useContent();
  return {
    isPending: useSnapshot(pendingUpdate).bundle !== undefined,
    // A newer release of the app can ship content that supersedes the download.
    unseenChanges: appliedVersion === contentVersion ? unseenChanges : undefined,
  };
}
