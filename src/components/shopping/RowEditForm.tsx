import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { formatIngredientLine, parseIngredientLine } from '../../parser';
import { createItemEditSchema } from '../../schemas/shopping';
import { getErrorMessage } from '../../services/api/errorMessages';
import type { ShoppingItem, ShoppingRow } from '../../types/shopping';
import { Button, FieldError, FormTextField } from '../ui';

interface RowEditFormProps {
  row: ShoppingRow;
  onSave: (editedItems: ShoppingItem[]) => Promise<void>;
  onDone: () => void;
}

/** Has one field per item of `row`, so that each amount stays with its recipe. */
export function RowEditForm({ row, onSave, onDone }: RowEditFormProps): ReactElement {
  // A pull can reorder `row.items` while the form is open, and the fields are bound by index.
  const [items] = useState(row.items);
  const initialLines = items.map((item) => formatIngredientLine(item, item.language));
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(createItemEditSchema(row.language, initialLines)),
    defaultValues: { lines: initialLines },
  });

  const submitForm = handleSubmit(async ({ lines }) => {
    const editedItems = items.flatMap((item, index) => {
      const line = lines[index];
      if (line === undefined || line === initialLines[index]) return [];
      return [{ ...item, ...parseIngredientLine(line, item.language), isEdited: true }];
    });
    try {
      await onSave(editedItems);
      onDone();
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  return (
    <>
      {items.map(({ id, recipeTitle }, index) => (
        <FormTextField
          key={id}
          control={control}
          name={`lines.${index}`}
          label={recipeTitle === null ? 'Amount and item' : `For ${recipeTitle}`}
          autoFocus={index === 0}
          autoCapitalize="none"
          enterKeyHint="done"
          onSubmitEditing={() => submitForm()}
        />
      ))}
      <FieldError message={formState.errors.root?.message} />
      <Button label="Save" isLoading={formState.isSubmitting} onPress={submitForm} />
    </>
  );
}
