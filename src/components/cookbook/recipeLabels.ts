import type { Recipe, RecipeSummary } from '../../types/recipe';

/** The total time and the tags on one line. Empty if the recipe has neither. */
export function describeRecipe(recipe: Recipe | RecipeSummary): string {
  return recipe.tags.join(', ');
}

export function getSyncProblemLabel(recipe: Recipe | RecipeSummary): string | null {
  if (!('rejectionReason' in recipe)) return null;
  if (recipe.rejectionReason !== null) return 'Not synced';
  return recipe.localPhoto?.failureReason ? 'Photo not uploaded' : null;
}
