import type { Recipe } from '../../types/recipe';
import type { SyncMutation } from '../../types/sync';
import { createId } from '../../utils/ids';
import { getRecipeContent } from './recipeContent';

export interface ContentMutation extends SyncMutation {
  kind: 'save' | 'delete' | 'undoDelete';
  recipeId: string;
  /** The last content mutation of the version that the user changed. Null creates the recipe. */
  baseMutationId: string | null;
  /** The version that is saved, deleted or restored. `updatedAt` is the mutation's time. */
  recipe: Recipe;
}

interface PhotoMutation extends SyncMutation {
  kind: 'setPhoto';
  recipeId: string;
  photoKey: string | null;
}

export type RecipeMutation = ContentMutation | PhotoMutation;

export function createContentMutation(
  kind: ContentMutation['kind'],
  recipe: Omit<Recipe, 'lastMutationId' | 'updatedAt'>,
  baseMutationId: string | null
): ContentMutation {
  const mutationId = createId();
  return {
    kind,
    mutationId,
    recipeId: recipe.id,
    baseMutationId,
    recipe: { ...recipe, lastMutationId: mutationId, updatedAt: new Date().toISOString() },
  };
}

export function createPhotoMutation(recipeId: string, photoKey: string | null): PhotoMutation {
  return { kind: 'setPhoto', mutationId: createId(), recipeId, photoKey };
}

export function applyRecipeMutation(
  mutation: RecipeMutation,
  recipe: Recipe | null
): Recipe | null {
  switch (mutation.kind) {
    case 'save':
      return {
        ...(recipe ?? mutation.recipe),
        ...getRecipeContent(mutation.recipe),
        lastMutationId: mutation.mutationId,
        updatedAt: mutation.recipe.updatedAt,
      };
    case 'delete':
      return null;
    case 'undoDelete':
      return recipe ?? mutation.recipe;
    case 'setPhoto':
      return recipe && { ...recipe, photoKey: mutation.photoKey };
  }
}
