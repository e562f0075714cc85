import { openDatabase, type Database } from '../database/database';
import { migrateDatabase } from '../database/migrations';
import type { FileDirectory } from '../device/fileStorage';
import { deleteUnusedPhotoFiles } from '../photos/photoFiles';
import type { Services } from '../services';

/** Everything that this device stores for one account. */
export interface AccountStorage {
  database: Database;
  photoDirectory: FileDirectory;
  /** Closes the database, then deletes it and the photos. */
  deleteStorage(): Promise<void>;
}

export async function openAccountStorage(
  { sqlDriver, fileStorage }: Pick<Services, 'sqlDriver' | 'fileStorage'>,
  userId: string
): Promise<AccountStorage> {
  const databaseName = `account-${userId}.db`;
  const database = await openDatabase(sqlDriver, databaseName);
  await migrateDatabase(database);
  const photoDirectory = await fileStorage.openDirectory(`photos-${userId}`);
  await deleteUnusedPhotoFiles(database, photoDirectory);

  return {
    database,
    photoDirectory,
    async deleteStorage() {
      await database.close();
      await sqlDriver.deleteDatabase(databaseName);
      await photoDirectory.deleteDirectory();
    },
  };
}
