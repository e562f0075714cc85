import { isTapWater } from '../../parser';
import type { CalendarDate } from '../../types/plan';
import type { Ingredient, Recipe } from '../../types/recipe';
import type { ShoppingItemInput } from '../../types/shopping';
import { deriveId } from '../../utils/ids';
import { scaleIngredients } from '../../utils/scaling';
import type { SqlExecutor } from '../database/database';
import { deleteItems, upsertItems } from './shoppingActions';

/** Has no day, so moving or shuffling dishes changes no item id. */
interface Dish {
  scopeId: string;
  recipe: Recipe;
  /** Null for a recipe that is added without the planner. */
  weekStart: CalendarDate | null;
  /** Distinguishes the entries of one recipe within the week. */
  occurrenceIndex: number;
}

export interface RecipeAddition {
  householdId: string | null;
  recipe: Recipe;
  scale: number;
  ingredientIds: string[];
}

export function listPurchasableIngredients({ ingredients, language }: Recipe): Ingredient[] {
  return ingredients.filter(({ name, note }) => !isTapWater(`${name} ${note ?? ''}`, language));
}

/** An equal `dish` gives an ingredient the same item id on every device. */
export function createDishItems(dish: Dish, ingredients: Ingredient[]): ShoppingItemInput[] {
  const { scopeId, recipe, weekStart, occurrenceIndex } = dish;
  const dishKey = `${weekStart ?? 'unplanned'}/${occurrenceIndex}`;
  return ingredients.map(({ id, name, quantity, unit, note }) => ({
    id: deriveId(scopeId, 'shopping', dishKey, recipe.id, id),
    name,
    quantity,
    unit,
    note,
    language: recipe.language,
    recipeId: recipe.id,
    recipeTitle: recipe.title,
    weekStart,
    isCleared: false,
    isEdited: false,
    createdAt: new Date().toISOString(),
  }));
}

/** Adds the selected ingredients unchecked, and replaces an earlier addition of the recipe. */
export async function addRecipeItems(
  transaction: SqlExecutor,
  userId: string,
  { householdId, recipe, scale, ingredientIds }: RecipeAddition
): Promise<void> {
  const dish = { scopeId: householdId ?? userId, recipe, weekStart: null, occurrenceIndex: 0 };
  const selectedIngredients = recipe.ingredients.filter(({ id }) => ingredientIds.includes(id));
  const scaledIngredients = scaleIngredients(selectedIngredients, scale, recipe.language);
  await deleteItems(transaction, householdId, createDishItems(dish, recipe.ingredients));
  await upsertItems(transaction, householdId, createDishItems(dish, scaledIngredients));
}
