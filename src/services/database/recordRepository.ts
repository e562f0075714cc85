import type { SyncedRecord } from '../../types/sync';
import type { SqlExecutor } from './database';
import { queryColumn, queryJsonRows } from './queries';

export async function loadRecord<Item extends SyncedRecord>(
  executor: SqlExecutor,
  tableName: string,
  id: string
): Promise<Item | null> {
  const sql = `SELECT data FROM ${tableName} WHERE id = ?`;
  const [record] = await queryJsonRows<Item>(executor, sql, [id]);
  return record ?? null;
}

export function saveRecord(
  executor: SqlExecutor,
  tableName: string,
  record: SyncedRecord
): Promise<void> {
  return executor.executeStatement(
    `INSERT INTO ${tableName} (id, household_id, data) VALUES (?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET household_id = excluded.household_id, data = excluded.data`,
    [record.id, record.householdId, JSON.stringify(record)]
  );
}

export function deleteRecord(executor: SqlExecutor, tableName: string, id: string): Promise<void> {
  return executor.executeStatement(`DELETE FROM ${tableName} WHERE id = ?`, [id]);
}

/** Lists the records that belong to a household other than `householdId`. */
export function listOtherHouseholdRecordIds(
  executor: SqlExecutor,
  tableName: string,
  householdId: string | null
): Promise<string[]> {
  // SQLite uses the index for two ranges, but scans the table for `<>`.
  return queryColumn(
    executor,
    `SELECT id FROM ${tableName} WHERE household_id < ?1
     UNION ALL SELECT id FROM ${tableName} WHERE household_id > ?1`,
    [householdId ?? '']
  );
}
