import type { RecipeSummary } from '../../types/recipe';
import type { SqlExecutor } from '../database/database';
import { listPlannableRecipes } from '../database/planRepository';
import { searchRecipes } from '../search/recipeSearch';

/**
 * Returns up to `limit` recipes of both cookbooks. An empty `query` matches all of them. For a
 * household's plan, a household copy replaces its original, at the same position.
 */
export async function searchPlannableRecipes(
  executor: SqlExecutor,
  householdId: string | null,
  query: string,
  limit: number
): Promise<RecipeSummary[]> {
  if (query === '') {
    return listPlannableRecipes(executor, householdId, limit);
  }
  // Up to half of the matches can be originals, which are dropped.
  const groups = await searchRecipes(executor, query, limit * 2);
  const recipes = groups.flatMap(({ results }) => results.map(({ recipe }) => recipe));
  const copiesByOriginalId = new Map(
    recipes
      .filter((recipe) => householdId !== null && recipe.householdId === householdId)
      .filter(({ copiedFromId }) => recipes.some(({ id }) => id === copiedFromId))
      .map((copy) => [copy.copiedFromId, copy])
  );
  return recipes
    .filter((recipe) => copiesByOriginalId.get(recipe.copiedFromId) !== recipe)
    .map((recipe) => copiesByOriginalId.get(recipe.id) ?? recipe)
    .slice(0, limit);
}
