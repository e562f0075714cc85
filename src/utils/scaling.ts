import type { Ingredient } from '../types/recipe';

/** Returns copies of `ingredients` whose quantities are multiplied by `scale`. */
export function scaleIngredients(ingredients: Ingredient[], scale: number): Ingredient[] {
  return ingredients.map((ingredient) => ({
    ...ingredient,
    quantity: ingredient.quantity === null ? null : ingredient.quantity * scale,
  }));
}

export function scaleServings(servings: number, scale: number): number {
  return Math.round(servings * scale);
}
