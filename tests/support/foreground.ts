import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { advanceTime } from './app';

/** Sends "active" to every AppState listener that has not been removed. */
export async function returnToForeground(): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    ([type], index) => type === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener('active')));
  await advanceTime(0);
}
