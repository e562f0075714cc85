import { listRecipeTitles, type CookbookIndex } from '../database/archiveRepository';
import { loadSetting } from '../database/settingsRepository';
import type { Session } from '../session/session';
import { ArchiveError } from './archiveError';

/** Requires the first pull: without it an export would miss recipes and an import repeat them. */
export async function loadCookbookIndex({ database, sync }: Session): Promise<CookbookIndex> {
  if (!(await loadSetting(database, 'hasSynced'))) {
    await sync.syncRecords();
  }
  if (!(await loadSetting(database, 'hasSynced'))) {
    throw new ArchiveError('notSynced', 'The first pull has not completed.');
  }
  return listRecipeTitles(database);
}
