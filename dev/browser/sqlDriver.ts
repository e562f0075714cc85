import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import * as indexedDb from 'idb-keyval';
import type { SqlDriver } from '../../src/services/database/database';
import { createWasmSqlConnection } from '../standIns/wasmSqlConnection';

declare function sqlite3InitModule(): Promise<Sqlite3Static>;

let sqlitePromise: Promise<Sqlite3Static> | undefined;

/** Uses a script tag, because an import would put sqlite-wasm into the phone's dev bundle too. */
function loadSqlite(): Promise<Sqlite3Static> {
  sqlitePromise ??= new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = '/sqlite/sqlite3.js';
    script.onload = () => resolve(sqlite3InitModule());
    script.onerror = () => reject(new Error(`Failed to load ${script.src}`));
    document.head.append(script);
  });
  return sqlitePromise;
}

/** Runs SQLite in memory and saves the database file to IndexedDB after each committed write. */
export const browserSqlDriver: SqlDriver = {
  async openConnection(name) {
    const { capi, oo1 } = await loadSqlite();
    const fileContent = (await indexedDb.get<Uint8Array>(name)) ?? new Uint8Array();
    capi.sqlite3_js_posix_create_file(name, fileContent);
    const database = new oo1.DB(name);
    const connection = createWasmSqlConnection(database);

    let hasUnsavedCommit = false;
    const recordCommit = (): number => {
      hasUnsavedCommit = true;
      return capi.SQLITE_OK;
    };
    capi.sqlite3_commit_hook(database, recordCommit, 0);

    async function saveCommits<Result>(result: Result): Promise<Result> {
      if (hasUnsavedCommit) {
        hasUnsavedCommit = false;
        await indexedDb.set(name, capi.sqlite3_js_db_export(database));
      }
      return result;
    }

    return {
      executeScript: (sql) => connection.executeScript(sql).then(saveCommits),
      executeStatement: (sql, parameters) =>
        connection.executeStatement(sql, parameters).then(saveCommits),
      queryRows: async (sql, parameters) =>
        saveCommits(await connection.queryRows(sql, parameters)),
      close: connection.close,
    };
  },

  deleteDatabase: (name) => indexedDb.del(name),
};
