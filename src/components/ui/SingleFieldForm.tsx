import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { getErrorMessage } from '../../services/api/errorMessages';
import { spacing } from '../../theme';
import { Button } from './Button';
import { FormTextField } from './FormTextField';
import type { TextFieldProps } from './TextField';

interface SingleFieldFormProps extends Omit<TextFieldProps, 'ref'> {
  schema: z.ZodType<string, string>;
  submitLabel: string;
  /** Receives the output of `schema`. A rejection is shown as the field's error. */
  onSubmit: (value: string) => Promise<unknown>;
}

export function SingleFieldForm({
  schema,
  submitLabel,
  onSubmit,
  defaultValue = '',
  ...fieldProps
}: SingleFieldFormProps): ReactElement {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(z.object({ value: schema })),
    defaultValues: { value: defaultValue },
  });

  const submitForm = handleSubmit(async ({ value }) => {
    try {
      await onSubmit(value);
    } catch (error) {
      setError('value', { message: getErrorMessage(error) });
    }
  });

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="value"
        enterKeyHint="done"
        onSubmitEditing={formState.isSubmitting ? undefined : () => submitForm()}
        {...fieldProps}
      />
      <Button label={submitLabel} isLoading={formState.isSubmitting} onPress={submitForm} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
