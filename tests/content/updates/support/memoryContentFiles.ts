import type { ContentFiles } from '@/services/contentFiles';

export type MemoryContentFiles = ContentFiles & { textsByName: Map<string, string> };

export function createMemoryContentFiles(initialFiles: Record<string, string> = {}): MemoryContentFiles {
  const textsByName = new Map(Object.entries(initialFiles));

  async function readFile(fileName: string): Promise<string> {
    const text = textsByName.get(fileName);
    if (text === undefined) throw new Error(`File ${fileName} does not exist`);
    return text;
  }

  return {
    textsByName,
    listFileNames: async () => [...textsByName.keys()],
    readFile,
    writeFile: async (fileName, text) => void textsByName.set(fileName, text),
    async moveFile(sourceName, targetName) {
      textsByName.set(targetName, await readFile(sourceName));
      textsByName.delete(sourceName);
    },
    deleteFile: async (fileName) => void textsByName.delete(fileName),
  };
}
