import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, spacing, useTints } from '../../theme';
import { EMPTY_STATE_DRAWINGS } from './emptyStateDrawings';
import { LineDrawing } from './LineDrawing';
import { Text } from './Text';

interface EmptyStateProps {
  drawing: keyof typeof EMPTY_STATE_DRAWINGS;
  title: string;
  message?: string;
  /** Buttons, stacked below the message. */
  children?: ReactNode;
}

const MAX_DRAWING_SIZE = 128;

export function EmptyState({ drawing, title, message, children }: EmptyStateProps): ReactElement {
  const tints = useTints();
  const { height: windowHeight } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <View aria-hidden style={[styles.drawing, { backgroundColor: tints.yellow }]}>
        <LineDrawing
          drawing={EMPTY_STATE_DRAWINGS[drawing]}
          size={Math.min(MAX_DRAWING_SIZE, windowHeight * 0.15)}
        />
      </View>
      <Text role="heading" variant="title" align="center" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="secondary" align="center" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  drawing: { marginBottom: spacing.sm, padding: spacing.md, borderRadius: radius.pill },
  text: { width: '100%', maxWidth: 320 },
  actions: { gap: spacing.sm, width: '100%', maxWidth: 280, marginTop: spacing.md },
});
