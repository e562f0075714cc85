import type { PlanEntryWithRecipe } from '../../types/plan';
import type { Recipe, RecipeSummary } from '../../types/recipe';
import { isDayFull } from '../../utils/planDays';
import type { SqlExecutor } from '../database/database';
import { listDayEntries } from '../database/planRepository';
import { findCopyId } from '../database/recipeRepository';
import { deriveUnusedId } from '../database/recordIdRepository';
import { copyRecipe } from '../recipes/recipeActions';
import { enqueuePlanChanges, getNextPosition, type PlanContext } from './planChanges';
import { planRecordType, type PlanMutation } from './planRecordType';

export type RecipeReference = Pick<RecipeSummary, 'id' | 'householdId' | 'title'>;

/** Lists the distinct `recipes` that `resolvePlannableRecipeId` would copy into the household. */
export async function listRecipesToCopy(
  executor: SqlExecutor,
  householdId: string | null,
  recipes: RecipeReference[]
): Promise<RecipeReference[]> {
  const recipesById = new Map<string, RecipeReference>();
  for (const recipe of recipes) {
    if ((await findPlannableRecipeId(executor, householdId, recipe)) === null) {
      recipesById.set(recipe.id, recipe);
    }
  }
  return [...recipesById.values()];
}

/** Returns the id under which the plan holds `recipe`, copying it into the household if needed. */
export async function resolvePlannableRecipeId(
  { transaction, userId, householdId }: PlanContext,
  recipe: Recipe
): Promise<string> {
  const recipeId = await findPlannableRecipeId(transaction, householdId, recipe);
  return recipeId ?? (await copyRecipe(transaction, userId, { recipe, householdId })).id;
}

/** A household's plan cannot hold a personal recipe, only the household's copy of it. */
async function findPlannableRecipeId(
  executor: SqlExecutor,
  householdId: string | null,
  recipe: RecipeReference
): Promise<string | null> {
  const requiresCopy = householdId !== null && recipe.householdId !== householdId;
  return requiresCopy ? findCopyId(executor, recipe.id, householdId) : recipe.id;
}

/**
 * Adds to the plan of `context` each of the `personalEntries` that it does not have on that date,
 * so a second call adds nothing. Returns the entries that exceed the day limit.
 */
export async function shareEntries(
  context: PlanContext,
  personalEntries: PlanEntryWithRecipe[]
): Promise<PlanEntryWithRecipe[]> {
  const { transaction, userId, householdId } = context;
  const added: PlanMutation['added'] = [];
  const skippedEntries: PlanEntryWithRecipe[] = [];
  const matchedIds = new Set<string>();

  for (const personalEntry of personalEntries) {
    const { date, recipe } = personalEntry;
    const storedEntries = await listDayEntries(transaction, householdId, date);
    const dayEntries = [...storedEntries, ...added.filter((entry) => entry.date === date)];
    const sharedRecipeId = await findPlannableRecipeId(transaction, householdId, recipe);
    const match = storedEntries.find(
      (entry) => entry.recipeId === sharedRecipeId && !matchedIds.has(entry.id)
    );

    if (match) {
      matchedIds.add(match.id);
    } else if (isDayFull(dayEntries)) {
      skippedEntries.push(personalEntry);
    } else {
      const recipeId = await resolvePlannableRecipeId(context, recipe);
      // Two offline devices derive the same id, and the server ignores the second addition.
      const occurrenceIndex = dayEntries.filter((entry) => entry.recipeId === recipeId).length;
      const key = `${date}/${recipeId}/${occurrenceIndex}`;
      const id = await deriveUnusedId(
        transaction,
        planRecordType.tableName,
        householdId ?? userId,
        key
      );
      added.push({ id, recipeId, date, position: getNextPosition(dayEntries) });
    }
  }

  await enqueuePlanChanges(context, {
    added,
    rejectionText: 'Your week could not be shared with your household.',
  });
  return skippedEntries;
}
