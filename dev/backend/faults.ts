import { setTimeout as delay } from 'node:timers/promises';

import type { FastifyReply, FastifyRequest } from 'fastify';

import { sendInvalidInput } from '../../server/src/errorResponses';
import type { ContentBundle } from '../../src/content/schema';
import type { Fault } from './controlContract';

// Longer than the app's timeouts for the version check and for feedback.
const SLOW_RESPONSE_DELAY_MS = 20_000;

/** Sends the response for `fault`, or resolves to undefined to let the route respond. */
export async function injectFault(
  fault: Fault,
  bundle: ContentBundle,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply | undefined> {
  const isBundleRequest = request.url === '/content/bundle';
  switch (fault) {
    case 'none':
      return undefined;
    case 'slow':
      return delay(SLOW_RESPONSE_DELAY_MS, undefined);
    case 'invalidInput':
      return sendInvalidInput(reply, 400, 'text', 'Rejected by the fake backend');
    case 'forbidden':
      return reply.code(403).type('text/html').send('<h1>Forbidden</h1>');
    case 'serverError':
      return reply.code(503).send({ error: 'unavailable', message: 'Simulated outage' });
    case 'captivePortal':
      return reply.type('text/html').send('<h1>Hafen-WLAN: Bitte anmelden</h1>');
    case 'invalidBundle':
      if (!isBundleRequest) return undefined;
      return reply.send({
        ...bundle,
        questions: bundle.questions.map((question) => ({ ...question, correctIndex: 4 })),
      });
    case 'truncatedBundle':
      if (!isBundleRequest) return undefined;
      return reply.type('application/json').send(JSON.stringify(bundle).slice(0, -100));
  }
}
