import type { ErrorReason } from '../../types/api';
import { hasErrorReason, isRejection } from '../api/apiError';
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
  /** Whether to continue after a 5xx with the entries that do not depend on the failed one. */
  skipsFailures: boolean;
}

/**
 * Sends the outbox in order. Returns false if an entry got a 5xx and so stays in the outbox.
 * Throws at any other failure that is not a rejection.
 */
export async function pushMutations(
  context: SyncContext,
  onChange: () => void,
  { includesRejected, skipsFailures }: PushOptions
): Promise<boolean> {
  const blockedRecordIds = new Set<string>();
  let entry = await loadNextOutboxEntry(context.database, 0, includesRejected);
  while (entry !== null) {
    if (!isEntryBlocked(entry, blockedRecordIds) && (await pushEntry(context, entry))) {
      onChange();
    } else if (skipsFailures) {
      getEntryRecordIds(entry).forEach((id) => blockedRecordIds.add(id));
    } else {
      return false;
    }
    entry = await loadNextOutboxEntry(context.database, entry.sequence, includesRejected);
  }
  return blockedRecordIds.size === 0;
}

function getEntryRecordIds({ recordType, mutation }: OutboxEntry): Set<string> {
  return new Set(getRecordType(recordType).getRecordIds(mutation));
}

function isEntryBlocked(entry: OutboxEntry, blockedRecordIds: Set<string>): boolean {
  const dependencyIds = getRecordType(entry.recordType).getDependencyIds?.(entry.mutation) ?? [];
  return [...getEntryRecordIds(entry), ...dependencyIds].some((id) => blockedRecordIds.has(id));
}

/** Returns false if the server responded with a 5xx. */
async function pushEntry(context: SyncContext, entry: OutboxEntry): Promise<boolean> {
  const { database } = context;
  try {
    const result = await getRecordType(entry.recordType).sendMutation(context, entry.mutation);
    await database.runTransaction((transaction) => acceptEntry(transaction, entry, result));
  } catch (error) {
    if (hasErrorReason(error, 'server_error')) {
      return false;
    }
    if (!isRejection(error)) {
      throw error;
    }
    await database.runTransaction((transaction) => rejectEntry(transaction, entry, error.reason));
  }
  return true;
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
  for (const id of getEntryRecordIds(entry)) {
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
  for (const id of getEntryRecordIds(entry)) {
    await rebuildRecord(transaction, recordType, id);
  }
}
