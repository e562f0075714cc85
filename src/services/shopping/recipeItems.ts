import { isTapWater } from '../../parser';
import type { Ingredient, Recipe } from '../../types/recipe';
import type { ShoppingItemInput } from '../../types/shopping';
import { deriveId } from '../../utils/ids';
import { scaleIngredients } from '../../utils/scaling';
import type { SqlExecutor } from '../database/database';
import { loadRecipe } from '../database/recipeRepository';
import { listShoppingItems } from '../database/shoppingRepository';
import { removeItems, upsertItems } from './shoppingActions';

export interface WeekAddition {
  /** The scope of both the plan and the list. */
  householdId: string | null;
  /** The week's Monday, as yyyy-MM-dd. */
  weekStart: string;
  /** One id per plan entry, so a recipe can repeat. */
  recipeIds: string[];
}

export interface RecipeAddition {
  householdId: string | null;
  recipe: Recipe;
  scale: number;
  ingredientIds: string[];
}

export type AdditionOutcome = 'added' | 'alreadyListed' | 'noIngredients';

const CONTENT_FIELDS = ['name', 'quantity', 'unit', 'note', 'recipeTitle'] as const;

export function listPurchasableIngredients({ ingredients, language }: Recipe): Ingredient[] {
  return ingredients.filter(({ name, note }) => !isTapWater(`${name} ${note ?? ''}`, language));
}

/** Equal `scopeId` and `dishKey` give an ingredient the same item id on every device. */
function createRecipeItems(
  scopeId: string,
  dishKey: string,
  recipe: Recipe,
  ingredients: Ingredient[]
): ShoppingItemInput[] {
  return ingredients.map((ingredient) => ({
    ...ingredient,
    id: deriveId(scopeId, 'shopping', dishKey, recipe.id, ingredient.id),
    language: recipe.language,
    recipeId: recipe.id,
    recipeTitle: recipe.title,
    createdAt: new Date().toISOString(),
  }));
}

/**
 * Adds the ingredients of every dish of a week. A dish is identified by its week, its recipe and
 * its occurrence number, not by its day, so moving or shuffling dishes changes no item id.
 */
export async function addWeekItems(
  transaction: SqlExecutor,
  userId: string,
  { householdId, weekStart, recipeIds }: WeekAddition
): Promise<AdditionOutcome> {
  const items: ShoppingItemInput[] = [];
  const occurrenceCounts = new Map<string, number>();
  for (const recipeId of recipeIds) {
    const recipe = await loadRecipe(transaction, recipeId);
    if (recipe === null) continue;
    const occurrenceCount = (occurrenceCounts.get(recipeId) ?? 0) + 1;
    occurrenceCounts.set(recipeId, occurrenceCount);
    const dishKey = `${weekStart}/${occurrenceCount}`;
    const ingredients = listPurchasableIngredients(recipe);
    items.push(...createRecipeItems(householdId ?? userId, dishKey, recipe, ingredients));
  }
  if (items.length === 0) return 'noIngredients';

  const listedItems = await listShoppingItems(transaction, householdId);
  const listedItemsById = new Map(listedItems.map((item) => [item.id, item]));
  // Resending an unchanged item would revive it if another member has removed it meanwhile.
  const changedItems = items.filter((item) =>
    CONTENT_FIELDS.some((field) => item[field] !== listedItemsById.get(item.id)?.[field])
  );
  await upsertItems(transaction, householdId, changedItems);
  return changedItems.length === 0 ? 'alreadyListed' : 'added';
}

/** Adds the selected ingredients unchecked, and replaces an earlier addition of the recipe. */
export async function addRecipeItems(
  transaction: SqlExecutor,
  userId: string,
  { householdId, recipe, scale, ingredientIds }: RecipeAddition
): Promise<void> {
  function createItems(ingredients: Ingredient[]): ShoppingItemInput[] {
    return createRecipeItems(householdId ?? userId, 'unplanned', recipe, ingredients);
  }

  const selectedIngredients = recipe.ingredients.filter(({ id }) => ingredientIds.includes(id));
  const scaledIngredients = scaleIngredients(selectedIngredients, scale, recipe.language);
  await removeItems(transaction, householdId, createItems(recipe.ingredients));
  await upsertItems(transaction, householdId, createItems(scaledIngredients));
}
