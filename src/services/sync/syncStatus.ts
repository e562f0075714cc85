import type { SyncStatus } from '../../types/sync';
import type { SqlExecutor } from '../database/database';
import { countFailedUploads, countPendingUploads } from '../database/localPhotoRepository';
import { countNotices } from '../database/noticeRepository';
import { countOutboxRecords } from '../database/outboxRepository';
import { loadSetting } from '../database/settingsRepository';

export type SyncActivity = Pick<SyncStatus, 'isSyncing' | 'isOffline'>;

export type StoredSyncStatus = Omit<SyncStatus, keyof SyncActivity>;

export async function loadSyncStatus(executor: SqlExecutor): Promise<StoredSyncStatus> {
  return {
    hasSynced: (await loadSetting(executor, 'hasSynced')) ?? false,
    pendingCount:
      (await countOutboxRecords(executor, 'pending')) + (await countPendingUploads(executor)),
    rejectedCount: await countOutboxRecords(executor, 'rejected'),
    failedPhotoCount: await countFailedUploads(executor),
    noticeCount: await countNotices(executor),
  };
}
