import type { SyncedRecord } from '../../types/sync';
import type { SqlExecutor, SqlValue } from './database';

/** Runs a query whose rows have a JSON column named `data`, and returns the parsed values. */
export async function queryJsonRows<Value>(
  executor: SqlExecutor,
  sql: string,
  parameters?: SqlValue[]
): Promise<Value[]> {
  const rows = await executor.queryRows<{ data: string }>(sql, parameters);
  return rows.map((row) => JSON.parse(row.data));
}

export async function countRows(
  executor: SqlExecutor,
  sql: string,
  parameters?: SqlValue[]
): Promise<number> {
  const [row] = await executor.queryRows<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM (${sql})`,
    parameters
  );
  return row?.rowCount ?? 0;
}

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
export async function listOtherHouseholdRecordIds(
  executor: SqlExecutor,
  tableName: string,
  householdId: string | null
): Promise<string[]> {
  // SQLite uses the index for two ranges, but scans the table for `<>`.
  const rows = await executor.queryRows<{ id: string }>(
    `SELECT id FROM ${tableName} WHERE household_id < ?1
     UNION ALL SELECT id FROM ${tableName} WHERE household_id > ?1`,
    [householdId ?? '']
  );
  return rows.map((row) => row.id);
}
