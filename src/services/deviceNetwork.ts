import NetInfo from '@react-native-community/netinfo';

import type { Network } from './services';

export function createDeviceNetwork(): Network {
  // The default reachability check sends requests to a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null until the first measurement.
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
