import type { FastifyInstance } from 'fastify';

import { MAX_BUNDLE_BYTES } from '@/content/limits';
import { parseContentBundle } from '@/content/schema';
import { createHttpBackend } from '@/services/backend';

import type { FakeBackendState, Fault } from '../../dev/backend/controlContract';
import { createFakeServer } from '../../dev/backend/fakeServer';
import { describeBackendContract } from './support/backendContractSuite';
import { createFeedbackMessage, createMinimalBundle } from './support/fixtures';
import { postJson } from './support/http';

let app: FastifyInstance;
let url: string;

beforeEach(async () => {
  app = await createFakeServer(createMinimalBundle());
  url = await app.listen({ host: '127.0.0.1', port: 0 });
});

afterEach(async () => {
  app.server.closeAllConnections();
  await app.close();
});

describeBackendContract({
  getUrl: () => url,
  async getStoredTexts(feedbackId) {
    const state: FakeBackendState = await (await fetch(`${url}/control`)).json();
    return state.feedback.filter(({ id }) => id === feedbackId).map(({ text }) => text);
  },
});

describe('control routes', () => {
  const setFault = (fault: Fault): Promise<Response> => postJson(`${url}/control/fault`, { fault });

  async function downloadValidBundle(): Promise<unknown> {
    return parseContentBundle(JSON.parse(await createHttpBackend(url).downloadContentBundle(MAX_BUNDLE_BYTES)));
  }

  it('publishes a valid bundle with the next version and one more question', async () => {
    await postJson(`${url}/control/publish`, {});

    expect(await downloadValidBundle()).toMatchObject({ contentVersion: 8, questions: { length: 31 } });
  });

  it.each([
    ['forbidden', 'status 403'],
    ['serverError', 'status 503'],
    ['captivePortal', 'JSON'],
    ['invalidBundle', 'correctIndex'],
    ['truncatedBundle', 'JSON'],
  ] as const)('breaks the download with the fault %s', async (fault, expectedMessage) => {
    await setFault(fault);

    await expect(downloadValidBundle()).rejects.toThrow(expectedMessage);
  });

  it('rejects valid feedback with the fault invalidInput', async () => {
    await setFault('invalidInput');

    expect(await createHttpBackend(url).sendFeedback(createFeedbackMessage())).toEqual({
      status: 'rejected',
      field: 'text',
    });
  });
});
