import type * as v from 'valibot';
import { proxy, ref, useSnapshot } from 'valtio';

type StoreDefinition<Value> = {
  /** Storage key without the app prefix. */
  name: string;
  /** Format version of the stored record. */
  version: number;
  schema: v.GenericSchema<unknown, Value>;
  initialValue: Value;
};

export type PersistentStore<Value extends object = object> = StoreDefinition<Value> & {
  /** `value` is immutable and untracked, so reading and serialising it involves no proxy per nested object. */
  state: { value: Value };
};

/** Defines a store. It is read and written only if `startApplication` lists it. */
export function createPersistentStore<Value extends object>(
  definition: StoreDefinition<Value>,
): PersistentStore<Value> {
  return { ...definition, state: proxy({ value: ref(definition.initialValue) }) };
}

export function getStoreValue<Value extends object>(store: PersistentStore<Value>): Value {
  return store.state.value;
}

export function updateStore<Value extends object>(
  store: PersistentStore<Value>,
  update: (value: Value) => Value,
): void {
  store.state.value = ref(update(store.state.value));
}

export function useStoreValue<Value extends object>(store: PersistentStore<Value>): Value {
  return useSnapshot(store.state, { sync: true }).value as Value;
}
