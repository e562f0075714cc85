import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { createThemedStyles, spacing } from '../../theme';
import { ErrorState } from '../ui';

/** Replaces the root layout after a render error, so it must not use that layout's providers. */
export function RootErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <ErrorState
        message="Your saved recipes are safe. If this keeps happening, restart Tellspoon."
        onRetry={retry}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    screen: { backgroundColor: colors.background },
    content: { flexGrow: 1, paddingVertical: spacing.xl },
  })
);
