import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { deleteNotice, listNotices } from '../../services/database/noticeRepository';
import { listRejectedRecipes } from '../../services/database/recipeRepository';
import {
  discardRejectedRecipe,
  keepRejectedRecipe,
  restoreNotice,
} from '../../services/recipes/recipeRecovery';
import { useSyncStore } from '../../stores/syncStore';
import type { LocalRecipe, Recipe } from '../../types/recipe';
import type { Notice, RestorableNotice, SyncStatus } from '../../types/sync';
import { useSession } from '../useSession';
import { useSyncedMutation, useSyncedQuery } from '../useSyncedData';

export function useSyncStatus(): SyncStatus {
  return useSyncStore();
}

/** Syncs now, including rejected recipes and photos. `useSyncStatus` reports the outcome. */
export function useRetrySync(): UseMutationResult<void, Error, void> {
  const { sync } = useSession();
  return useMutation({ mutationFn: sync.retryRejected });
}

export function useNotices(): UseQueryResult<Notice[]> {
  return useSyncedQuery(['notices'], listNotices);
}

export function useDismissNotice(): UseMutationResult<void, Error, number> {
  return useSyncedMutation(deleteNotice);
}

export function useRestoreNotice(): UseMutationResult<void, Error, RestorableNotice> {
  return useSyncedMutation(restoreNotice);
}

export function useRejectedRecipes(): UseQueryResult<LocalRecipe[]> {
  return useSyncedQuery(['rejectedRecipes'], listRejectedRecipes);
}

export function useDiscardRejectedRecipe(): UseMutationResult<void, Error, string> {
  return useSyncedMutation(discardRejectedRecipe);
}

export function useKeepRejectedRecipe(): UseMutationResult<Recipe, Error, LocalRecipe> {
  const { userId } = useSession();
  return useSyncedMutation((transaction, recipe: LocalRecipe) =>
    keepRejectedRecipe(transaction, userId, recipe)
  );
}
