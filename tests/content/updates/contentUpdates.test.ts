import * as fc from 'fast-check';

import { acquireContentLock } from '@/content/contentLock';
import { getContent } from '@/content/hooks/useContent';
import type { ContentBundle } from '@/content/schema';
import { loadContent, startContentUpdates } from '@/content/updates/contentUpdates';
import { contentUpdateStore } from '@/content/updates/hooks/useContentUpdate';
import type { Backend } from '@/services/backend';
import { startConnectivityTracking } from '@/services/connectivity';
import { updateStore } from '@/storage/persistentStore';

import { createMockBackend, publishBundle } from '../../feedback/support/mockBackend';
import { createMinimalBundle } from '../../server/support/fixtures';
import { createMemoryContentFiles, type MemoryContentFiles } from './support/memoryContentFiles';

const VERSION_8 = createMinimalBundle({ contentVersion: 8 });
const VERSION_9 = createMinimalBundle({ contentVersion: 9 });
const VERSION_8_TEXT = JSON.stringify(VERSION_8);

let backend: jest.Mocked<Backend>;
let contentFiles: MemoryContentFiles;
let setOnline: (isOnline: boolean) => void;
let stopUpdates = (): void => {};

async function runPendingTasks(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

/** Stores and files persist between launches. The bundled content has version 7 by default. */
async function launchApp(bundledContent: ContentBundle = createMinimalBundle()): Promise<void> {
  stopUpdates();
  await loadContent({ contentFiles, loadBundledContent: () => bundledContent });
  stopUpdates = startContentUpdates({ backend, contentFiles });
  await runPendingTasks();
}

async function reconnect(): Promise<void> {
  setOnline(false);
  await runPendingTasks();
  setOnline(true);
  await runPendingTasks();
}

beforeEach(() => {
  jest.useFakeTimers();
  backend = createMockBackend();
  contentFiles = createMemoryContentFiles();
  updateStore(contentUpdateStore, () => contentUpdateStore.initialValue);
  startConnectivityTracking({ network: { subscribe: (listener) => ((setOnline = listener), () => {}) } });
  setOnline(true);
});

afterEach(() => stopUpdates());

describe('checking', () => {
  it('applies a higher version at launch', async () => {
    publishBundle(backend, VERSION_8);

    await launchApp();

    expect(getContent().contentVersion).toBe(8);
  });

  it.each([6, 7])('does not download version %d', async (version) => {
    backend.getContentVersion.mockResolvedValue(version);

    await launchApp();

    expect(backend.downloadContentBundle).not.toHaveBeenCalled();
  });

  it('sends no request while offline', async () => {
    setOnline(false);

    await launchApp();

    expect(backend.getContentVersion).not.toHaveBeenCalled();
  });

  it('retries a failed download when connectivity returns', async () => {
    publishBundle(backend, VERSION_8);
    backend.downloadContentBundle.mockRejectedValueOnce(new Error('Timeout'));
    await launchApp();
    expect(getContent().contentVersion).toBe(7);

    await reconnect();

    expect(getContent().contentVersion).toBe(8);
  });

  it('starts no second download while one is running', async () => {
    publishBundle(backend, VERSION_8);
    backend.downloadContentBundle.mockReturnValue(new Promise(() => {}));
    await launchApp();

    await reconnect();

    expect(backend.downloadContentBundle).toHaveBeenCalledTimes(1);
  });
});

describe('validation', () => {
  it.each([
    ['HTML', '<h1>Login</h1>'],
    ['truncated JSON', VERSION_8_TEXT.slice(0, -20)],
    ['three answers', VERSION_8_TEXT.replace(',"Vier"', '')],
    ['correctIndex 4', VERSION_8_TEXT.replace('"correctIndex":0', '"correctIndex":4')],
    ['a missing article', JSON.stringify({ ...VERSION_8, wikiArticles: [] })],
    ['an unknown schemaVersion', JSON.stringify({ ...VERSION_8, schemaVersion: 2 })],
    ['a lower version than announced', JSON.stringify({ ...VERSION_8, contentVersion: 6 })],
  ])('neither applies nor stores a response with %s', async (_name, text) => {
    backend.getContentVersion.mockResolvedValue(8);
    backend.downloadContentBundle.mockResolvedValue(text);

    await launchApp();

    expect(getContent().contentVersion).toBe(7);
    expect(await contentFiles.listFileNames()).toEqual([]);
  });

  it('never replaces the official edition by the training edition', async () => {
    publishBundle(backend, VERSION_8);

    await launchApp(createMinimalBundle({ edition: 'official' }));

    expect(getContent()).toMatchObject({ contentVersion: 7, edition: 'official' });
  });
});

describe('running sessions', () => {
  it('applies the update when the last session ends', async () => {
    const releaseLock = acquireContentLock();
    publishBundle(backend, VERSION_8);
    await launchApp();
    const versionDuringSession = getContent().contentVersion;

    releaseLock();
    await runPendingTasks();

    expect([versionDuringSession, getContent().contentVersion]).toEqual([7, 8]);
  });

  it('keeps the content of a running exam across a restart and updates offline afterwards', async () => {
    publishBundle(backend, VERSION_8);
    await launchApp();
    const releaseLock = acquireContentLock();
    publishBundle(backend, VERSION_9);
    await reconnect();
    setOnline(false);
    await launchApp();
    const versionAfterRestart = getContent().contentVersion;

    releaseLock();
    await runPendingTasks();

    expect([versionAfterRestart, getContent().contentVersion]).toEqual([8, 9]);
  });
});

describe('stored bundles', () => {
  beforeEach(async () => {
    publishBundle(backend, VERSION_8);
    await launchApp();
    backend = createMockBackend();
  });

  it('loads the download at the next launch, before any request', async () => {
    await loadContent({ contentFiles, loadBundledContent: createMinimalBundle });

    expect(getContent().contentVersion).toBe(8);
  });

  it('prefers newer bundled content and deletes the download', async () => {
    await launchApp(VERSION_9);

    expect(getContent().contentVersion).toBe(9);
    expect(await contentFiles.listFileNames()).toEqual([]);
  });

  it('falls back to the bundled content if the directory is unreadable', async () => {
    jest.spyOn(contentFiles, 'listFileNames').mockRejectedValue(new Error('I/O error'));

    await launchApp();

    expect(getContent().contentVersion).toBe(7);
  });

  it('downloads a corrupt file again', async () => {
    contentFiles.textsByName.set('bundle-8.json', '');
    publishBundle(backend, VERSION_8);

    await launchApp();

    expect(await contentFiles.readFile('bundle-8.json')).toBe(VERSION_8_TEXT);
  });

  it('keeps the content if the disk stores only a part of the download', async () => {
    const { writeFile } = contentFiles;
    contentFiles.writeFile = (fileName, text) => writeFile(fileName, text.slice(0, 100));
    publishBundle(backend, VERSION_9);

    await launchApp();

    expect(getContent().contentVersion).toBe(8);
  });

  it('starts with the previous version after termination at any byte of a write', async () => {
    const text = JSON.stringify(VERSION_9);
    const { writeFile } = contentFiles;

    const property = fc.asyncProperty(fc.nat(text.length), async (writtenLength) => {
      contentFiles.writeFile = (fileName) =>
        writeFile(fileName, text.slice(0, writtenLength)).then(() => new Promise(() => {}));
      publishBundle(backend, VERSION_9);
      await launchApp();
      backend = createMockBackend();

      await launchApp();

      expect(getContent().contentVersion).toBe(8);
    });
    await fc.assert(property, { seed: 7, numRuns: 20, examples: [[0], [text.length]] });
  });

  it('applies a bundle that was stored just before termination', async () => {
    contentFiles.textsByName.set('bundle-9.json', JSON.stringify(VERSION_9));

    await launchApp();

    expect(getContent().contentVersion).toBe(9);
  });
});
