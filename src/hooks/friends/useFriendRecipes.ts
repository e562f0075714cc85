import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { readData } from '../../services/api/client';
import { findCopyId } from '../../services/database/recipeRepository';
import type { ApiSchemas } from '../../types/api';
import type { Recipe } from '../../types/recipe';
import { getApiQueryKey } from '../useApiQuery';
import { useSession } from '../useSession';
import { useSyncedQuery } from '../useSyncedData';

type RecipePages = InfiniteData<ApiSchemas['RecipePage']>;

/** Drops the data when its screen closes, so that it cannot reappear after sharing has ended. */
const UNCACHED_QUERY_OPTIONS = { gcTime: 0 };

export function useFriendRecipes(userId: string): UseInfiniteQueryResult<Recipe[]> {
  const { api } = useSession();
  return useInfiniteQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: getApiQueryKey('friendRecipes', userId),
    queryFn: ({ pageParam: cursor }) =>
      readData(
        api.GET('/friends/{userId}/recipes', { params: { path: { userId }, query: { cursor } } })
      ),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
}

/** Starts with the recipe from the open cookbook of `userId`, so that it shows without a delay. */
export function useFriendRecipe(userId: string, recipeId: string): UseQueryResult<Recipe> {
  const { api } = useSession();
  const queryClient = useQueryClient();
  return useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: getApiQueryKey('friendRecipe', recipeId),
    queryFn: () => readData(api.GET('/recipes/{recipeId}', { params: { path: { recipeId } } })),
    placeholderData() {
      const state = queryClient.getQueryState<RecipePages>(getApiQueryKey('friendRecipes', userId));
      // A query retains its data after an error, including `not_shared`.
      const pages = state?.error ? undefined : state?.data;
      return pages && flattenPages(pages).find(({ id }) => id === recipeId);
    },
  });
}

export function usePersonalCopyId(recipeId: string): UseQueryResult<string | null> {
  return useSyncedQuery(['personalCopyId', recipeId], (database) =>
    findCopyId(database, recipeId, null)
  );
}

function flattenPages({ pages }: RecipePages): Recipe[] {
  return pages.flatMap((page) => page.recipes);
}
