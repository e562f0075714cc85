import type { ErrorReason } from '../../types/api';
import { isRejection } from '../api/apiError';
import type { SqlExecutor } from '../database/database';
import {
  deleteOutboxEntry,
  loadNextOutboxEntry,
  markOutboxEntryRejected,
  type OutboxEntry,
} from '../database/outboxRepository';
import { applyServerCopy, rebuildRecord } from './localRecords';
import type { MutationResult, SyncContext } from './recordType';
import { getRecordType } from './recordTypes';

interface PushOptions {
  includesRejected: boolean;
  onChange: () => void;
}

/** Sends the outbox in order. Throws at the first failure that is not a rejection. */
export async function pushMutations(
  context: SyncContext,
  { includesRejected, onChange }: PushOptions
): Promise<void> {
  let entry = await loadNextOutboxEntry(context.database, 0, includesRejected);
  while (entry !== null) {
    await pushEntry(context, entry);
    onChange();
    entry = await loadNextOutboxEntry(context.database, entry.sequence, includesRejected);
  }
}

async function pushEntry(context: SyncContext, entry: OutboxEntry): Promise<void> {
  const { database } = context;
  try {
    const result = await getRecordType(entry.recordType).sendMutation(context, entry.mutation);
    await database.runTransaction((transaction) => acceptEntry(transaction, entry, result));
  } catch (error) {
    if (!isRejection(error)) {
      throw error;
    }
    await database.runTransaction((transaction) => rejectEntry(transaction, entry, error.reason));
  }
}

async function acceptEntry(
  transaction: SqlExecutor,
  entry: OutboxEntry,
  result: MutationResult
): Promise<void> {
  const recordType = getRecordType(entry.recordType);
  await recordType.handleAcceptance?.(transaction, entry.mutation, result);
  await deleteOutboxEntry(transaction, entry.sequence);

  const recordsById = new Map(result.records.map((record) => [record.id, record]));
  for (const id of new Set(recordType.getRecordIds(entry.mutation))) {
    await applyServerCopy(transaction, recordType, id, recordsById.get(id) ?? null);
  }
}

async function rejectEntry(
  transaction: SqlExecutor,
  entry: OutboxEntry,
  reason: ErrorReason
): Promise<void> {
  const recordType = getRecordType(entry.recordType);
  if ((await recordType.handleRejection(transaction, entry.mutation, reason)) === 'retain') {
    await markOutboxEntryRejected(transaction, entry.sequence, reason);
    return;
  }
  await deleteOutboxEntry(transaction, entry.sequence);
  for (const id of new Set(recordType.getRecordIds(entry.mutation))) {
    await rebuildRecord(transaction, recordType, id);
  }
}
