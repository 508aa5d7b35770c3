import type { FeedbackMessage } from '../../src/services/backendContract';

export const FAKE_BACKEND_PORT = 8787;

export const FAULTS = [
  'none',
  'slow',
  'invalidInput',
  'forbidden',
  'serverError',
  'captivePortal',
  'invalidBundle',
  'truncatedBundle',
] as const;

export type Fault = (typeof FAULTS)[number];

/** The response body of every `/control` route. */
export interface FakeBackendState {
  fault: Fault;
  contentVersion: number;
  feedback: FeedbackMessage[];
}
