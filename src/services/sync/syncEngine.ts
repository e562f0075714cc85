import type { ChangePage, SyncOutcome } from '../../types/sync';
import { hasErrorReason } from '../api/apiError';
import type { SqlExecutor } from '../database/database';
import { clearUploadFailures } from '../database/localPhotoRepository';
import { loadSetting, saveSetting } from '../database/settingsRepository';
import { downloadPhotos } from '../photos/downloadPhotos';
import type { PhotoContext } from '../photos/photoTransfers';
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
  onSyncAttempt(outcome: SyncOutcome): void;
}

/** Uploads and downloads have their own loops, so that a slow transfer never delays records. */
export function createSyncEngine(
  context: SyncContext & PhotoContext,
  listener: SyncListener
): SyncEngine {
  const { database } = context;
  const recordLoop = createRetryLoop(runSyncCycle);
  const uploadLoop = createRetryLoop((signal) =>
    uploadPhotos(context, signal, { onUpload: handleUpload, onFailure: reportChange })
  );
  const downloadLoop = createRetryLoop((signal) => downloadPhotos(context, signal, reportChange));
  /** The result of `getResendKey` when the rejected mutations were last resent. */
  let lastResendKey: string | null = null;
  let shouldCheckDownloads = true;

  function reportChange(): void {
    void listener.onChange();
  }

  function handleRecordChange(): void {
    shouldCheckDownloads = true;
    reportChange();
  }

  function handleUpload(): void {
    reportChange();
    void recordLoop.runTask();
  }

  async function runSyncCycle(): Promise<void> {
    const isPushComplete = await pushAndPull().catch((error: unknown) => {
      const hasServerError = hasErrorReason(error, 'server_error');
      listener.onSyncAttempt({ isOffline: true, hasServerError });
      throw error;
    });
    listener.onSyncAttempt({ isOffline: false, hasServerError: !isPushComplete });

    void uploadLoop.runTask();
    if (shouldCheckDownloads) {
      shouldCheckDownloads = false;
      void downloadLoop.runTask();
    }
    if (!isPushComplete) {
      throw new Error('A mutation got a 5xx response and needs a retry.');
    }
  }

  /** Returns false if a mutation got a 5xx. */
  async function pushAndPull(): Promise<boolean> {
    let isPushComplete = await pushMutations(context, handleRecordChange, {
      includesRejected: false,
      skipsFailures: false,
    });

    const resendKey = getResendKey(await pullChanges(context, handleRecordChange));
    if (!(await loadSetting(database, 'hasSynced'))) {
      await saveSetting(database, 'hasSynced', true);
      await listener.onChange();
    }

    // The pull succeeded, so a repeated 5xx is specific to its mutation and not an outage.
    const includesRejected = resendKey !== lastResendKey;
    if (includesRejected || !isPushComplete) {
      isPushComplete = await pushMutations(context, handleRecordChange, {
        includesRejected,
        skipsFailures: true,
      });
    }
    if (isPushComplete && includesRejected) {
      lastResendKey = resendKey;
    }
    return isPushComplete;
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
      handleRecordChange();
      lastResendKey = null;
      await recordLoop.runTask();
    },
    stop() {
      recordLoop.stop();
      uploadLoop.stop();
      downloadLoop.stop();
    },
  };
}

/** Changes whenever the cause of a rejection may have ended: the tier, household or recipe count. */
function getResendKey({ user, household, cursor }: ChangePage): string {
  return JSON.stringify([user.tier, household?.id, cursor]);
}
