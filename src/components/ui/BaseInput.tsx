import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, MAX_FONT_SCALE, textStyles, useColors } from '../../theme';

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed, borderless `TextInput`. Its container draws the border and the focus indicator. */
export function BaseInput({ style, ...props }: BaseInputProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE.default}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.accent}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    input: {
      flex: 1,
      alignSelf: 'stretch',
      minWidth: 0,
      minHeight: 46,
      paddingHorizontal: 0,
      paddingVertical: 12,
      outlineStyle: 'solid',
      outlineWidth: 0,
      color: colors.ink,
      fontFamily: textStyles.body.fontFamily,
      fontSize: textStyles.body.fontSize,
    },
  })
);
