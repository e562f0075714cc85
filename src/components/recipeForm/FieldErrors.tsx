import type { ReactElement } from 'react';
import { useFormContext, useFormState, type FieldPath } from 'react-hook-form';
import type { RecipeFormValues } from '../../schemas/recipeForm';
import { FieldError } from '../ui';

export function FieldErrors({ names }: { names: FieldPath<RecipeFormValues>[] }): ReactElement[] {
  const { getFieldState } = useFormContext<RecipeFormValues>();
  const formState = useFormState<RecipeFormValues>();
  return names.map((name) => (
    <FieldError key={name} message={getFieldState(name, formState).error?.message} />
  ));
}
