import type { Logger } from 'pino';

import { createApp } from './app';
import type { Config } from './config';
import { createPool, migrateDatabase } from './database';
import { createFeedbackRepository } from './feedbackRepository';
import { createMailSender } from './mailer';
import { startMailWorker } from './mailWorker';
import { publishContent, readContentBundle } from './publishedContent';

interface RunningServer {
  url: string;
  /** Finishes the running requests and mail jobs, then closes the database connections. */
  stop(): Promise<void>;
}

const IDLE_CONNECTION_POLL_MS = 100;

export async function startServer(config: Config, logger: Logger): Promise<RunningServer> {
  const content = publishContent(await readContentBundle(config.BUNDLE_PATH, config.NODE_ENV));

  await migrateDatabase(config.DATABASE_URL, logger);
  // Separate pools, so a burst of requests cannot starve the mail queue of connections.
  const requestPool = createPool(config.DATABASE_URL, logger);
  const queuePool = createPool(config.DATABASE_URL, logger);
  const mailWorker = await startMailWorker({ pool: queuePool, sendMail: createMailSender(config), logger });

  const app = await createApp({
    getContent: () => content,
    repository: createFeedbackRepository(requestPool),
    feedbackRateLimit: config.FEEDBACK_RATE_LIMIT,
    trustedProxies: config.TRUSTED_PROXIES,
    logger,
  });
  const url = await app.listen({ host: config.HOST, port: config.PORT });

  return {
    url,
    async stop() {
      // A keep-alive connection that is busy now would otherwise block `close` until its idle timeout.
      const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
      await app.close();
      clearInterval(timer);
      await mailWorker.stop();
      await Promise.all([requestPool.end(), queuePool.end()]);
    },
  };
}
