import type { ChangePage } from '../../types/sync';
import { readData } from '../api/client';
import { mergeAccount } from '../database/accountRepository';
import { deleteOtherCursors, loadCursor, saveCursor } from '../database/cursorRepository';
import type { SqlExecutor } from '../database/database';
import { listOtherHouseholdRecordIds } from '../database/recordRepository';
import { applyServerCopy } from './localRecords';
import type { SyncContext } from './recordType';
import { RECORD_TYPES } from './recordTypes';

/** Brings every scope of the user up to date. Returns the last page of the personal scope. */
export async function pullChanges(context: SyncContext, onChange: () => void): Promise<ChangePage> {
  const { database, userId } = context;
  const page = await pullScope(context, userId, onChange);
  if (await database.runTransaction((transaction) => dropFormerScopes(transaction, page))) {
    onChange();
  }
  for (const scope of page.scopes) {
    if (scope.revision !== (await loadCursor(database, scope.id))) {
      await pullScope(context, scope.id, onChange);
    }
  }
  return page;
}

async function pullScope(
  { api, database }: SyncContext,
  scopeId: string,
  onChange: () => void
): Promise<ChangePage> {
  while (true) {
    const cursor = await loadCursor(database, scopeId);
    const page = await readData(api.GET('/changes', { params: { query: { scopeId, cursor } } }));
    const hasChanges = await database.runTransaction(async (transaction) => {
      const hasRecordChanges = page.cursor !== cursor;
      if (hasRecordChanges) {
        await applyPage(transaction, page);
        await saveCursor(transaction, scopeId, page.cursor);
      }
      const { user, household } = page;
      return (await mergeAccount(transaction, { user, household })) || hasRecordChanges;
    });
    if (hasChanges) {
      onChange();
    }
    if (!page.hasMore) {
      return page;
    }
  }
}

async function applyPage(transaction: SqlExecutor, page: ChangePage): Promise<void> {
  for (const recordType of RECORD_TYPES) {
    for (const record of recordType.selectRecords(page)) {
      await applyServerCopy(transaction, recordType, record.id, record);
    }
    for (const tombstone of page.tombstones) {
      if (tombstone.recordType === recordType.name) {
        await applyServerCopy(transaction, recordType, tombstone.id, null);
      }
    }
  }
}

/**
 * Drops the cursor and synced records of any household that the user is no longer in. Unsynced
 * changes stay. Returns whether there was such a record.
 */
async function dropFormerScopes(transaction: SqlExecutor, page: ChangePage): Promise<boolean> {
  const householdId = page.household?.id ?? null;
  const scopeIds = page.scopes.map((scope) => scope.id);
  await deleteOtherCursors(transaction, scopeIds);

  let hasDroppedRecords = false;
  for (const recordType of RECORD_TYPES) {
    const ids = await listOtherHouseholdRecordIds(transaction, recordType.tableName, householdId);
    for (const id of ids) {
      await applyServerCopy(transaction, recordType, id, null);
      hasDroppedRecords = true;
    }
  }
  return hasDroppedRecords;
}
