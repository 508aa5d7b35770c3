import { AppState } from 'react-native';

/** Calls `listener` when the app returns to the foreground. Returns an unsubscribe function. */
export function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') listener();
  });
  return () => subscription.remove();
}
