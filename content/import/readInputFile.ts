import { readFile, stat } from 'node:fs/promises';

import { ImportError } from './ImportError';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_FILE_MEGABYTES = 50;

function throwReadError(path: string, error: NodeJS.ErrnoException): never {
  const cause = error.code === 'ENOENT' ? 'does not exist' : `cannot be read (${error.code})`;
  throw new ImportError(`File "${path}" ${cause}`);
}

export async function readInputFile(path: string): Promise<Buffer> {
  const stats = await stat(path).catch((error) => throwReadError(path, error));
  if (!stats.isFile()) throw new ImportError(`Path "${path}" is not a file`);
  if (stats.size > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new ImportError(`File "${path}" has ${stats.size} bytes, expected at most ${MAX_FILE_MEGABYTES} MB`);
  }
  return readFile(path).catch((error) => throwReadError(path, error));
}
