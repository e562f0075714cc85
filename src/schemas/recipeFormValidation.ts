import { z } from 'zod';
import { parseQuantity } from '../parser';
import { LIMITS } from '../utils/limits';
import { countCodePoints } from '../utils/text';
import { mergeTags, type RecipeFormValues } from './recipeForm';
import {
  formatIngredientRow,
  getRowIngredient,
  type IngredientRow,
  type StepRow,
} from './recipeFormRows';
import { createTextSchema, formatLengthMessage } from './text';

export function getTagsError(tags: string[]): string | null {
  if (tags.length > LIMITS.tagCount) return `A recipe can have up to ${LIMITS.tagCount} tags.`;
  if (tags.some((tag) => countCodePoints(tag) > LIMITS.tagLength)) {
    return formatLengthMessage('tag', LIMITS.tagLength);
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
      note: z.string().trim(),
      initial: z.custom<IngredientRow['initial']>(),
    })
    .refine((row) => row.name !== '' || formatIngredientRow(row) === '', {
      path: ['name'],
      error: 'Name this ingredient, or remove it.',
    })
    .refine(
      (row) =>
        countCodePoints(getRowIngredient(row, language).note ?? '') <= LIMITS.ingredientNoteLength,
      { path: ['note'], error: formatLengthMessage('note', LIMITS.ingredientNoteLength) }
    )
    .superRefine((row, context) => {
      const message = getQuantityError(row, language);
      if (message) context.addIssue({ code: 'custom', path: ['quantityText'], message });
    });
}

function getQuantityError(row: IngredientRow, language: string): string | null {
  if (row.quantityText === '' || row.quantityText === row.initial.quantityText) return null;
  const { quantity } = getRowIngredient(row, language);
  if (!quantity) return 'Enter a quantity like 2, 2-3, 1.5 or 3/4.';
  if (quantity > LIMITS.quantity) {
    return `Enter a quantity up to ${LIMITS.quantity.toLocaleString('en')}.`;
  }
  return null;
}
