import type { SyncedRecord, SyncMutation } from '../../types/sync';
import type { SqlExecutor } from '../database/database';
import {
  appendOutboxEntry,
  hasOutboxEntries,
  listRecordOutboxEntries,
} from '../database/outboxRepository';
import { markIdRemoved } from '../database/recordIdRepository';
import { deleteRecord, loadRecord, saveRecord } from '../database/recordRepository';
import type { RecordType } from './recordType';

// Every write of a synced record goes through this module, which keeps one invariant: the local
// record equals the server's last known copy with the record's outbox entries applied in order.

/** Holds the server's copy of each record that has outbox entries and exists on the server. */
export const SERVER_COPIES_TABLE = 'server_copies';

/** Applies `mutation` to the local records and appends it to the outbox. */
export async function enqueueMutation<Item extends SyncedRecord, Mutation extends SyncMutation>(
  transaction: SqlExecutor,
  recordType: RecordType<Item, Mutation>,
  mutation: NoInfer<Mutation>
): Promise<void> {
  const recordIds = [...new Set(recordType.getRecordIds(mutation))];
  for (const id of recordIds) {
    const record = await loadRecord<Item>(transaction, recordType.tableName, id);
    if (record !== null && !(await hasOutboxEntries(transaction, id))) {
      await saveRecord(transaction, SERVER_COPIES_TABLE, record);
    }
    await writeRecord(transaction, recordType, id, recordType.applyMutation(mutation, id, record));
  }
  await appendOutboxEntry(transaction, recordType.name, mutation, recordIds);
}

/** Stores the server's copy of the record `id`, or null if it has none, under the local changes. */
export async function applyServerCopy(
  transaction: SqlExecutor,
  recordType: RecordType,
  id: string,
  serverCopy: SyncedRecord | null
): Promise<void> {
  const entries = await listRecordOutboxEntries(transaction, id);
  if (entries.length > 0 && serverCopy !== null) {
    await saveRecord(transaction, SERVER_COPIES_TABLE, serverCopy);
  } else {
    await deleteRecord(transaction, SERVER_COPIES_TABLE, id);
  }
  const localRecord = entries.reduce(
    (record, entry) => recordType.applyMutation(entry.mutation, id, record),
    serverCopy
  );
  await writeRecord(transaction, recordType, id, localRecord);
}

/** Recomputes the record `id`. Call it once after deleting outbox entries of that record. */
export async function rebuildRecord(
  transaction: SqlExecutor,
  recordType: RecordType,
  id: string
): Promise<void> {
  const serverCopy = await loadRecord(transaction, SERVER_COPIES_TABLE, id);
  await applyServerCopy(transaction, recordType, id, serverCopy);
}

async function writeRecord(
  transaction: SqlExecutor,
  recordType: RecordType,
  id: string,
  record: SyncedRecord | null
): Promise<void> {
  if (record === null) {
    await deleteRecord(transaction, recordType.tableName, id);
    await markIdRemoved(transaction, id);
  } else {
    await saveRecord(transaction, recordType.tableName, record);
    await recordType.indexRecord?.(transaction, record);
  }
}
