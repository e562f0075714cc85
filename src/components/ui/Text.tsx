import { Children, createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import {
  fontFamilies,
  MAX_FONT_SCALE,
  MAX_FONT_SIZE,
  textStyles,
  useColors,
  type ColorName,
  type TextVariant,
} from '../../theme';

/** The upper bound of the system font scale for every `Text` in a subtree. */
export const MaxFontScaleContext = createContext<number>(MAX_FONT_SCALE.default);

const FRACTION_PATTERN = /([¼½¾]|\d{1,3} \d\/\d+)/;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'ink',
  align,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const maxFontScale = useContext(MaxFontScaleContext);
  const textStyle = textStyles[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxFontScale, MAX_FONT_SIZE / textStyle.fontSize)}
      style={[textStyle, { color: colors[color], textAlign: align }, style]}
      {...props}
    >
      {textStyle.fontFamily === fontFamilies.body ? styleFractions(children) : children}
    </NativeText>
  );
}

/** Sets fractions in the system font: in Shanti, both "1½" and "1 1/2" look like "11/2". */
function styleFractions(node: ReactNode): ReactNode {
  if (Array.isArray(node)) return Children.map(node, styleFractions);
  if (typeof node !== 'string' || !FRACTION_PATTERN.test(node)) return node;
  return node.split(FRACTION_PATTERN).map((part, index) =>
    FRACTION_PATTERN.test(part) ? (
      <NativeText key={index} style={styles.fraction}>
        {part}
      </NativeText>
    ) : (
      part
    )
  );
}

const styles = StyleSheet.create({
  fraction: { fontFamily: 'System' },
});
