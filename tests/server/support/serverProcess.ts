import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const REPOSITORY_ROOT = path.join(__dirname, '../../..');

export interface ServerProcess {
  url: string;
  pid: number;
  logLines: string[];
  /** Resolves to the exit code, or to null if the signal terminated the process. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

/** Runs a script until it logs a JSON line with `url`. Rejects with its output if it exits before that. */
export async function startServerProcess(
  environment: Record<string, string | undefined>,
  scriptPath = 'server/src/main.ts',
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', scriptPath], {
    cwd: REPOSITORY_ROOT,
    env: { NODE_ENV: 'test', ...environment } as NodeJS.ProcessEnv,
  });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  const logLines: string[] = [];
  createInterface(child.stderr).on('line', (line) => logLines.push(line));

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      if (line.includes('"url":')) resolve(JSON.parse(line).url);
    });
    void exitCode.then((code) => reject(new Error(`Server exited with code ${code}:\n${logLines.join('\n')}`)));
  });

  return {
    url,
    pid: child.pid as number,
    logLines,
    stop(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}
