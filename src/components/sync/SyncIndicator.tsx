import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useSyncStatus } from '../../hooks/sync/useSync';
import { IconButton } from '../ui';
import { summarizeSyncStatus } from './syncSummary';

/** An icon that opens the Sync screen. Hidden while there is nothing to report. */
export function SyncIndicator(): ReactElement | null {
  const { isSynced, icon, color, title } = summarizeSyncStatus(useSyncStatus());
  if (isSynced) return null;
  return (
    <IconButton icon={icon} color={color} label={title} onPress={() => router.navigate('/sync')} />
  );
}
