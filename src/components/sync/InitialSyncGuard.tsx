import type { ReactElement } from 'react';
import { useRetrySync, useSyncStatus } from '../../hooks/sync/useSync';
import { ErrorState } from '../ui';

interface InitialSyncGuardProps {
  skeleton: ReactElement;
  offlineMessage: string;
  children: ReactElement;
}

/** Defers an empty state until the first pull completes: the server may still have records. */
export function InitialSyncGuard({
  skeleton,
  offlineMessage,
  children,
}: InitialSyncGuardProps): ReactElement {
  const { hasSynced, isOffline, hasServerError } = useSyncStatus();
  const syncMutation = useRetrySync();
  if (hasSynced) return children;
  if (!isOffline) return skeleton;
  return (
    <ErrorState
      isOffline={!hasServerError}
      message={hasServerError ? undefined : offlineMessage}
      isRetrying={syncMutation.isPending}
      onRetry={syncMutation.mutate}
    />
  );
}
