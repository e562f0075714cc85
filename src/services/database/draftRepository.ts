import type { Draft, DraftSummary } from '../../types/draft';
import type { SqlExecutor } from './database';

const EXCERPT_LENGTH = 100;

/**
 * Lists the most recently changed draft first. Omits a draft whose recipe exists, which remains if
 * the app was killed during Save.
 */
export function listDraftSummaries(executor: SqlExecutor): Promise<DraftSummary[]> {
  return executor.queryRows(
    `SELECT id, data ->> 'source' AS source,
       coalesce(nullif(data ->> '$.formValues.title', ''), substr(data ->> 'transcript', 1, ?)) AS excerpt
     FROM drafts WHERE id NOT IN (SELECT id FROM recipes) ORDER BY rowid DESC`,
    [EXCERPT_LENGTH]
  );
}

export async function listDraftPhotoFileNames(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.queryRows<{ fileName: string }>(
    `SELECT data ->> '$.formValues.photoChange.fileName' AS fileName
     FROM drafts WHERE fileName IS NOT NULL`
  );
  return rows.map((row) => row.fileName);
}

export async function loadDraft(executor: SqlExecutor, id: string): Promise<Draft | null> {
  const [row] = await executor.queryRows<{ data: string }>('SELECT data FROM drafts WHERE id = ?', [
    id,
  ]);
  return row ? JSON.parse(row.data) : null;
}

export function saveDraft(executor: SqlExecutor, draft: Draft): Promise<void> {
  return executor.executeStatement('INSERT OR REPLACE INTO drafts (id, data) VALUES (?, ?)', [
    draft.id,
    JSON.stringify(draft),
  ]);
}

export function deleteDraft(executor: SqlExecutor, id: string): Promise<void> {
  return executor.executeStatement('DELETE FROM drafts WHERE id = ?', [id]);
}
