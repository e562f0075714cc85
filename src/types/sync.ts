import type { ApiSchemas, ErrorReason } from './api';
import type { Recipe } from './recipe';

export type ChangePage = ApiSchemas['ChangePage'];

export type RecordTypeName = ChangePage['tombstones'][number]['recordType'];

export interface SyncedRecord {
  /** Unique across all scopes and record types. */
  id: string;
  householdId: string | null;
}

export interface SyncMutation {
  mutationId: string;
}

export type NoticeContent =
  /** `recipe` is the version that lost the conflict. */
  | { kind: 'changedElsewhere'; recipe: Recipe }
  /** A later edit on another device overrode this device's deletion. */
  | { kind: 'deletionOverridden'; title: string }
  /** A later change on this device overrode another device's deletion. */
  | { kind: 'deletedElsewhere'; title: string }
  /** The server rejected a mutation. `description` is text for the user. */
  | { kind: 'rolledBack'; description: string; reason: ErrorReason };

export type Notice = NoticeContent & { id: number };

export type RestorableNotice = Extract<Notice, { kind: 'changedElsewhere' }>;

/** The result of the last attempt to sync. */
export interface SyncOutcome {
  /** Whether the attempt ended early, so that the local records may be outdated. */
  isOffline: boolean;
  /** Whether a pull or a mutation got a 5xx. */
  hasServerError: boolean;
}

export interface SyncStatus extends SyncOutcome {
  /** False until this device has pulled every scope once. */
  hasSynced: boolean;
  /** The number of records and photos that wait to be sent. */
  pendingCount: number;
  /** The number of recipes that the server rejected. */
  rejectedCount: number;
  failedPhotoCount: number;
}
