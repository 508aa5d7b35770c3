import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { subscribe } from 'valtio';

import { getStoreValue, type PersistentStore } from './persistentStore';

/** Subscribes only while the screen is focused, so a change does not re-render the screens beneath the current one. */
export function useFocusedStoreValue<Value extends object>(store: PersistentStore<Value>): Value {
  const isFocused = useIsFocused();
  const subscribeWhileFocused = useCallback(
    (onChange: () => void) => (isFocused ? subscribe(store.state, onChange, true) : () => {}),
    [store, isFocused],
  );
  return useSyncExternalStore(subscribeWhileFocused, () => getStoreValue(store));
}
