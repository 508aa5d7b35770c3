import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import { parseConfig } from './config';
import { createLogger } from './logger';
import { startServer } from './server';

const SHUTDOWN_TIMEOUT_MS = 25_000;

const logger = createLogger();

async function runUntilSignal(): Promise<void> {
  const server = await startServer(parseConfig(process.env), logger);
  const signal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info({ url: server.url }, 'Server ready');

  await signal;
  logger.info('Server stopping');
  void delay(SHUTDOWN_TIMEOUT_MS, new Error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`), { ref: false }).then(
    exitWithError,
  );
  await server.stop();
  logger.info('Server stopped');
}

function exitWithError(error: Error): never {
  logger.fatal(error.message);
  process.exit(1);
}

runUntilSignal().catch(exitWithError);
