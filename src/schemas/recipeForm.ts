import { parseQuantity, type ParsedRecipe } from '../parser';
import type { RecipeContent } from '../types/recipe';
import {
  createIngredientRow,
  createStepRow,
  getRowIngredient,
  getRowTimerSeconds,
  type IngredientRow,
  type StepRow,
} from './recipeFormRows';

export interface RecipeFormValues {
  title: string;
  servings: number | null;
  prepMin: string;
  cookMin: string;
  tags: string[];
  /** Typed text that is not yet in `tags`. Saving includes it. */
  tagInput: string;
  ingredients: IngredientRow[];
  steps: StepRow[];
  /** Null keeps the current photo. `fileName` is in the account's photo directory, or null to remove it. */
  photoChange: { fileName: string | null } | null;
}

/** The fields of a recipe that the form edits. */
export type RecipeCard = Omit<RecipeContent, 'language' | 'transcript'>;

export const BLANK_FORM_VALUES: RecipeFormValues = {
  title: '',
  servings: null,
  prepMin: '',
  cookMin: '',
  tags: [],
  tagInput: '',
  ingredients: [],
  steps: [],
  photoChange: null,
};

export const TAG_SEPARATOR_PATTERN = /[,，、،]/;

export function createFormValues(
  card: Pick<ParsedRecipe, keyof RecipeCard>,
  language: string
): RecipeFormValues {
  return {
    ...BLANK_FORM_VALUES,
    title: card.title,
    servings: card.servings,
    prepMin: String(card.prepMin ?? ''),
    cookMin: String(card.cookMin ?? ''),
    tags: card.tags,
    ingredients: card.ingredients.map((ingredient) => createIngredientRow(ingredient, language)),
    steps: card.steps.map(createStepRow),
  };
}

/** Converts valid `values`, and omits their blank rows. */
export function createRecipeCard(values: RecipeFormValues, language: string): RecipeCard {
  return {
    title: values.title.replace(/\s*\n\s*/g, ' '),
    servings: values.servings,
    prepMin: parseQuantity(values.prepMin),
    cookMin: parseQuantity(values.cookMin),
    tags: mergeTags(values.tags, values.tagInput),
    ingredients: values.ingredients
      .filter((row) => row.name !== '')
      .map((row) => ({ id: row.rowId, ...getRowIngredient(row, language) })),
    steps: values.steps
      .filter((row) => row.text !== '')
      .map((row) => ({
        id: row.rowId,
        text: row.text,
        timerSeconds: getRowTimerSeconds(row, language),
      })),
  };
}

/** Appends the comma-separated tags of `input`, except those that differ only in case. */
export function mergeTags(tags: string[], input: string): string[] {
  const mergedTags = [...tags];
  for (const part of input.split(TAG_SEPARATOR_PATTERN)) {
    const newTag = part.replace(/^\s*#/, '').trim();
    const isDuplicate = mergedTags.some((tag) => tag.toLowerCase() === newTag.toLowerCase());
    if (newTag !== '' && !isDuplicate) mergedTags.push(newTag);
  }
  return mergedTags;
}
