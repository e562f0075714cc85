import type { ColorName } from '../../theme';
import type { SyncStatus } from '../../types/sync';
import { formatCount } from '../../utils/formatCount';
import type { IconName } from '../ui';

interface SyncSummary {
  isSynced: boolean;
  icon: IconName;
  color: ColorName;
  title: string;
  description: string;
}

/** Describes the most severe condition in the status. */
export function summarizeSyncStatus({
  isOffline,
  hasServerError,
  hasSynced,
  pendingCount,
  rejectedCount,
  failedPhotoCount,
}: SyncStatus): SyncSummary {
  const failedCount = rejectedCount + failedPhotoCount;
  if (failedCount > 0) {
    return {
      isSynced: false,
      icon: 'alert-circle-outline',
      color: 'danger',
      title: `${formatCount(failedCount, 'change')} didn’t sync`,
      description: 'Nothing is lost. Everything is still saved on this phone.',
    };
  }
  if (hasServerError) {
    return {
      isSynced: false,
      icon: 'alert-circle-outline',
      color: 'secondary',
      title: 'Syncing is delayed',
      description:
        'Tellspoon is having trouble and keeps trying. Your changes are saved on this phone.',
    };
  }
  if (pendingCount > 0) {
    return {
      isSynced: false,
      icon: isOffline ? 'cloud-offline-outline' : 'cloud-upload-outline',
      color: 'secondary',
      title: `${formatCount(pendingCount, 'change')} waiting to sync`,
      description: 'Saved on this phone. Syncing happens by itself whenever you’re online.',
    };
  }
  if (isOffline) {
    return {
      isSynced: false,
      icon: 'cloud-offline-outline',
      color: 'secondary',
      title: 'You’re offline',
      description: 'Your cookbook still works. Changes from elsewhere arrive once you’re online.',
    };
  }
  if (!hasSynced) {
    return {
      isSynced: false,
      icon: 'cloud-download-outline',
      color: 'secondary',
      title: 'Getting your recipes',
      description: 'They appear in your cookbook as they arrive.',
    };
  }
  return {
    isSynced: true,
    icon: 'cloud-done-outline',
    color: 'success',
    title: 'Everything is synced',
    description: 'Your recipes are saved on this phone and in your account.',
  };
}
