import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSyncStatus } from '../../hooks/sync/useSync';
import { spacing } from '../../theme';
import { Card, Icon, Text } from '../ui';
import { summarizeSyncStatus } from './syncSummary';

export function SyncStatusCard(): ReactElement {
  const { icon, color, title, description } = summarizeSyncStatus(useSyncStatus());
  return (
    <Card aria-live="polite" style={styles.card}>
      <Icon name={icon} color={color} size={40} />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="secondary" align="center">
        {description}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs },
});
