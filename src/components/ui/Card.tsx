import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme';

interface CardProps extends ViewProps {
  hasPadding?: boolean;
}

export function Card({ hasPadding = true, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, hasPadding && styles.padded, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    card: {
      overflow: 'hidden',
      borderWidth: 1,
      borderRadius: radius.lg,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    padded: { gap: spacing.sm, padding: spacing.md },
  })
);
