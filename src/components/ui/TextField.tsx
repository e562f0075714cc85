import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme';
import { BaseInput, type BaseInputProps } from './BaseInput';
import { FieldError } from './FieldError';
import { Text } from './Text';

export interface TextFieldProps extends BaseInputProps {
  label: string;
  hint?: string;
  error?: string;
  prefix?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  hint,
  error,
  prefix,
  containerStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.container, containerStyle]}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <View style={[styles.field, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {prefix ? <Text color="secondary">{prefix}</Text> : null}
        <BaseInput
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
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
