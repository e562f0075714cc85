import { createNodeSqlDriver } from '../../dev/standIns/nodeSqlDriver';
import { openDatabase, type Database } from '../../src/services/database/database';
import { migrateDatabase } from '../../src/services/database/migrations';
import { recipeRecordType } from '../../src/services/recipes/recipeRecordType';
import { applyServerCopy } from '../../src/services/sync/localRecords';
import type { RecordType } from '../../src/services/sync/recordType';
import type { Recipe } from '../../src/types/recipe';
import type { SyncedRecord } from '../../src/types/sync';

export async function openTestDatabase(recipes: Recipe[] = []) {
  const database = await openDatabase(createNodeSqlDriver(), 'test.db');
  await migrateDatabase(database);
  await seedRecords(database, recipeRecordType, recipes);
  return database;
}

/** Stores `records` as if they had been pulled from the server. */
export function seedRecords(database: Database, recordType: RecordType, records: SyncedRecord[]) {
  return database.runTransaction(async (transaction) => {
    for (const record of records) {
      await applyServerCopy(transaction, recordType, record.id, record);
    }
  });
}
