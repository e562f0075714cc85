import type { Recipe } from '../../types/recipe';
import { hasEqualContent } from '../recipes/recipeContent';
import type { SqlExecutor } from './database';
import { queryJsonRows } from './queries';

/** Lists the household recipes of `ownerId` whose content no personal recipe has, newest first. */
export async function listHouseholdOnlyRecipes(
  executor: SqlExecutor,
  ownerId: string
): Promise<Recipe[]> {
  const ownRecipes = await queryJsonRows<Recipe>(
    executor,
    "SELECT data FROM recipes WHERE data ->> 'ownerId' = ? ORDER BY created_at DESC",
    [ownerId]
  );
  const personalRecipes = ownRecipes.filter((recipe) => recipe.householdId === null);
  return ownRecipes.filter(
    (recipe) =>
      recipe.householdId !== null &&
      !personalRecipes.some(
        (other) => other.title === recipe.title && hasEqualContent(other, recipe)
      )
  );
}
