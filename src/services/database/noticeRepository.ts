import type { Notice, NoticeContent } from '../../types/sync';
import type { SqlExecutor } from './database';
import { queryJsonRows } from './queries';

/** Inserts `notice`, unless an identical one exists. */
export function insertNotice(executor: SqlExecutor, notice: NoticeContent): Promise<void> {
  return executor.executeStatement('INSERT OR IGNORE INTO notices (data) VALUES (?)', [
    JSON.stringify(notice),
  ]);
}

/** Lists all notices, newest first. */
export function listNotices(executor: SqlExecutor): Promise<Notice[]> {
  return queryJsonRows(
    executor,
    "SELECT json_set(data, '$.id', id) AS data FROM notices ORDER BY id DESC"
  );
}

export function deleteNotice(executor: SqlExecutor, id: number): Promise<void> {
  return executor.executeStatement('DELETE FROM notices WHERE id = ?', [id]);
}
