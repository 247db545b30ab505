import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/interfaces/system';

/** An unknown state (`null`) counts as connected, so that the request decides. */
function hasConnection(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

/** Call this before Bugsnag starts: `NetInfo.configure` drops all existing listeners. */
export function createNetworkMonitor(): NetworkMonitor {
  // Otherwise iOS polls a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isConnected: () => NetInfo.refresh().then(hasConnection),

    subscribe(listener) {
      let wasConnected: boolean | undefined;
      // NetInfo also notifies after every refresh, even if the state is unchanged.
      return NetInfo.addEventListener((state) => {
        const isConnected = hasConnection(state);
        if (isConnected === wasConnected) return;
        wasConnected = isConnected;
        listener(isConnected);
      });
    },
  };
}
