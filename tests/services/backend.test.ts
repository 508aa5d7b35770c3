import { createHttpBackend } from '@/services/backend';

import { createFeedbackMessage } from '../server/support/fixtures';

const backend = createHttpBackend('https://backend.test/');
const message = createFeedbackMessage();
const INVALID_INPUT_BODY = JSON.stringify({ error: 'invalid_input', field: 'text', message: 'Too short' });

function mockResponse(status: number, body: string, headers: Record<string, string> = {}): jest.SpyInstance {
  return jest.spyOn(globalThis, 'fetch').mockResolvedValue({
    status,
    headers: new Headers(headers),
    text: async () => body,
    json: async () => JSON.parse(body),
  } as Response);
}

/** Sends the headers at once and never finishes the body. */
function mockStalledBody(): void {
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (_url, init) => {
    const readBody = (): Promise<never> =>
      new Promise((_resolve, reject) => init?.signal?.addEventListener('abort', () => reject(new Error('Aborted'))));
    return { status: 200, headers: new Headers(), text: readBody, json: readBody } as unknown as Response;
  });
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it.each([
  ['version', 5_000, () => backend.getContentVersion()],
  ['bundle', 60_000, () => backend.downloadContentBundle(100)],
  ['feedback', 15_000, () => backend.sendFeedback(message)],
])('aborts a stalled %s response after %d ms', async (_name, timeoutMs, sendRequest) => {
  jest.useFakeTimers();
  mockStalledBody();
  const handleError = jest.fn();
  void sendRequest().catch(handleError);

  await jest.advanceTimersByTimeAsync(timeoutMs - 1);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleError).toHaveBeenCalledWith(new Error('Aborted'));
});

describe('getContentVersion', () => {
  it('ignores a trailing slash in the base URL', async () => {
    const fetchMock = mockResponse(200, '{"version":3}');

    await backend.getContentVersion();

    expect(fetchMock.mock.calls[0][0]).toBe('https://backend.test/content/version');
  });

  it.each(['<h1>Login</h1>', '{"version":"3"}', '{"version":1.5}', 'null'])('rejects the body %s', async (body) => {
    mockResponse(200, body);

    await expect(backend.getContentVersion()).rejects.toThrow();
  });
});

describe('downloadContentBundle', () => {
  it('rejects after the timeout although the aborted read resolves with a partial body, as on Android', async () => {
    jest.useFakeTimers();
    jest.spyOn(globalThis, 'fetch').mockImplementation(async (_url, init) => {
      const readPartialBody = (): Promise<string> =>
        new Promise((resolve) => init?.signal?.addEventListener('abort', () => resolve('{"contentVersion":')));
      return { status: 200, headers: new Headers(), text: readPartialBody } as Response;
    });
    const handleError = jest.fn();
    void backend.downloadContentBundle(100).catch(handleError);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(handleError).toHaveBeenCalledWith(new Error('Request to /content/bundle timed out after 60000 ms'));
  });

  it('rejects a content-length over maxBytes', async () => {
    mockResponse(200, '{}', { 'content-length': '101' });

    await expect(backend.downloadContentBundle(100)).rejects.toThrow('Bundle has 101 bytes, expected at most 100');
  });

  it('rejects a decompressed body over maxBytes', async () => {
    mockResponse(200, 'ä'.repeat(51), { 'content-length': '30' });

    await expect(backend.downloadContentBundle(100)).rejects.toThrow('Bundle has 102 bytes, expected at most 100');
  });
});

describe('sendFeedback', () => {
  it.each([400, 413, 422])("treats %d with the server's error body as invalid input", async (status) => {
    mockResponse(status, INVALID_INPUT_BODY);

    expect(await backend.sendFeedback(message)).toEqual({ status: 'rejected', field: 'text' });
  });

  it.each([403, 404, 408, 429, 500, 503])('rejects the promise for status %d', async (status) => {
    mockResponse(status, INVALID_INPUT_BODY);

    await expect(backend.sendFeedback(message)).rejects.toThrow(`Response has status ${status}, expected 200`);
  });

  it.each([
    [400, '<h1>Bad Request</h1>'],
    [413, '{"error":"too large"}'],
    [200, '<h1>Login</h1>'],
    [200, '{}'],
    [200, '{"id":"another-id"}'],
  ])('rejects the promise for status %d with the foreign body %s', async (status, body) => {
    mockResponse(status, body);

    await expect(backend.sendFeedback(message)).rejects.toThrow();
  });
});
