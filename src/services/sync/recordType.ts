import type { ErrorReason } from '../../types/api';
import type { ChangePage, RecordTypeName, SyncedRecord, SyncMutation } from '../../types/sync';
import type { ApiClient } from '../api/client';
import type { Database, SqlExecutor } from '../database/database';

export interface SyncContext {
  userId: string;
  api: ApiClient;
  database: Database;
}

export interface MutationResult<Item extends SyncedRecord = SyncedRecord> {
  /** The records that exist on the server now, among those that the mutation names. */
  records: Item[];
}

/** Describes how one kind of record syncs. `recordTypes.ts` lists the implementations. */
export interface RecordType<
  Item extends SyncedRecord = SyncedRecord,
  Mutation extends SyncMutation = SyncMutation,
  Result extends MutationResult<Item> = MutationResult<Item>,
> {
  name: RecordTypeName;
  /** A table with the columns `id` (unique), `household_id` (indexed) and `data`. */
  tableName: string;
  selectRecords(page: ChangePage): Item[];
  /** Returns the ids of all records that `mutation` can create, change or delete. */
  getRecordIds(mutation: Mutation): string[];
  /** Returns the ids of other records whose earlier mutations must reach the server first. */
  getDependencyIds?(mutation: Mutation): string[];
  /** Returns the record `id` as it is after `mutation`. Null means that it does not exist. */
  applyMutation(mutation: Mutation, id: string, record: Item | null): Item | null;
  sendMutation(context: SyncContext, mutation: Mutation): Promise<Result>;
  /** Runs in the transaction that stores `result`, while `mutation` is still in the outbox. */
  handleAcceptance?(transaction: SqlExecutor, mutation: Mutation, result: Result): Promise<void>;
  /** Decides whether a rejected mutation stays applied for a retry, or is rolled back. */
  handleRejection(
    transaction: SqlExecutor,
    mutation: Mutation,
    reason: ErrorReason
  ): Promise<'retain' | 'rollBack'>;
  /** Updates the tables that derive from `record`, after each write of it. */
  indexRecord?(transaction: SqlExecutor, record: Item): Promise<void>;
}
