import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Text, type TextProps } from './Text';

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  segments: readonly { text: string; isMatch: boolean }[];
}

export function HighlightedText({ segments, ...textProps }: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  return (
    <Text {...textProps}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <NativeText key={index} testID="highlight" style={styles.highlight}>
            {text}
          </NativeText>
        ) : (
          text
        )
      )}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    highlight: { backgroundColor: colors.highlight, color: colors.ink },
  })
);
