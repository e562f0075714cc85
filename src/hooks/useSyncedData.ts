import {
  useMutation,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Database, SqlExecutor } from '../services/database/database';
import { useSession } from './useSession';

/** Queries under this key are refetched after every local or pulled change. */
export function getSyncedQueryKey(...parts: QueryKey): QueryKey {
  return ['synced', ...parts];
}

/** Queries synced records in SQLite. */
export function useSyncedQuery<Data>(
  key: QueryKey,
  loadData: (database: Database) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'placeholderData'>
): UseQueryResult<Data> {
  const { database } = useSession();
  return useQuery({
    queryKey: getSyncedQueryKey(...key),
    queryFn: () => loadData(database),
    ...options,
  });
}

/** Runs `writeChanges` in one transaction, and resolves once the open queries show the result. */
export function useSyncedMutation<Input, Result>(
  writeChanges: (transaction: SqlExecutor, input: Input) => Promise<Result>
): UseMutationResult<Result, Error, Input> {
  const { sync } = useSession();
  return useMutation({
    mutationFn: (input) => sync.commitChanges((transaction) => writeChanges(transaction, input)),
  });
}
