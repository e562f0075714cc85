import { notifyManager, QueryClient, type QueryKey } from '@tanstack/react-query';
import { getSyncedQueryKey } from '../hooks/useSyncedData';

// The default scheduler is a timer, so a second tap could arrive before `isPending` disables a button.
notifyManager.setScheduler((callback) => void Promise.resolve().then(callback));

export function createQueryClient(): QueryClient {
  // No query pauses offline: SQLite needs no network, and an API call must fail to show its error.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
  queryClient.setQueryDefaults(getSyncedQueryKey(), { staleTime: Infinity });
  return queryClient;
}

/** Unlike `invalidateQueries` alone, this also restarts a query that is in its first fetch. */
export async function restartQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey, type: 'active' });
  await queryClient.invalidateQueries({ queryKey });
}
