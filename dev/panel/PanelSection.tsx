import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../src/components/ui';
import { spacing } from '../../src/theme';

interface Props {
  title: string;
  children: ReactNode;
}

export function PanelSection({ title, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <Text variant="heading">{title}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
