import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyInstance } from 'fastify';

import type { PublishedContent } from './publishedContent';

const JSON_CONTENT_TYPE = 'application/json; charset=utf-8';

export function registerContentRoutes(app: FastifyInstance, getContent: () => PublishedContent): void {
  // The route logs nothing, so it skips the child logger that Fastify creates for each request.
  app.get('/content/version', { childLoggerFactory: (logger) => logger }, (_request, reply) => {
    reply.type(JSON_CONTENT_TYPE).header('cache-control', 'no-cache').send(getContent().versionBody);
  });

  app.get('/content/bundle', (request, reply) => {
    const { etag, bundleBody, gzipBundleBody } = getContent();
    reply.headers({ etag, 'cache-control': 'no-cache', vary: 'accept-encoding' });

    if (request.headers['if-none-match']?.includes(etag)) {
      reply.code(304).send();
    } else if (negotiate(request.headers['accept-encoding'] ?? '', ['gzip'])) {
      reply.type(JSON_CONTENT_TYPE).header('content-encoding', 'gzip').send(gzipBundleBody);
    } else {
      reply.type(JSON_CONTENT_TYPE).send(bundleBody);
    }
  });
}
