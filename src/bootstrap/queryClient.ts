import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { getSyncedQueryKey } from '../hooks/useSyncedData';

export function createQueryClient(): QueryClient {
  // Nothing pauses offline: SQLite needs no network, and an API call must fail so the screen says so.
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
