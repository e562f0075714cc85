import type { LocalRecipe } from '../../types/recipe';
import type { SqlExecutor } from './database';
import { queryJsonRows } from './queries';
import { LOCAL_RECIPE_JSON } from './recipeRepository';

export function saveSearchRow(
  executor: SqlExecutor,
  recipeId: string,
  trigrams: string
): Promise<void> {
  return executor.executeStatement(
    `INSERT OR REPLACE INTO recipe_search (rowid, trigrams)
     VALUES ((SELECT -row_id FROM recipes WHERE id = ?), ?)`,
    [recipeId, trigrams]
  );
}

/** Lists up to `limit` recipes that match the FTS5 `expression`, most recently stored first. */
export function listMatchingRecipes(
  executor: SqlExecutor,
  expression: string,
  limit: number
): Promise<LocalRecipe[]> {
  return queryJsonRows(
    executor,
    `SELECT ${LOCAL_RECIPE_JSON} AS data
     FROM recipe_search(?) JOIN recipes ON row_id = -recipe_search.rowid
     ORDER BY recipe_search.rowid LIMIT ?`,
    [expression, limit]
  );
}
