import type { FieldErrors, FieldPath } from 'react-hook-form';
import type { RowField } from '../../hooks/recipeForm/useRecipeRows';
import type { RecipeFormValues } from '../../schemas/recipeForm';
import { LIMITS } from '../../utils/limits';
import type { RowPosition } from '../../utils/recipeRows';

export const SECTIONS = {
  ingredients: {
    rowName: 'ingredient',
    moveLabel: 'Move to steps',
    maxRowCount: LIMITS.ingredientCount,
  },
  steps: { rowName: 'step', moveLabel: 'Move to ingredients', maxRowCount: LIMITS.stepCount },
};

const INGREDIENT_FIELDS = ['name', 'quantityText', 'unitText', 'note'] as const;

export function getRowFieldPaths({ section, index }: RowPosition): FieldPath<RecipeFormValues>[] {
  if (section === 'steps') return [`steps.${index}.text`];
  return INGREDIENT_FIELDS.map((field) => `ingredients.${index}.${field}` as const);
}

export function findFirstInvalidRow({
  ingredients,
  steps,
}: FieldErrors<RecipeFormValues>): (RowPosition & { field: RowField }) | null {
  const index = ingredients?.findIndex?.(Boolean) ?? -1;
  const field = INGREDIENT_FIELDS.find((name) => ingredients?.[index]?.[name]);
  if (field) return { section: 'ingredients', index, field };

  const stepIndex = steps?.findIndex?.(Boolean) ?? -1;
  return stepIndex >= 0 ? { section: 'steps', index: stepIndex, field: 'text' } : null;
}
