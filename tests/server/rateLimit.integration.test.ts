import { createFeedbackMessage } from './support/fixtures';
import { postJson } from './support/http';
import { createTestEnvironment, type TestEnvironment } from './support/testEnvironment';

// Documentation addresses. They appear only as header values.
const FIRST_CLIENT = '203.0.113.1';
const SECOND_CLIENT = '203.0.113.2';

let environment: TestEnvironment;

beforeAll(async () => {
  environment = await createTestEnvironment();
});

afterAll(() => environment.dispose());

/** Posts one message for each `X-Forwarded-For` value, in order. */
async function getStatuses(url: string, forwardedForValues: string[]): Promise<number[]> {
  const statuses: number[] = [];
  for (const value of forwardedForValues) {
    statuses.push((await postJson(`${url}/feedback`, createFeedbackMessage(), { 'x-forwarded-for': value })).status);
  }
  return statuses;
}

it('answers 429 to the 61st message of a minute by default', async () => {
  const { url } = await environment.startServer();

  expect(await getStatuses(url, Array(61).fill(FIRST_CLIENT))).toEqual([...Array(60).fill(200), 429]);
});

it('does not limit the content routes', async () => {
  const { url } = await environment.startServer({ FEEDBACK_RATE_LIMIT: '1' });
  await getStatuses(url, [FIRST_CLIENT, FIRST_CLIENT]);

  expect((await fetch(`${url}/content/version`)).status).toBe(200);
});

it('ignores X-Forwarded-For without TRUSTED_PROXIES', async () => {
  const { url } = await environment.startServer({ FEEDBACK_RATE_LIMIT: '1' });

  expect(await getStatuses(url, [FIRST_CLIENT, SECOND_CLIENT])).toEqual([200, 429]);
});

it('counts each client behind a trusted proxy separately', async () => {
  const { url } = await environment.startServer({ FEEDBACK_RATE_LIMIT: '1', TRUSTED_PROXIES: '127.0.0.1' });

  expect(await getStatuses(url, [FIRST_CLIENT, SECOND_CLIENT, FIRST_CLIENT])).toEqual([200, 200, 429]);
});

it('uses the address that the trusted proxy appended, not one that the client sent', async () => {
  const { url } = await environment.startServer({ FEEDBACK_RATE_LIMIT: '1', TRUSTED_PROXIES: '127.0.0.1' });

  expect(await getStatuses(url, [FIRST_CLIENT, `${SECOND_CLIENT}, ${FIRST_CLIENT}`])).toEqual([200, 429]);
});
