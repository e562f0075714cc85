import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme';
import { BaseInput, type BaseInputProps } from './BaseInput';
import { FieldError } from './FieldError';
import { Text } from './Text';

export interface TextFieldProps extends BaseInputProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  prefix?: string;
  suffix?: string;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  prefix,
  suffix,
  containerStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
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
        {suffix ? <Text color="secondary">{suffix}</Text> : null}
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
