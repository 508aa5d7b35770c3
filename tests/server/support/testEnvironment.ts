import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createMinimalBundle } from './fixtures';
import { startServerProcess, type ServerProcess } from './serverProcess';
import { startSmtpListener, type SmtpListener } from './smtpListener';
import { createTestDatabase, type TestDatabase } from './testDatabase';

export interface TestEnvironment {
  database: TestDatabase;
  smtp: SmtpListener;
  bundlePath: string;
  /** Starts one more instance on a free loopback port. `overrides` replaces environment variables. */
  startServer(overrides?: Record<string, string | undefined>): Promise<ServerProcess>;
  dispose(): Promise<void>;
}

/** An empty database, an SMTP listener and a bundle file, which all instances of the server share. */
export async function createTestEnvironment(): Promise<TestEnvironment> {
  const database = await createTestDatabase();
  const smtp = await startSmtpListener();
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'seeklar-server-'));
  const bundlePath = path.join(temporaryDirectory, 'bundle.json');
  await writeFile(bundlePath, JSON.stringify(createMinimalBundle()));
  const servers: ServerProcess[] = [];

  return {
    database,
    smtp,
    bundlePath,
    async startServer(overrides) {
      const server = await startServerProcess({
        DATABASE_URL: database.url,
        SMTP_URL: smtp.url,
        FEEDBACK_FROM: 'app@seeklar.test',
        FEEDBACK_TO: 'team@seeklar.test',
        PORT: '0',
        BUNDLE_PATH: bundlePath,
        ...overrides,
      });
      servers.push(server);
      return server;
    },
    async dispose() {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      await Promise.all([smtp.stop(), database.drop(), rm(temporaryDirectory, { recursive: true })]);
    },
  };
}
