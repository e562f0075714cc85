import type { CalendarDate, PlanEntryWithRecipe, PlanWeek } from '../../types/plan';
import type { LocalRecipe } from '../../types/recipe';
import { getWeekEnd } from '../../utils/calendarDates';
import type { SqlExecutor } from './database';
import { hasRows, queryJsonRows } from './queries';
import { LOCAL_RECIPE_JSON } from './recipeRepository';

export function listWeekEntries(
  executor: SqlExecutor,
  { householdId, startDate }: PlanWeek
): Promise<PlanEntryWithRecipe[]> {
  return listEntriesInRange(executor, householdId, startDate, getWeekEnd(startDate));
}

export function listDayEntries(
  executor: SqlExecutor,
  householdId: string | null,
  date: CalendarDate
): Promise<PlanEntryWithRecipe[]> {
  return listEntriesInRange(executor, householdId, date, date);
}

/** The join omits the entries of a recipe whose deletion has not synced yet. */
function listEntriesInRange(
  executor: SqlExecutor,
  householdId: string | null,
  firstDate: CalendarDate,
  lastDate: CalendarDate
): Promise<PlanEntryWithRecipe[]> {
  return queryJsonRows(
    executor,
    `SELECT json_set(entries.data, '$.recipe', ${LOCAL_RECIPE_JSON}) AS data
     FROM plan_entries AS entries JOIN recipes ON recipes.id = entries.recipe_id
     WHERE entries.household_id IS ? AND entries.date BETWEEN ? AND ?
     ORDER BY entries.date, entries.data ->> 'position', entries.id`,
    [householdId, firstDate, lastDate]
  );
}

export function hasPlanEntries(executor: SqlExecutor): Promise<boolean> {
  return hasRows(executor, 'SELECT 1 FROM plan_entries');
}

/**
 * Lists the recipes of the plan's own cookbook and then those of the other, newest first. For a
 * household's plan, a household copy replaces its original, at the same position.
 */
export function listPlannableRecipes(
  executor: SqlExecutor,
  householdId: string | null,
  limit: number
): Promise<LocalRecipe[]> {
  return queryJsonRows(
    executor,
    `SELECT ${LOCAL_RECIPE_JSON} AS data FROM recipes
     LEFT JOIN recipes AS original
       ON recipes.household_id = ?1 AND original.id = recipes.data ->> 'copiedFromId'
     WHERE recipes.id NOT IN (
       SELECT data ->> 'copiedFromId' AS original_id FROM recipes
       WHERE household_id = ?1 AND original_id IS NOT NULL
     )
     ORDER BY (recipes.household_id IS ?1 AND original.id IS NULL) DESC,
       coalesce(original.created_at, recipes.created_at) DESC, coalesce(original.id, recipes.id) DESC
     LIMIT ?2`,
    [householdId, limit]
  );
}
