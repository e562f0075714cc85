import { z } from 'zod';
import { parseQuantity, parseUnit, type ParsedRecipe } from '../parser';
import type { RecipeContent } from '../types/recipe';
import { LIMITS } from '../utils/limits';
import { countCodePoints } from '../utils/text';
import {
  createIngredientRow,
  createStepRow,
  formatIngredientRow,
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
      .map(({ rowId, quantityText, unitText, name, note, initial }) => ({
        id: rowId,
        quantity:
          quantityText === initial.quantityText
            ? initial.quantity
            : parseQuantity(quantityText, language),
        unit: unitText === initial.unitText ? initial.unit : parseUnit(unitText, language),
        name,
        note: note || null,
      })),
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

export function getTagsError(tags: string[]): string | null {
  if (tags.length > LIMITS.tagCount) return `A recipe can have up to ${LIMITS.tagCount} tags.`;
  if (tags.some((tag) => countCodePoints(tag) > LIMITS.tagLength)) {
    return getLengthMessage('tag', LIMITS.tagLength);
  }
  return null;
}

/** Validates the form and trims its texts. */
export function createRecipeFormSchema(
  language: string
): z.ZodType<RecipeFormValues, RecipeFormValues> {
  return z
    .object({
      title: createTextSchema('title', LIMITS.titleLength).min(1, 'Give your recipe a title.'),
      servings: z.int().min(1).max(LIMITS.servings).nullable(),
      prepMin: minutesSchema,
      cookMin: minutesSchema,
      tags: z.array(z.string()),
      tagInput: z.string(),
      ingredients: z
        .array(createIngredientRowSchema(language))
        .refine((rows) => rows.length <= LIMITS.ingredientCount, {
          path: [LIMITS.ingredientCount, 'name'],
          error: `A recipe can have up to ${LIMITS.ingredientCount} ingredients.`,
        }),
      steps: z.array(stepRowSchema).refine((rows) => rows.length <= LIMITS.stepCount, {
        path: [LIMITS.stepCount, 'text'],
        error: `A recipe can have up to ${LIMITS.stepCount} steps.`,
      }),
      photoChange: z.object({ fileName: z.string().nullable() }).nullable(),
    })
    .superRefine(({ tags, tagInput }, context) => {
      const message = getTagsError(mergeTags(tags, tagInput));
      if (message) context.addIssue({ code: 'custom', path: ['tagInput'], message });
    });
}

const minutesSchema = z
  .string()
  .trim()
  .refine(
    (text) => text === '' || Number.isInteger(parseQuantity(text)),
    'Enter whole minutes, like 45.'
  )
  .refine(
    (text) => (parseQuantity(text) ?? 0) <= LIMITS.durationMinutes,
    `Enter up to ${LIMITS.durationMinutes.toLocaleString('en')} minutes.`
  );

const stepRowSchema = z.object({
  rowId: z.string(),
  text: createTextSchema('step', LIMITS.stepTextLength),
  initial: z.custom<StepRow['initial']>(),
});

function createIngredientRowSchema(language: string): z.ZodType<IngredientRow, IngredientRow> {
  return z
    .object({
      rowId: z.string(),
      quantityText: z.string().trim(),
      unitText: createTextSchema('unit', LIMITS.unitLength),
      name: createTextSchema('name', LIMITS.ingredientNameLength),
      note: createTextSchema('note', LIMITS.ingredientNoteLength),
      initial: z.custom<IngredientRow['initial']>(),
    })
    .refine((row) => row.name !== '' || formatIngredientRow(row) === '', {
      path: ['name'],
      error: 'Name this ingredient, or remove it.',
    })
    .superRefine((row, context) => {
      const message = getQuantityError(row, language);
      if (message) context.addIssue({ code: 'custom', path: ['quantityText'], message });
    });
}

function getQuantityError(
  { quantityText, initial }: IngredientRow,
  language: string
): string | null {
  if (quantityText === '' || quantityText === initial.quantityText) return null;
  const quantity = parseQuantity(quantityText, language);
  if (!quantity) return 'Enter a quantity like 2, 1.5 or 1 1/2. A range can go in the note.';
  if (quantity > LIMITS.quantity)
    return `Enter a quantity up to ${LIMITS.quantity.toLocaleString('en')}.`;
  return null;
}

function createTextSchema(fieldName: string, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength, getLengthMessage(fieldName, maxLength));
}

function getLengthMessage(fieldName: string, maxLength: number): string {
  return `Shorten the ${fieldName} to ${maxLength.toLocaleString('en')} characters.`;
}

const URL_PATTERN = /^https?:\/\/\S+$/i;

export const pasteFormSchema = z.object({
  text: createTextSchema('text', LIMITS.transcriptLength)
    .min(1, 'Paste or type a recipe first.')
    .refine(
      (text) => !URL_PATTERN.test(text),
      'That’s a link. Open it, copy the recipe itself, and paste that here.'
    ),
});
