import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import type { ApiClient } from '../services/api/client';
import { useSession } from './useSession';

/** Queries under this key are refetched on a socket event, on foreground and on reconnect. */
export function getApiQueryKey(...parts: QueryKey): QueryKey {
  return ['api', ...parts];
}

/** Queries data that is not stored on the device. */
export function useApiQuery<Data>(
  key: QueryKey,
  fetchData: (api: ApiClient) => Promise<Data>
): UseQueryResult<Data> {
  const { api } = useSession();
  return useQuery({ queryKey: getApiQueryKey(...key), queryFn: () => fetchData(api) });
}
