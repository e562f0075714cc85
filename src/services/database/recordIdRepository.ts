import { deriveId } from '../../utils/ids';
import type { SqlExecutor } from './database';
import { hasRows } from './queries';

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
  while (await hasRows(executor, sql, [id])) {
    id = deriveId(scopeId, id);
  }
  return id;
}
