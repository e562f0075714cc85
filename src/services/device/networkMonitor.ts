import NetInfo from '@react-native-community/netinfo';

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on every change. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a third-party host on iOS. The link state is enough here, because
  // a failed request already shows that the API is unreachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
