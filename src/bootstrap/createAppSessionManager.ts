import { replaceEqualDeep, type QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { getSyncedQueryKey } from '../hooks/useSyncedData';
import type { Services } from '../services/services';
import { createSessionManager, type SessionManager } from '../services/session/sessionManager';
import { syncTimerNotifications } from '../services/timers/timerNotifications';
import { useSessionStore } from '../stores/sessionStore';
import { useSyncStore } from '../stores/syncStore';
import { restartQueries } from './queryClient';

/** Creates a session manager that publishes its state to the stores and the query cache. */
export function createAppSessionManager(
  services: Services,
  queryClient: QueryClient
): SessionManager {
  /** Clears what an account leaves outside its database and photo directory. */
  async function clearDeviceState(): Promise<void> {
    queryClient.removeQueries();
    services.archiveFiles.deleteTemporaryFiles();
    await Promise.all([
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
      syncTimerNotifications(services.notificationScheduler, []),
    ]);
  }

  return createSessionManager(services, {
    onStart(session, { account, syncStatus }) {
      queryClient.removeQueries();
      useSyncStore.setState({ ...useSyncStore.getInitialState(), ...syncStatus });
      useSessionStore.setState({ status: 'signedIn', session, account });
    },

    async onChange({ account, syncStatus }) {
      useSessionStore.setState((state) => ({ account: replaceEqualDeep(state.account, account) }));
      useSyncStore.setState(syncStatus);

      const queryKey = getSyncedQueryKey();
      // Otherwise a screen that opens later would first render the outdated data.
      queryClient.removeQueries({
        queryKey,
        predicate: (query) => query.getObserversCount() === 0,
        fetchStatus: 'idle',
      });
      await restartQueries(queryClient, queryKey);
    },

    onSyncAttempt: (outcome) => useSyncStore.setState(outcome),

    async onEnd(status) {
      useSessionStore.setState({ status });
      if (status === 'signedOut') {
        await clearDeviceState();
      }
    },
  });
}
