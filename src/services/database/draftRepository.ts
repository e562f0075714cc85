import type { Draft, DraftSummary } from '../../types/draft';
import type { SqlExecutor } from './database';
import { queryColumn, queryJsonRows } from './queries';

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

export function listDraftPhotoFileNames(executor: SqlExecutor): Promise<string[]> {
  return queryColumn(
    executor,
    `SELECT data ->> '$.formValues.photoChange.fileName' AS fileName
     FROM drafts WHERE fileName IS NOT NULL`
  );
}

export async function loadDraft(executor: SqlExecutor, id: string): Promise<Draft | null> {
  const [draft] = await queryJsonRows<Draft>(executor, 'SELECT data FROM drafts WHERE id = ?', [
    id,
  ]);
  return draft ?? null;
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
