import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  copyRecipe,
  createRecipe,
  deleteRecipe,
  updateRecipe,
  type RecipeCopy,
  type RecipeCreation,
  type RecipeDeletion,
  type RecipeUpdate,
} from '../../services/recipes/recipeActions';
import type { Recipe } from '../../types/recipe';
import { useSession } from '../useSession';
import { useSyncedMutation } from '../useSyncedData';

export function useCreateRecipe(): UseMutationResult<Recipe, Error, RecipeCreation> {
  const session = useSession();
  return useMutation({ mutationFn: (creation) => createRecipe(session, creation) });
}

export function useUpdateRecipe(): UseMutationResult<void, Error, RecipeUpdate> {
  const session = useSession();
  return useMutation({ mutationFn: (update) => updateRecipe(session, update) });
}

export function useDeleteRecipe(): UseMutationResult<RecipeDeletion, Error, Recipe> {
  const session = useSession();
  return useMutation({ mutationFn: (recipe) => deleteRecipe(session, recipe) });
}

export function useCopyRecipe(): UseMutationResult<Recipe, Error, RecipeCopy> {
  const { userId } = useSession();
  return useSyncedMutation((transaction, copy: RecipeCopy) =>
    copyRecipe(transaction, userId, copy)
  );
}
