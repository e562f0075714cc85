import { migrateDatabase } from '../../../src/services/database/migrations';
import { loadSetting, saveSetting } from '../../../src/services/database/settingsRepository';
import { openTestDatabase } from '../../support/testDatabase';

async function saveSettingAndThrow(transaction) {
  await saveSetting(transaction, 'hasSynced', true);
  throw new Error('The task failed.');
}

it('rolls back a transaction whose task throws', async () => {
  const database = await openTestDatabase();

  await expect(database.runTransaction(saveSettingAndThrow)).rejects.toThrow('The task failed.');

  expect(await loadSetting(database, 'hasSynced')).toBeNull();
});

it('keeps a concurrent statement out of an open transaction', async () => {
  const database = await openTestDatabase();

  await Promise.allSettled([
    database.runTransaction(saveSettingAndThrow),
    saveSetting(database, 'dictationLanguage', 'es-ES'),
  ]);

  expect(await loadSetting(database, 'dictationLanguage')).toBe('es-ES');
});

it('keeps its rows when it is migrated again', async () => {
  const database = await openTestDatabase();
  await saveSetting(database, 'hasSynced', true);

  await migrateDatabase(database);

  expect(await loadSetting(database, 'hasSynced')).toBe(true);
});

it('rejects a statement after it is closed', async () => {
  const database = await openTestDatabase();

  await database.close();

  await expect(saveSetting(database, 'hasSynced', true)).rejects.toThrow('is closed');
});
