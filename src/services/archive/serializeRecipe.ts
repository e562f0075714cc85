import { formatIngredientLine } from '../../parser';
import { FORMAT_VERSION, type ArchivedContent, type ExportExtension } from '../../schemas/archive';
import type { Recipe } from '../../types/recipe';
import { getRecipeContent } from '../recipes/recipeContent';

/** Returns a schema.org Recipe as JSON. `photoPath` is relative to the JSON file. */
export function serializeRecipe(recipe: Recipe, photoPath: string | undefined): string {
  const tellspoon: ExportExtension = {
    version: FORMAT_VERSION,
    id: recipe.id,
    ownerId: recipe.ownerId,
    scope: recipe.householdId === null ? 'personal' : 'household',
    content: getArchivedContent(recipe),
  };
  const document = {
    '@context': 'https://schema.org',
    '@type': 'Recipe',
    name: recipe.title,
    inLanguage: recipe.language,
    image: photoPath,
    dateCreated: recipe.createdAt,
    dateModified: recipe.updatedAt,
    recipeYield: recipe.servings?.toString(),
    prepTime: formatIsoDuration(recipe.prepMin),
    cookTime: formatIsoDuration(recipe.cookMin),
    totalTime: formatIsoDuration((recipe.prepMin ?? 0) + (recipe.cookMin ?? 0)),
    keywords: recipe.tags.join(', ') || undefined,
    recipeIngredient: recipe.ingredients.map((ingredient) =>
      formatIngredientLine(ingredient, recipe.language)
    ),
    recipeInstructions: recipe.steps.map(({ text }) => ({ '@type': 'HowToStep', text })),
    tellspoon,
  };
  return JSON.stringify(document, null, 2);
}

function getArchivedContent(recipe: Recipe): ArchivedContent {
  const content = getRecipeContent(recipe);
  return {
    ...content,
    ingredients: content.ingredients.map(({ id: _id, ...ingredient }) => ingredient),
    steps: content.steps.map(({ id: _id, ...step }) => step),
  };
}

function formatIsoDuration(minutes: number | null): string | undefined {
  return minutes ? `PT${Math.floor(minutes / 60)}H${minutes % 60}M` : undefined;
}
