import type { ReactElement } from 'react';
import {
  get,
  useFormState,
  type FieldError as ValidationError,
  type FieldPath,
} from 'react-hook-form';
import type { RecipeFormValues } from '../../schemas/recipeForm';
import { FieldError } from '../ui';

export function FieldErrors({ names }: { names: FieldPath<RecipeFormValues>[] }): ReactElement[] {
  const { errors } = useFormState<RecipeFormValues>({ name: names });
  return names.map((name) => {
    const error = get(errors, name) as ValidationError | undefined;
    return <FieldError key={name} message={error?.message} />;
  });
}
