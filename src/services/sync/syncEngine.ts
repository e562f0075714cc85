import type { ChangePage } from '../../types/sync';
import type { SqlExecutor } from '../database/database';
import { clearUploadFailures } from '../database/localPhotoRepository';
import { loadSetting, saveSetting } from '../database/settingsRepository';
import type { FileDirectory } from '../device/fileStorage';
import { uploadPhotos } from '../photos/uploadPhotos';
import { pullChanges } from './pullChanges';
import { pushMutations } from './pushMutations';
import type { SyncContext } from './recordType';
import { createRetryLoop } from './retryLoop';

export interface SyncEngine {
  /** Runs `task` in a transaction, reports the change to the app, and starts a sync. */
  commitChanges<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  /** Pushes, then pulls. Never rejects: a failed attempt is retried with backoff. */
  syncRecords(): Promise<void>;
  /** Like `syncRecords`, but also resends rejected mutations and photos. */
  retryRejected(): Promise<void>;
  stop(): void;
}

export interface SyncListener {
  /** Called after the database has changed. Must not reject. */
  onChange(): Promise<void>;
  onSyncAttempt(hasSucceeded: boolean): void;
}

/** Photos have their own loop, so that a slow upload never delays text. */
export function createSyncEngine(
  context: SyncContext & { photoDirectory: FileDirectory },
  listener: SyncListener
): SyncEngine {
  const { database } = context;
  const recordLoop = createRetryLoop(runSyncCycle);
  const photoLoop = createRetryLoop(runUploadCycle);
  let shouldResendRejected = false;
  let lastAccessKey: string | null = null;

  const reportChange = (): void => void listener.onChange();

  async function runSyncCycle(): Promise<void> {
    try {
      await pushAndPull();
    } catch (error) {
      listener.onSyncAttempt(false);
      throw error;
    }
    listener.onSyncAttempt(true);
    void photoLoop.runTask();
  }

  async function pushAndPull(): Promise<void> {
    const includesRejected = shouldResendRejected;
    shouldResendRejected = false;
    await pushMutations(context, { includesRejected, onChange: reportChange });

    const accessKey = getAccessKey(await pullChanges(context, reportChange));
    if (!(await loadSetting(database, 'hasSynced'))) {
      await saveSetting(database, 'hasSynced', true);
      await listener.onChange();
    }
    if (accessKey !== lastAccessKey) {
      await pushMutations(context, { includesRejected: true, onChange: reportChange });
      lastAccessKey = accessKey;
    }
  }

  function runUploadCycle(): Promise<void> {
    return uploadPhotos(context, {
      onUpload() {
        reportChange();
        void recordLoop.runTask();
      },
      onFailure: reportChange,
    });
  }

  return {
    async commitChanges(task) {
      const result = await database.runTransaction(task);
      await listener.onChange();
      void recordLoop.runTask();
      return result;
    },
    syncRecords: recordLoop.runTask,
    async retryRejected() {
      await clearUploadFailures(database);
      reportChange();
      shouldResendRejected = true;
      await recordLoop.runTask();
    },
    stop() {
      recordLoop.stop();
      photoLoop.stop();
    },
  };
}

/** Changes whenever the cause of a rejection may have ended: the tier, household or recipe count. */
function getAccessKey({ user, household, cursor }: ChangePage): string {
  return JSON.stringify([user.tier, household?.id, cursor]);
}
