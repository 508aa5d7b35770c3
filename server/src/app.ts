import rateLimit from '@fastify/rate-limit';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import * as v from 'valibot';

import { feedbackMessageSchema } from '../../src/services/backendContract';
import { registerContentRoutes } from './contentRoutes';
import { handleRequestError, MAX_BODY_BYTES, sendDatabaseUnavailable, sendInvalidInput } from './errorResponses';
import type { FeedbackRepository } from './feedbackRepository';
import type { PublishedContent } from './publishedContent';

interface AppOptions {
  getContent: () => PublishedContent;
  repository: FeedbackRepository;
  /** Requests to `POST /feedback` per minute and client address. */
  feedbackRateLimit: number;
  /** Addresses whose `X-Forwarded-For` header identifies the client. */
  trustedProxies: string[];
  logger?: FastifyBaseLogger;
}

const REQUEST_TIMEOUT_MS = 30_000;

export async function createApp(options: AppOptions): Promise<FastifyInstance> {
  const { getContent, repository, feedbackRateLimit, trustedProxies, logger } = options;
  const app = fastify({
    loggerInstance: logger,
    // An access log would record the address of every learner at every launch.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
  });
  app.setErrorHandler(handleRequestError);
  await app.register(rateLimit, { global: false });

  registerContentRoutes(app, getContent);
  registerFeedbackRoute(app, repository, feedbackRateLimit);
  registerHealthRoute(app, repository);
  return app;
}

function registerFeedbackRoute(app: FastifyInstance, repository: FeedbackRepository, requestsPerMinute: number): void {
  const config = { rateLimit: { max: requestsPerMinute, timeWindow: '1 minute' } };

  app.post('/feedback', { config }, async (request, reply) => {
    const result = v.safeParse(feedbackMessageSchema, request.body);
    if (!result.success) {
      const [issue] = result.issues;
      const field = String(issue.path?.[0].key ?? 'body');
      request.log.info({ field }, 'Feedback rejected');
      return sendInvalidInput(reply, 400, field, issue.message);
    }

    const { id, category } = result.output;
    try {
      const isNew = await repository.insertFeedback(result.output);
      request.log.info({ feedbackId: id, category, isNew }, 'Feedback accepted');
      return { id };
    } catch (error) {
      return sendDatabaseUnavailable(reply, error);
    }
  });
}

function registerHealthRoute(app: FastifyInstance, repository: FeedbackRepository): void {
  app.get('/health', async (_request, reply) => {
    try {
      await repository.checkConnection();
      return { status: 'ok' };
    } catch (error) {
      return sendDatabaseUnavailable(reply, error);
    }
  });
}
