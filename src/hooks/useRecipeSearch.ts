import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { searchRecipes } from '../services/search/recipeSearch';
import type { SearchGroup } from '../types/search';
import { useSession } from './useSession';
import { getSyncedQueryKey } from './useSyncedData';

/** Returns up to `limit` results per group. The previous results stay while the next ones load. */
export function useRecipeSearch(query: string, limit: number): UseQueryResult<SearchGroup[]> {
  const { database } = useSession();
  return useQuery({
    queryKey: getSyncedQueryKey('recipeSearch', query, limit),
    queryFn: () => searchRecipes(database, query, limit),
    placeholderData: keepPreviousData,
  });
}
