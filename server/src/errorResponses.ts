import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { InvalidInputResponse } from '../../src/services/backendContract';

export const MAX_BODY_BYTES = 32 * 1024;

export function sendInvalidInput(reply: FastifyReply, status: 400 | 413, field: string, message: string): FastifyReply {
  const body: InvalidInputResponse = { error: 'invalid_input', field, message };
  return reply.code(status).send(body);
}

export function sendDatabaseUnavailable(reply: FastifyReply, error: unknown): FastifyReply {
  reply.log.error({ err: error }, 'Database query failed');
  return reply.code(503).send({ error: 'unavailable', message: 'The database is unavailable' });
}

/** Maps errors of Fastify and its plugins to error bodies. Parser errors can quote the body, so they are not logged. */
export function handleRequestError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  switch (error.statusCode) {
    case 400:
    case 415:
      return sendInvalidInput(reply, 400, 'body', 'Expected a JSON object with content-type application/json');
    case 413:
      return sendInvalidInput(reply, 413, 'body', `Expected at most ${MAX_BODY_BYTES} bytes`);
    case 429:
      return reply.code(429).send({ error: 'rate_limited', message: error.message });
    default:
      request.log.error({ err: error }, 'Request failed');
      return reply.code(500).send({ error: 'internal', message: 'Internal server error' });
  }
}
