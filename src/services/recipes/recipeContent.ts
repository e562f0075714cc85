import type { RecipeContent } from '../../types/recipe';

/** Returns only the content fields of `recipe`, with their keys in a fixed order. */
export function getRecipeContent(recipe: RecipeContent): RecipeContent {
  return {
    title: recipe.title,
    servings: recipe.servings,
    prepMin: recipe.prepMin,
    cookMin: recipe.cookMin,
    tags: recipe.tags,
    transcript: recipe.transcript,
    language: recipe.language,
    ingredients: recipe.ingredients.map(({ id, quantity, unit, name, note }) => ({
      id,
      quantity,
      unit,
      name,
      note,
    })),
    steps: recipe.steps.map(({ id, text, timerSeconds }) => ({ id, text, timerSeconds })),
  };
}

export function hasEqualContent(first: RecipeContent, second: RecipeContent): boolean {
  return JSON.stringify(getRecipeContent(first)) === JSON.stringify(getRecipeContent(second));
}
