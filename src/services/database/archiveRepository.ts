import type { Recipe } from '../../types/recipe';
import type { SqlExecutor } from './database';
import { countRows } from './queries';

export type CookbookIndex = Pick<Recipe, 'id' | 'title'>[];

/** Counts the recipes of both scopes. */
export function countRecipes(executor: SqlExecutor): Promise<number> {
  return countRows(executor, 'SELECT 1 FROM recipes');
}

/** Lists the personal recipes and then the household's, each oldest first. */
export function listRecipeTitles(executor: SqlExecutor): Promise<CookbookIndex> {
  return executor.queryRows(
    "SELECT id, data ->> 'title' AS title FROM recipes ORDER BY household_id, created_at, id"
  );
}
