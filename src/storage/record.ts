import * as v from 'valibot';

import { integerSchema, parseOrUndefined } from '@/services/validation';

import type { PersistentStore } from './persistentStore';

export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
};

/** A stored record comes from a later release of the app and must stay untouched. */
export class NewerFormatError extends Error {}

const envelopeSchema = v.object({ version: integerSchema, value: v.unknown() });

export function getStorageKey(store: PersistentStore): string {
  return `seeklar.${store.name}`;
}

export function serializeRecord(store: PersistentStore, value: object): string {
  return JSON.stringify({ version: store.version, value });
}

function parseEnvelope(text: string): v.InferOutput<typeof envelopeSchema> | undefined {
  try {
    return v.parse(envelopeSchema, JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** The store's value in `text`, or undefined if the record is corrupt. */
export function parseRecord(store: PersistentStore, text: string): object | undefined {
  const envelope = parseEnvelope(text);
  if (envelope && envelope.version > store.version) {
    throw new NewerFormatError(`Record ${store.name} has version ${envelope.version}, expected ${store.version}`);
  }
  return parseOrUndefined(store.schema, envelope?.value);
}
