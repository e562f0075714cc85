import type { LocalRecipe, Recipe, RecipeSummary } from '../../types/recipe';
import type { SqlExecutor } from './database';
import { countRows, queryColumn, queryJsonRows } from './queries';

export interface RecipeFilter {
  /** Null selects the personal cookbook. */
  householdId: string | null;
  tag: string | null;
}

/** The last recipe of the previous page. */
export type RecipePageCursor = Pick<Recipe, 'id' | 'createdAt'>;

export interface RecipePage {
  recipes: RecipeSummary[];
  nextCursor: RecipePageCursor | null;
}

const PAGE_SIZE = 60;

/** An SQL expression that turns a row of `recipes` into a `LocalRecipe`, as JSON. */
export const LOCAL_RECIPE_JSON = `json_set(
  recipes.data,
  '$.rejectionReason',
  (
    SELECT rejection_reason FROM outbox_records JOIN outbox USING (sequence)
    WHERE record_id = recipes.id AND rejection_reason IS NOT NULL ORDER BY sequence DESC
  ),
  '$.localPhoto',
  json((
    SELECT json_object('fileName', file_name, 'failureReason', failure_reason) FROM local_photos
    WHERE recipe_id = recipes.id AND (photo_key IS NULL OR photo_key = recipes.photo_key)
  ))
)`;

export async function loadRecipe(executor: SqlExecutor, id: string): Promise<LocalRecipe | null> {
  const [recipe] = await queryJsonRows<LocalRecipe>(
    executor,
    `SELECT ${LOCAL_RECIPE_JSON} AS data FROM recipes WHERE id = ?`,
    [id]
  );
  return recipe ?? null;
}

/** Loads one page of a cookbook, newest first. */
export async function loadRecipePage(
  executor: SqlExecutor,
  { householdId, tag }: RecipeFilter,
  cursor: RecipePageCursor | null
): Promise<RecipePage> {
  const conditions = ['household_id IS ?'];
  const parameters = [householdId];
  if (tag !== null) {
    conditions.push('EXISTS (SELECT 1 FROM recipe_tags WHERE recipe_row_id = row_id AND tag = ?)');
    parameters.push(tag);
  }
  if (cursor !== null) {
    conditions.push("(created_at, id) < (unixepoch(?, 'subsec'), ?)");
    parameters.push(cursor.createdAt, cursor.id);
  }

  const recipes = await queryJsonRows<RecipeSummary>(
    executor,
    `SELECT json_remove(${LOCAL_RECIPE_JSON}, '$.ingredients', '$.steps', '$.transcript') AS data
     FROM recipes WHERE ${conditions.join(' AND ')}
     ORDER BY created_at DESC, id DESC LIMIT ${PAGE_SIZE}`,
    parameters
  );
  return { recipes, nextCursor: recipes[PAGE_SIZE - 1] ?? null };
}

/** Returns the id of a copy of the recipe `recipeId` in the given cookbook, if there is one. */
export async function findCopyId(
  executor: SqlExecutor,
  recipeId: string,
  householdId: string | null
): Promise<string | null> {
  const [id] = await queryColumn<string>(
    executor,
    "SELECT id FROM recipes WHERE household_id IS ? AND data ->> 'copiedFromId' = ? LIMIT 1",
    [householdId, recipeId]
  );
  return id ?? null;
}

export function listRejectedRecipes(executor: SqlExecutor): Promise<LocalRecipe[]> {
  return queryJsonRows(
    executor,
    `SELECT ${LOCAL_RECIPE_JSON} AS data FROM recipes
     WHERE id IN (
       SELECT record_id FROM outbox JOIN outbox_records USING (sequence)
       WHERE rejection_reason IS NOT NULL
     )
     ORDER BY created_at`
  );
}

/** Lists the tags of a cookbook, most used first. */
export function listRecipeTags(
  executor: SqlExecutor,
  householdId: string | null
): Promise<string[]> {
  return queryColumn(
    executor,
    'SELECT tag FROM recipe_tags WHERE household_id IS ? GROUP BY tag ORDER BY count(*) DESC, tag',
    [householdId]
  );
}

export async function indexRecipeTags(transaction: SqlExecutor, recipe: Recipe): Promise<void> {
  await transaction.executeStatement(
    'DELETE FROM recipe_tags WHERE recipe_row_id = (SELECT row_id FROM recipes WHERE id = ?)',
    [recipe.id]
  );
  await transaction.executeStatement(
    `INSERT OR IGNORE INTO recipe_tags (recipe_row_id, tag, household_id)
     SELECT row_id, value, household_id FROM recipes, json_each(?) WHERE recipes.id = ?`,
    [JSON.stringify(recipe.tags), recipe.id]
  );
}

export function countPersonalRecipes(executor: SqlExecutor): Promise<number> {
  return countRows(executor, 'SELECT 1 FROM recipes WHERE household_id IS NULL');
}

/** Counts the saved dictations that the server's `dictationCount` does not include yet. */
export function countPendingDictations(executor: SqlExecutor): Promise<number> {
  return countRows(
    executor,
    `SELECT 1 FROM outbox JOIN outbox_records USING (sequence)
     WHERE mutation ->> '$.recipe.source' = 'dictated' AND mutation ->> '$.baseMutationId' IS NULL
       AND record_id NOT IN (SELECT id FROM server_copies)`
  );
}
