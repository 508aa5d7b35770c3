import { range } from 'es-toolkit';

import { MAX_BUNDLE_BYTES } from '@/content/limits';
import { createHttpBackend, type Backend } from '@/services/backend';
import type { FeedbackMessage } from '@/services/backendContract';

import { createFeedbackMessage, createMinimalBundle } from './fixtures';
import { postJson } from './http';

interface ContractSubject {
  /** The base URL of a backend that serves `createMinimalBundle()` with the default rate limit. */
  getUrl(): string;
  getStoredTexts(feedbackId: string): Promise<string[]>;
}

/** The behaviour that the app relies on. Both the server and the fake must pass it. */
export function describeBackendContract(subject: ContractSubject): void {
  describeContentRoutes(subject);
  describeFeedbackRoute(subject);
}

function describeContentRoutes({ getUrl }: ContractSubject): void {
  const fetchBundle = (headers: Record<string, string> = {}): Promise<Response> =>
    fetch(`${getUrl()}/content/bundle`, { headers });

  describe('content routes', () => {
    it('reports the content version to the app', async () => {
      expect(await createHttpBackend(getUrl()).getContentVersion()).toBe(7);
    });

    it('delivers the bundle to the app', async () => {
      const text = await createHttpBackend(getUrl()).downloadContentBundle(MAX_BUNDLE_BYTES);

      expect(JSON.parse(text)).toEqual(createMinimalBundle());
    });

    it.each([
      ['gzip, deflate, br', 'gzip'],
      ['identity', null],
      ['gzip;q=0', null],
    ])('answers accept-encoding "%s" with content-encoding %s', async (acceptEncoding, expectedEncoding) => {
      const response = await fetchBundle({ 'accept-encoding': acceptEncoding });

      expect(response.headers.get('content-encoding')).toBe(expectedEncoding);
      expect(await response.json()).toMatchObject({ contentVersion: 7 });
    });

    it('answers 304 to the current ETag', async () => {
      const etag = String((await fetchBundle()).headers.get('etag'));

      expect((await fetchBundle({ 'if-none-match': etag })).status).toBe(304);
    });

    it('answers 200 to an outdated ETag', async () => {
      expect((await fetchBundle({ 'if-none-match': 'W/"outdated"' })).status).toBe(200);
    });

    it('reports its health', async () => {
      expect(await (await fetch(`${getUrl()}/health`)).json()).toEqual({ status: 'ok' });
    });
  });
}

function describeFeedbackRoute({ getUrl, getStoredTexts }: ContractSubject): void {
  const sendFeedback: Backend['sendFeedback'] = (message) => createHttpBackend(getUrl()).sendFeedback(message);

  describe('POST /feedback', () => {
    it.each([
      ['10 characters', 'Zehn Worte', 'Zehn Worte'],
      ['2,000 astral code points', '𝄞'.repeat(2000), '𝄞'.repeat(2000)],
      ['NUL and padding', '  Tonne\0 fehlt hier\n', 'Tonne fehlt hier'],
      ['quotes and line breaks', `Gibt's "Lee"?\n100 % \\ $1`, `Gibt's "Lee"?\n100 % \\ $1`],
    ])('stores a text with %s', async (_name, text, expectedText) => {
      const message = createFeedbackMessage({ text });

      expect(await sendFeedback(message)).toEqual({ status: 'accepted' });
      expect(await getStoredTexts(message.id)).toEqual([expectedText]);
    });

    it.each(['0000-01-01T00:00:00Z', '9999-12-31T23:59:59+02:00'])('accepts the device time %s', async (createdAt) => {
      expect(await sendFeedback(createFeedbackMessage({ createdAt }))).toEqual({ status: 'accepted' });
    });

    it('keeps the first text of a repeated id', async () => {
      const message = createFeedbackMessage({ text: 'Die erste Fassung' });
      await sendFeedback(message);

      expect(await sendFeedback({ ...message, text: 'Die zweite Fassung' })).toEqual({ status: 'accepted' });
      expect(await getStoredTexts(message.id)).toEqual(['Die erste Fassung']);
    });

    it('stores 10 concurrent requests with one id once', async () => {
      const message = createFeedbackMessage();

      const results = await Promise.all(range(10).map(() => sendFeedback(message)));

      expect(results).toEqual(Array(10).fill({ status: 'accepted' }));
      expect(await getStoredTexts(message.id)).toHaveLength(1);
    });

    it.each([
      ['id', 'abc'],
      ['category', 'praise'],
      ['text', 'Zu kurz!!'],
      ['text', ' '.repeat(20)],
      ['text', 'a'.repeat(2001)],
      ['text', { path: 'feedback.txt' }],
      ['text', undefined],
      ['questionId', 'S-142\nSubject: Hallo'],
      ['createdAt', '04.05.2026'],
      ['createdAt', '2026-02-30T08:30:00Z'],
    ])('names the invalid field %s (case %#)', async (field, value) => {
      const message = { ...createFeedbackMessage(), [field]: value } as FeedbackMessage;

      expect(await sendFeedback(message)).toEqual({ status: 'rejected', field });
    });

    it.each([
      ['application/json', '{"id":'],
      ['application/json', ''],
      ['application/json', '[]'],
      ['application/xml', '<feedback/>'],
    ])('answers 400 to %s with the body "%s"', async (contentType, body) => {
      const headers = { 'content-type': contentType };
      const response = await fetch(`${getUrl()}/feedback`, { method: 'POST', headers, body });

      expect(response.status).toBe(400);
      expect(await response.json()).toMatchObject({ error: 'invalid_input', field: 'body' });
    });

    it('answers 413 to a body over 32 kB', async () => {
      const response = await postJson(`${getUrl()}/feedback`, createFeedbackMessage({ text: 'a'.repeat(33_000) }));

      expect(response.status).toBe(413);
      expect(await response.json()).toMatchObject({ error: 'invalid_input', field: 'body' });
    });
  });
}
