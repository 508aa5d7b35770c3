import path from 'node:path';

import { runner as runSchemaMigrations } from 'node-pg-migrate';
import { Pool } from 'pg';
import type { Logger } from 'pino';

// Their sum is below the app's 15 s feedback timeout, so a stalled database yields a 503.
const CONNECTION_TIMEOUT_MS = 3_000;
const QUERY_TIMEOUT_MS = 5_000;

export function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // Without listeners on the pool and on each client, a dropped connection terminates the process.
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  try {
    await runSchemaMigrations({
      databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
      dir: path.join(__dirname, '../migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      // Instances that start at the same time migrate one after the other.
      advisoryLockMode: 'wait',
      logger,
    });
  } catch (error) {
    throw new Error(`Cannot migrate the database at DATABASE_URL: ${String(error)}`, { cause: error });
  }
}
