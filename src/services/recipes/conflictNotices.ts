import type { NoticeContent } from '../../types/sync';
import { hasEqualContent } from './recipeContent';
import type { ContentMutation } from './recipeMutation';
import type { RecipeResponse } from './recipeRequests';

/** Returns null if the accepted `mutation` conflicted with no change from another device. */
export function buildConflictNotice(
  mutation: ContentMutation,
  response: RecipeResponse
): NoticeContent | null {
  const { kind, recipe } = mutation;
  if (response.superseded !== null || isSupersededUndo(mutation, response)) {
    // Restore uses `lastMutationId` as its base if the recipe is deleted.
    const lastMutationId = response.lastMutationId ?? recipe.lastMutationId;
    return {
      kind: 'changedElsewhere',
      recipe: { ...recipe, ...response.superseded, lastMutationId },
    };
  }
  if (!response.changedElsewhere || kind === 'undoDelete') {
    return null;
  }
  return { kind: kind === 'save' ? 'deletedElsewhere' : 'deletionOverridden', title: recipe.title };
}

/** Whether another device's change won over `mutation`. Also correct for a replayed response. */
export function hasLostConflict(
  { kind, recipe }: ContentMutation,
  { changedElsewhere, superseded }: RecipeResponse
): boolean {
  return kind === 'save'
    ? superseded !== null && hasEqualContent(superseded, recipe)
    : changedElsewhere && superseded === null;
}

/** Undo restores the server's last version, which may not be the one that this device deleted. */
function isSupersededUndo(mutation: ContentMutation, response: RecipeResponse): boolean {
  return (
    mutation.kind === 'undoDelete' &&
    response.lastMutationId !== mutation.mutationId &&
    (response.recipe === null || !hasEqualContent(response.recipe, mutation.recipe))
  );
}
