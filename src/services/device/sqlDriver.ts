import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from '../database/database';

export const sqlDriver: SqlDriver = {
  async openConnection(name) {
    // Finalizing FTS5's internal statements on close is a use-after-free in expo-sqlite 57.
    const database = await openDatabaseAsync(name, {
      finalizeUnusedStatementsBeforeClosing: false,
    });
    return {
      executeScript: (sql) => database.execAsync(sql),
      async executeStatement(sql, parameters = []) {
        await database.runAsync(sql, parameters);
      },
      queryRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    };
  },

  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
