import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme';
import { BaseInput, type BaseInputProps } from './BaseInput';
import { FieldError } from './FieldError';
import { Text } from './Text';

export interface TextFieldProps extends Omit<BaseInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  hint?: string;
  error?: string;
  prefix?: string;
}

export function TextField({
  label,
  hint,
  error,
  prefix,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.container}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <View style={[styles.field, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {prefix ? <Text color="secondary">{prefix}</Text> : null}
        <BaseInput
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="bodySmall" color="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    container: { gap: spacing.xs },
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: 12,
      borderWidth: 1,
      borderRadius: radius.md,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    focused: {
      borderColor: colors.ink,
      outlineColor: colors.ink,
      outlineStyle: 'solid',
      outlineWidth: 1,
    },
    invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  })
);
