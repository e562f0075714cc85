import type { ReactElement } from 'react';
import { get, useFormState, type FieldPath } from 'react-hook-form';
import type { RecipeFormValues } from '../../schemas/recipeForm';
import { FieldError } from '../ui';

export function FieldErrors({ names }: { names: FieldPath<RecipeFormValues>[] }): ReactElement[] {
  const { errors } = useFormState<RecipeFormValues>({ name: names });
  return names.map((name) => <FieldError key={name} message={get(errors, name)?.message} />);
}
