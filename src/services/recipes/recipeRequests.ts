import type { ApiSchemas } from '../../types/api';
import { hasErrorReason } from '../api/apiError';
import { readData, type ApiClient } from '../api/client';
import { getRecipeContent } from './recipeContent';
import type { ContentMutation, RecipeMutation } from './recipeMutation';

export type RecipeResponse = ApiSchemas['RecipeMutationResult'];

export async function sendRecipeRequest(
  api: ApiClient,
  mutation: RecipeMutation
): Promise<RecipeResponse> {
  const params = { path: { recipeId: mutation.recipeId } };
  if (mutation.kind === 'setPhoto') {
    const body = { mutationId: mutation.mutationId, photoKey: mutation.photoKey };
    return readData(api.PUT('/recipes/{recipeId}/photo', { params, body }));
  }

  const envelope = {
    mutationId: mutation.mutationId,
    baseMutationId: mutation.baseMutationId,
    updatedAt: mutation.recipe.updatedAt,
    sentAt: new Date().toISOString(),
  };
  switch (mutation.kind) {
    case 'save': {
      const body = { ...envelope, recipe: getRecipeInput(mutation) };
      return readData(api.PUT('/recipes/{recipeId}', { params, body }));
    }
    case 'delete':
      return readData(api.POST('/recipes/{recipeId}/delete', { params, body: envelope }));
    case 'undoDelete':
      try {
        return await readData(
          api.POST('/recipes/{recipeId}/undo-delete', { params, body: envelope })
        );
      } catch (error) {
        // The server never accepted the recipe, or has purged it.
        if (hasErrorReason(error, 'not_found')) {
          return sendRecipeRequest(api, { ...mutation, kind: 'save' });
        }
        throw error;
      }
  }
}

function getRecipeInput({ recipe }: ContentMutation): ApiSchemas['RecipeInput'] {
  const { householdId, source, copiedFromId, createdAt } = recipe;
  return { ...getRecipeContent(recipe), householdId, source, copiedFromId, createdAt };
}
