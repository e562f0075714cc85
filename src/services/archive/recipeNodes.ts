import { ArchiveError } from './archiveError';
import { isJsonObject, listValues, type JsonObject } from './jsonValues';

const MAX_SEARCH_DEPTH = 8;
const RECIPE_TYPE = /(^|[/:])recipe$/i;

/** Parses a JSON file and returns its recipes, with schema.org property names. */
export function parseRecipeNodes(bytes: Uint8Array): JsonObject[] {
  return findRecipeNodes(parseJson(decodeText(bytes)), MAX_SEARCH_DEPTH);
}

function decodeText(bytes: Uint8Array): string {
  try {
    // The decoder drops a byte-order mark.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new ArchiveError('invalidEncoding', 'The file is not UTF-8 text.', { cause });
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new ArchiveError('invalidJson', 'The file is not valid JSON.', { cause });
  }
}

/** Searches arrays and wrappers such as `@graph`, `mainEntity` and `recipes`. */
function findRecipeNodes(value: unknown, remainingDepth: number): JsonObject[] {
  if (typeof value !== 'object' || value === null || remainingDepth === 0) return [];
  const node = isJsonObject(value) ? normalizeRecipeNode(value) : null;
  return node
    ? [node]
    : Object.values(value).flatMap((child) => findRecipeNodes(child, remainingDepth - 1));
}

function normalizeRecipeNode(object: JsonObject): JsonObject | null {
  if ('recipe_ingredient' in object) return convertMealieRecipe(object);
  if ('working_time' in object && 'steps' in object) return convertTandoorRecipe(object);
  const hasRecipeType = listValues(object['@type']).some(
    (type) => typeof type === 'string' && RECIPE_TYPE.test(type)
  );
  return hasRecipeType || 'recipeIngredient' in object ? object : null;
}

/** Mealie exports schema.org's properties in snake case. */
function convertMealieRecipe(recipe: JsonObject): JsonObject {
  return Object.fromEntries(
    Object.entries(recipe).map(([key, value]) => [
      key.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase()),
      value,
    ])
  );
}

function convertTandoorRecipe(recipe: JsonObject): JsonObject {
  const steps = listValues(recipe.steps).filter(isJsonObject);
  const ingredients = steps.flatMap((step) => listValues(step.ingredients)).filter(isJsonObject);
  return {
    name: recipe.name,
    description: recipe.description,
    keywords: recipe.keywords,
    url: recipe.source_url,
    recipeYield: recipe.servings,
    prepTime: recipe.working_time,
    cookTime: recipe.waiting_time,
    recipeIngredient: ingredients.map((ingredient) =>
      ingredient.is_header
        ? { title: ingredient.note }
        : { ...ingredient, quantity: ingredient.no_amount ? null : ingredient.amount }
    ),
    recipeInstructions: steps.map((step) => ({ title: step.name, text: step.instruction })),
  };
}
