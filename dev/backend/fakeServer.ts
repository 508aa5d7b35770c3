import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';

import { createApp } from '../../server/src/app';
import { DEFAULT_FEEDBACK_RATE_LIMIT } from '../../server/src/config';
import type { FeedbackRepository } from '../../server/src/feedbackRepository';
import { publishContent } from '../../server/src/publishedContent';
import type { ContentBundle } from '../../src/content/schema';
import type { FeedbackMessage } from '../../src/services/backendContract';
import { FAULTS, type FakeBackendState, type Fault } from './controlContract';
import { injectFault } from './faults';
import { createNextBundle } from './nextBundle';

const faultRequestSchema = v.object({ fault: v.picklist(FAULTS) });

function createMemoryRepository(messagesById: Map<string, FeedbackMessage>): FeedbackRepository {
  return {
    async insertFeedback(message) {
      if (messagesById.has(message.id)) return false;
      messagesById.set(message.id, message);
      return true;
    },
    async checkConnection() {},
  };
}

/** The server's own routes without PostgreSQL and SMTP, plus `/control` routes for faults and new content. */
export async function createFakeServer(initialBundle: ContentBundle): Promise<FastifyInstance> {
  const messagesById = new Map<string, FeedbackMessage>();
  let bundle = initialBundle;
  let content = publishContent(bundle);
  let fault: Fault = 'none';

  function getState(): FakeBackendState {
    return { fault, contentVersion: bundle.contentVersion, feedback: [...messagesById.values()] };
  }

  const app = await createApp({
    getContent: () => content,
    repository: createMemoryRepository(messagesById),
    feedbackRateLimit: DEFAULT_FEEDBACK_RATE_LIMIT,
    trustedProxies: [],
  });
  // The browser preview is served from another origin.
  await app.register(cors);
  app.addHook('preHandler', async (request, reply) =>
    request.url.startsWith('/control') ? undefined : injectFault(fault, bundle, request, reply),
  );

  app.get('/control', getState);
  app.post('/control/fault', (request) => {
    fault = v.parse(faultRequestSchema, request.body).fault;
    return getState();
  });
  app.post('/control/publish', () => {
    bundle = createNextBundle(bundle);
    content = publishContent(bundle);
    return getState();
  });
  return app;
}
