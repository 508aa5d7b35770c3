import { createStore, del, get, keys, set } from 'idb-keyval';
import type { ContentFiles } from '@/services/contentFiles';

/** expo-file-system has no browser implementation, and a bundle is too large for localStorage, so this uses IndexedDB. */
export function createPreviewContentFiles(): ContentFiles {
  const store = createStore('seeklar-content', 'files');

  async function readFile(fileName: string): Promise<string> {
    const text = await get<string>(fileName, store);
    if (text === undefined) throw new Error(`File ${fileName} does not exist`);
    return text;
  }

  return {
    listFileNames: () => keys<string>(store),
    readFile,
    writeFile: (fileName, text) => set(fileName, text, store),
    async moveFile(sourceName, targetName) {
      await set(targetName, await readFile(sourceName), store);
      await del(sourceName, store);
    },
    deleteFile: (fileName) => del(fileName, store),
  };
}
