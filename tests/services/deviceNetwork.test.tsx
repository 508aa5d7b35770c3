import NetInfo from '@react-native-community/netinfo';

import { createDeviceNetwork } from '@/services/deviceNetwork';

it.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  createDeviceNetwork().subscribe(listener);
  const [netInfoListener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

  netInfoListener({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenLastCalledWith(expected);
});

it('disables the reachability request to a third-party host', () => {
  createDeviceNetwork();
  const [{ reachabilityShouldRun }] = jest.mocked(NetInfo.configure).mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});
