import type { SyncOutcome, SyncStatus } from '../../types/sync';
import type { SqlExecutor } from '../database/database';
import { countFailedUploads, countPendingUploads } from '../database/localPhotoRepository';
import { countOutboxRecords } from '../database/outboxRepository';
import { loadSetting } from '../database/settingsRepository';

export type StoredSyncStatus = Omit<SyncStatus, keyof SyncOutcome>;

export async function loadSyncStatus(executor: SqlExecutor): Promise<StoredSyncStatus> {
  return {
    hasSynced: (await loadSetting(executor, 'hasSynced')) ?? false,
    pendingCount:
      (await countOutboxRecords(executor, 'pending')) + (await countPendingUploads(executor)),
    rejectedCount: await countOutboxRecords(executor, 'rejected'),
    failedPhotoCount: await countFailedUploads(executor),
  };
}
