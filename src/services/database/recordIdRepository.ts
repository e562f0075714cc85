import { deriveId } from '../../utils/ids';
import type { SqlExecutor } from './database';
import { countRows } from './recordRepository';

export function markIdRemoved(executor: SqlExecutor, id: string): Promise<void> {
  return executor.executeStatement('INSERT OR IGNORE INTO removed_ids (id) VALUES (?)', [id]);
}

/**
 * Returns an id that no record in `tableName` has or had. Devices that know the same records get
 * the same id for equal `scopeId` and `key`.
 */
export async function deriveUnusedId(
  executor: SqlExecutor,
  tableName: string,
  scopeId: string,
  key: string
): Promise<string> {
  const sql = `SELECT id FROM ${tableName} WHERE id = ?1 UNION SELECT id FROM removed_ids WHERE id = ?1`;
  let id = deriveId(scopeId, key);
  while ((await countRows(executor, sql, [id])) > 0) {
    id = deriveId(scopeId, id);
  }
  return id;
}
