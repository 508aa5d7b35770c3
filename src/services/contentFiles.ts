import { Directory, File, Paths } from 'expo-file-system';

/** A flat directory of text files for downloaded content, addressed by file name. */
export interface ContentFiles {
  listFileNames(): Promise<string[]>;
  readFile(fileName: string): Promise<string>;
  /** Not atomic: a terminated process can leave a partial file. */
  writeFile(fileName: string, text: string): Promise<void>;
  /** Replaces `targetName` if it exists. */
  moveFile(sourceName: string, targetName: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}

export function createDeviceContentFiles(): ContentFiles {
  // The document directory, because the system may purge the cache directory while the device is offline.
  const directory = new Directory(Paths.document, 'content');
  const getFile = (fileName: string): File => new File(directory, fileName);

  return {
    listFileNames: async () => (directory.exists ? directory.list().map((entry) => entry.name) : []),
    readFile: async (fileName) => getFile(fileName).text(),
    writeFile: async (fileName, text) => {
      const file = getFile(fileName);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
    },
    moveFile: async (sourceName, targetName) => getFile(sourceName).move(getFile(targetName), { overwrite: true }),
    deleteFile: async (fileName) => getFile(fileName).delete(),
  };
}
