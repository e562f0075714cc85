import type { SqlExecutor } from './database';
import { queryColumn } from './queries';

/** Returns the last revision of the scope that this device has pulled, or 0. */
export async function loadCursor(executor: SqlExecutor, scopeId: string): Promise<number> {
  const sql = 'SELECT cursor FROM sync_cursors WHERE scope_id = ?';
  const [cursor] = await queryColumn<number>(executor, sql, [scopeId]);
  return cursor ?? 0;
}

export function saveCursor(executor: SqlExecutor, scopeId: string, cursor: number): Promise<void> {
  return executor.executeStatement(
    'INSERT OR REPLACE INTO sync_cursors (scope_id, cursor) VALUES (?, ?)',
    [scopeId, cursor]
  );
}

export function deleteOtherCursors(executor: SqlExecutor, scopeIds: string[]): Promise<void> {
  return executor.executeStatement(
    'DELETE FROM sync_cursors WHERE scope_id NOT IN (SELECT value FROM json_each(?))',
    [JSON.stringify(scopeIds)]
  );
}
