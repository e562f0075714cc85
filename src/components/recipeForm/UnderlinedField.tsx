import { useState, type ReactElement } from 'react';
import { useController, type FieldPathByValue } from 'react-hook-form';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { RecipeFormValues } from '../../schemas/recipeForm';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { BaseInput, Text, type BaseInputProps } from '../ui';

interface UnderlinedInputProps extends BaseInputProps {
  label: string;
  isInvalid?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
}

/** An input with a caption above it and a line below it. */
export function UnderlinedInput({
  label,
  isInvalid,
  containerStyle,
  style,
  onFocus,
  ...inputProps
}: UnderlinedInputProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={containerStyle}>
      <Text aria-hidden variant="caption" color={isInvalid ? 'danger' : 'secondary'}>
        {label}
      </Text>
      <View style={[styles.line, isFocused && styles.focusedLine, isInvalid && styles.invalidLine]}>
        <BaseInput
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, style]}
          {...inputProps}
        />
      </View>
    </View>
  );
}

interface UnderlinedFieldProps extends UnderlinedInputProps {
  name: FieldPathByValue<RecipeFormValues, string>;
}

/** An `UnderlinedInput` bound to the form. `FieldErrors` displays its error, at the parent's width. */
export function UnderlinedField({ name, ...inputProps }: UnderlinedFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<RecipeFormValues, typeof name>({ name });
  return (
    <UnderlinedInput
      ref={ref}
      value={value}
      onChangeText={onChange}
      isInvalid={fieldState.invalid}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    line: {
      flexDirection: 'row',
      paddingBottom: 1,
      borderBottomWidth: 1,
      borderColor: colors.secondary,
    },
    focusedLine: { paddingBottom: 0, borderBottomWidth: 2, borderColor: colors.ink },
    invalidLine: { borderColor: colors.danger },
    input: { minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.xs },
  })
);
