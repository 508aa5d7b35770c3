import { resolve } from 'node:path';

/** npm runs scripts in the project root. INIT_CWD is the directory in which the command was typed. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}
