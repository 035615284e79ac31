import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../types';

export function createNetworkStatus(apiUrl: string): NetworkStatus {
  // NetInfo polls a third-party URL by default. The store probes the API
  // instead, and only while it is unreachable, which saves the user's data.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/v1/health`,
    reachabilityShouldRun: () => false,
  });

  return {
    subscribe: (listener) =>
      // isConnected is null while the state is unknown.
      NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false)
      ),
  };
}
