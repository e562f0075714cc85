import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useShoppingActions } from '../../hooks/shopping/useShoppingActions';
import { useShoppingRows } from '../../hooks/shopping/useShoppingRows';
import { useDiscardConfirmation } from '../../hooks/ui/useDiscardConfirmation';
import { createTypedItemsSchema } from '../../schemas/shopping';
import { getErrorMessage } from '../../services/api/errorMessages';
import { parseTypedItems } from '../../services/shopping/typedItems';
import { createThemedStyles, radius, spacing } from '../../theme';
import { showToast } from '../../utils/toast';
import { BaseInput, FieldError, IconButton } from '../ui';

interface TypedItemsFormProps {
  householdId: string | null;
  language: string;
}

const MAX_NAMES_IN_TOAST = 3;

export function TypedItemsForm({ householdId, language }: TypedItemsFormProps): ReactElement {
  const styles = useStyles();
  const { data: rows = [] } = useShoppingRows(householdId);
  const { saveItems } = useShoppingActions(householdId);
  const { control, handleSubmit, setValue, setError, clearErrors } = useForm({
    resolver: zodResolver(createTypedItemsSchema(language)),
    defaultValues: { text: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control, name: 'text' });
  useDiscardConfirmation(field.value.trim() !== '');

  const submitForm = handleSubmit(async ({ text }) => {
    const listLanguages = rows.map((row) => row.language);
    const items = parseTypedItems(text, language, listLanguages);
    // Clearing before the write preserves whatever is typed while the write is pending.
    setValue('text', '');
    try {
      await saveItems(items);
      const names = items.map(({ name }) => name).join(', ');
      showToast(`Added ${items.length > MAX_NAMES_IN_TOAST ? `${items.length} items` : names}`);
    } catch (error) {
      setValue('text', text);
      setError('text', { message: getErrorMessage(error) });
    }
  });

  function changeText(text: string): void {
    clearErrors();
    field.onChange(text);
    // A final line break is equivalent to the return key.
    if (text.endsWith('\n')) void submitForm();
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.field}>
          <BaseInput
            aria-label="Add items"
            placeholder="Add milk, 2 lemons…"
            value={field.value}
            onChangeText={changeText}
            onSubmitEditing={() => field.value !== '' && submitForm()}
            // A single-line input would replace the line breaks of a pasted list with spaces.
            multiline
            submitBehavior={field.value === '' ? 'blurAndSubmit' : 'submit'}
            enterKeyHint="done"
            autoCapitalize="none"
            style={styles.input}
          />
        </View>
        <IconButton
          icon="add"
          label="Add to list"
          variant="primary"
          size={48}
          onPress={submitForm}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
    input: { maxHeight: 112 },
    field: {
      flex: 1,
      flexDirection: 'row',
      paddingHorizontal: spacing.md,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderRadius: radius.xl,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
  })
);
