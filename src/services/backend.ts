import * as v from 'valibot';

import {
  contentVersionResponseSchema,
  feedbackResponseSchema,
  invalidInputResponseSchema,
  type FeedbackMessage,
} from './backendContract';

type FeedbackResult = { status: 'accepted' } | { status: 'rejected'; field: string };

/** Every method rejects on a timeout, a network error or a response that is not the server's own. */
export interface Backend {
  getContentVersion(): Promise<number>;
  /** Resolves to the unvalidated JSON text. On Android a lost connection truncates it without an error. */
  downloadContentBundle(maxBytes: number): Promise<string>;
  /** Resolves only with the server's final result. After a rejected promise the same message can be sent again. */
  sendFeedback(message: FeedbackMessage): Promise<FeedbackResult>;
}

const VERSION_TIMEOUT_MS = 5_000;
const BUNDLE_TIMEOUT_MS = 60_000;
const FEEDBACK_TIMEOUT_MS = 15_000;
const INVALID_INPUT_STATUSES = [400, 413, 422];

export function createHttpBackend(baseUrl: string): Backend {
  async function sendRequest<Result>(
    path: string,
    { timeoutMs, ...init }: RequestInit & { timeoutMs: number },
    readResponse: (response: Response) => Promise<Result>,
  ): Promise<Result> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await fetch(`${baseUrl.replace(/\/+$/, '')}${path}`, { ...init, signal: controller.signal });
      const result = await readResponse(response);
      // On Android, Expo's fetch resolves an aborted body read with the bytes received so far.
      if (controller.signal.aborted) throw new Error(`Request to ${path} timed out after ${timeoutMs} ms`);
      return result;
    } catch (error) {
      // Stops the transfer of a body that `readResponse` refused to read.
      controller.abort();
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    getContentVersion: () => sendRequest('/content/version', { timeoutMs: VERSION_TIMEOUT_MS }, readContentVersion),
    downloadContentBundle: (maxBytes) =>
      sendRequest('/content/bundle', { timeoutMs: BUNDLE_TIMEOUT_MS }, (response) => readBundle(response, maxBytes)),
    sendFeedback: (message) =>
      sendRequest(
        '/feedback',
        {
          timeoutMs: FEEDBACK_TIMEOUT_MS,
          method: 'POST',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify(message),
        },
        (response) => readFeedbackResult(response, message.id),
      ),
  };
}

async function readContentVersion(response: Response): Promise<number> {
  assertStatusOk(response);
  return v.parse(contentVersionResponseSchema, await response.json()).version;
}

async function readBundle(response: Response, maxBytes: number): Promise<string> {
  assertStatusOk(response);
  assertBundleSize(Number(response.headers.get('content-length')), maxBytes);
  const text = await response.text();
  // content-length is absent for a chunked response and is the compressed size for a gzip response.
  assertBundleSize(new TextEncoder().encode(text).byteLength, maxBytes);
  return text;
}

async function readFeedbackResult(response: Response, expectedId: string): Promise<FeedbackResult> {
  if (INVALID_INPUT_STATUSES.includes(response.status)) {
    // A proxy can send these statuses too. Its body fails to parse, which leaves the message retryable.
    return { status: 'rejected', field: v.parse(invalidInputResponseSchema, await response.json()).field };
  }
  assertStatusOk(response);
  // A captive portal answers 200 to any request, so only the echoed id confirms delivery.
  const { id } = v.parse(feedbackResponseSchema, await response.json());
  if (id !== expectedId) throw new Error(`Response has id ${id}, expected ${expectedId}`);
  return { status: 'accepted' };
}

function assertStatusOk(response: Response): void {
  if (response.status !== 200) throw new Error(`Response has status ${response.status}, expected 200`);
}

function assertBundleSize(byteCount: number, maxBytes: number): void {
  if (byteCount > maxBytes) throw new Error(`Bundle has ${byteCount} bytes, expected at most ${maxBytes}`);
}
