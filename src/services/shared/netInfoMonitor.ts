import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityMonitor } from '../connectivity';

export function createNetInfoMonitor(): ConnectivityMonitor {
  // The reachability check polls a third-party address. `configure` drops listeners, so it comes first.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    observeConnection: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
