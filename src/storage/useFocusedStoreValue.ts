import { useNavigation } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { subscribe } from 'valtio';

import { getStoreValue, type PersistentStore } from './persistentStore';

/** A change re-renders only the focused screen. The screens beneath it read the value when they regain the focus. */
export function useFocusedStoreValue<Value extends object>(store: PersistentStore<Value>): Value {
  const navigation = useNavigation();
  const subscribeWhileFocused = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromStore = subscribe(store.state, () => navigation.isFocused() && onChange(), true);
      const unsubscribeFromFocus = navigation.addListener('focus', onChange);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus();
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribeWhileFocused, () => getStoreValue(store));
}
