import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  listRecipeTags,
  loadRecipe,
  loadRecipePage,
  type RecipeFilter,
  type RecipePage,
  type RecipePageCursor,
} from '../../services/database/recipeRepository';
import { searchRecipes } from '../../services/search/recipeSearch';
import type { LocalRecipe, RecipeSummary } from '../../types/recipe';
import type { SearchGroup } from '../../types/search';
import { useSession } from '../useSession';
import { getSyncedQueryKey, useSyncedQuery } from '../useSyncedData';

export function useRecipeSummaries(filter: RecipeFilter): UseInfiniteQueryResult<RecipeSummary[]> {
  const { database } = useSession();
  return useInfiniteQuery({
    queryKey: getSyncedQueryKey('recipeSummaries', filter),
    queryFn: ({ pageParam }) => loadRecipePage(database, filter, pageParam),
    initialPageParam: null as RecipePageCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

function flattenPages({ pages }: InfiniteData<RecipePage>): RecipeSummary[] {
  return pages.flatMap((page) => page.recipes);
}

export function useRecipeTags(householdId: string | null): UseQueryResult<string[]> {
  return useSyncedQuery(['recipeTags', householdId], (database) =>
    listRecipeTags(database, householdId)
  );
}

/** The data is null if the recipe is not on this device. */
export function useRecipe(id: string): UseQueryResult<LocalRecipe | null> {
  return useSyncedQuery(['recipe', id], (database) => loadRecipe(database, id));
}

/** Returns up to `limit` results per group. The previous results stay while the next ones load. */
export function useRecipeSearch(query: string, limit: number): UseQueryResult<SearchGroup[]> {
  return useSyncedQuery(
    ['recipeSearch', query, limit],
    (database) => searchRecipes(database, query, limit),
    { placeholderData: keepPreviousData }
  );
}
