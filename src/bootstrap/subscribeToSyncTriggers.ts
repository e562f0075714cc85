import { AppState, type AppStateStatus } from 'react-native';
import type { Services } from '../services/services';

/**
 * Calls `listener` at start, on foreground, on reconnect and on each socket event. The socket is
 * open only while the app is online and in the foreground. Returns the unsubscriber.
 */
export function subscribeToSyncTriggers(
  { changeSocket, networkMonitor }: Pick<Services, 'changeSocket' | 'networkMonitor'>,
  token: string,
  listener: () => void
): () => void {
  let isOnline: boolean | null = null;
  let isInForeground = AppState.currentState !== 'background';
  let closeSocket: (() => void) | null = null;

  function handleStateChange(): void {
    closeSocket?.();
    closeSocket = isOnline && isInForeground ? changeSocket.subscribe(token, listener) : null;
    if (isInForeground) {
      listener();
    }
  }

  const unsubscribeFromNetwork = networkMonitor.subscribe((isConnected) => {
    if (isOnline !== isConnected) {
      isOnline = isConnected;
      handleStateChange();
    }
  });
  const appStateSubscription = AppState.addEventListener('change', (status: AppStateStatus) => {
    if (isInForeground !== (status !== 'background')) {
      isInForeground = !isInForeground;
      handleStateChange();
    }
  });

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    closeSocket?.();
  };
}
