import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, type TextInputChangeEvent } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';
import {
  createThemedStyles,
  MAX_FONT_SCALE,
  radius,
  spacing,
  textStyles,
  useColors,
} from '../../theme';
import { LIMITS } from '../../utils/limits';

const CODE_LENGTH = LIMITS.signInCodeLength;
const CODE_PATTERN = new RegExp(`\\d{${CODE_LENGTH}}(?!\\d)`);

interface CodeFieldProps {
  /** The cells are cleared when this becomes true. */
  isRejected: boolean;
  onChange: (code: string) => void;
}

/**
 * One cell per digit. A code that is pasted or autofilled into any cell fills them all.
 * The library is patched, because it throws on Backspace in a cell that follows an unused one.
 */
export function CodeField({ isRejected, onChange }: CodeFieldProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const inputRef = useRef<OtpTextInput>(null);
  const codeRef = useRef('');

  useEffect(() => {
    if (isRejected) {
      inputRef.current?.clear();
    }
  }, [isRejected]);

  function handleTextChange(text: string): void {
    const code = text.replace(/\D/g, '');
    if (code !== codeRef.current) {
      codeRef.current = code;
      onChange(code);
    }
  }

  function distributeCellText(cellText: string): void {
    if (!/^\d?$/.test(cellText)) {
      inputRef.current?.setValue(findCode(cellText) ?? codeRef.current.slice(0, CODE_LENGTH));
    }
  }

  // The library discards text that is not alphanumeric, such as "123 456", without a callback.
  function handleNativeChange({ nativeEvent: { text } }: TextInputChangeEvent): void {
    if (/[^a-z0-9]/i.test(text)) {
      distributeCellText(text);
    }
  }

  return (
    <OtpTextInput
      ref={inputRef}
      aria-label="Code digit"
      autoFocus
      autoComplete="one-time-code"
      keyboardType="number-pad"
      inputCount={CODE_LENGTH}
      // Overrides the library's limit of one character, which truncates a pasted code.
      maxLength={undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
      tintColor={isRejected ? colors.danger : colors.ink}
      offTintColor={isRejected ? colors.danger : colors.secondary}
      containerStyle={styles.cells}
      textInputStyle={styles.cell}
      handleTextChange={handleTextChange}
      handleCellTextChange={distributeCellText}
      onChange={handleNativeChange}
    />
  );
}

function findCode(text: string): string | undefined {
  return CODE_PATTERN.exec(text.replace(/[\s-]/g, ''))?.[0];
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    cells: { gap: spacing.xs },
    cell: {
      flex: 1,
      minWidth: 0,
      maxWidth: 54,
      height: 60,
      margin: 0,
      borderWidth: 1,
      borderRadius: radius.md,
      outlineStyle: 'solid',
      outlineWidth: 0,
      backgroundColor: colors.surface,
      color: colors.ink,
      fontFamily: textStyles.body.fontFamily,
      fontSize: textStyles.title.fontSize,
      fontWeight: 'normal',
    },
  })
);
