import type { ErrorReason } from '../../types/api';
import type { RecordTypeName, SyncMutation } from '../../types/sync';
import type { SqlExecutor, SqlValue } from './database';
import { countRows, hasRows } from './queries';

export interface OutboxEntry<Mutation extends SyncMutation = SyncMutation> {
  sequence: number;
  recordType: RecordTypeName;
  /** Set if the server rejected the mutation and its record type retained it. */
  rejectionReason: ErrorReason | null;
  mutation: Mutation;
}

type OutboxRow = Omit<OutboxEntry, 'mutation'> & { mutation: string };

async function queryEntries<Mutation extends SyncMutation>(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[]
): Promise<OutboxEntry<Mutation>[]> {
  const rows = await executor.queryRows<OutboxRow>(
    `SELECT sequence, record_type AS recordType, rejection_reason AS rejectionReason, mutation
     FROM outbox ${clauses}`,
    parameters
  );
  return rows.map((row) => ({ ...row, mutation: JSON.parse(row.mutation) }));
}

export async function appendOutboxEntry(
  transaction: SqlExecutor,
  recordType: RecordTypeName,
  mutation: SyncMutation,
  recordIds: string[]
): Promise<void> {
  await transaction.executeStatement('INSERT INTO outbox (record_type, mutation) VALUES (?, ?)', [
    recordType,
    JSON.stringify(mutation),
  ]);
  await transaction.executeStatement(
    `INSERT INTO outbox_records (record_id, sequence)
     SELECT value, (SELECT max(sequence) FROM outbox) FROM json_each(?)`,
    [JSON.stringify(recordIds)]
  );
}

export async function loadNextOutboxEntry(
  executor: SqlExecutor,
  afterSequence: number,
  includesRejected: boolean
): Promise<OutboxEntry | null> {
  const [entry] = await queryEntries(
    executor,
    'WHERE sequence > ? AND (rejection_reason IS NULL OR ?) ORDER BY sequence LIMIT 1',
    [afterSequence, Number(includesRejected)]
  );
  return entry ?? null;
}

/** Lists the entries that change the record `recordId`, oldest first. */
export function listRecordOutboxEntries<Mutation extends SyncMutation>(
  executor: SqlExecutor,
  recordId: string
): Promise<OutboxEntry<Mutation>[]> {
  return queryEntries(
    executor,
    'JOIN outbox_records USING (sequence) WHERE record_id = ? ORDER BY sequence',
    [recordId]
  );
}

export function hasOutboxEntries(executor: SqlExecutor, recordId: string): Promise<boolean> {
  return hasRows(executor, 'SELECT 1 FROM outbox_records WHERE record_id = ?', [recordId]);
}

export function markOutboxEntryRejected(
  executor: SqlExecutor,
  sequence: number,
  reason: ErrorReason
): Promise<void> {
  return executor.executeStatement('UPDATE outbox SET rejection_reason = ? WHERE sequence = ?', [
    reason,
    sequence,
  ]);
}

export function deleteOutboxEntry(executor: SqlExecutor, sequence: number): Promise<void> {
  return executor.executeStatement('DELETE FROM outbox WHERE sequence = ?', [sequence]);
}

export function countOutboxRecords(
  executor: SqlExecutor,
  state: 'pending' | 'rejected'
): Promise<number> {
  return countRows(
    executor,
    `SELECT DISTINCT record_id FROM outbox_records
     WHERE sequence ${state === 'pending' ? 'NOT IN' : 'IN'}
       (SELECT sequence FROM outbox WHERE rejection_reason IS NOT NULL)`
  );
}
