import type { Draft, DraftSummary } from '../../types/draft';
import type { SqlExecutor } from './database';

const EXCERPT_LENGTH = 100;

/** Lists the most recently changed draft first. */
export function listDraftSummaries(executor: SqlExecutor): Promise<DraftSummary[]> {
  return executor.queryRows(
    `SELECT id, data ->> 'source' AS source,
       coalesce(nullif(data ->> '$.formValues.title', ''), substr(data ->> 'transcript', 1, ?)) AS excerpt
     FROM drafts ORDER BY rowid DESC`,
    [EXCERPT_LENGTH]
  );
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
