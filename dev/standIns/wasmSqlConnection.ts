import type { Database as WasmDatabase } from '@sqlite.org/sqlite-wasm';
import type { SqlConnection, SqlValue } from '../../src/services/database/database';

/** Adapts sqlite-wasm, which has the phone's SQLite version and FTS5, to `SqlConnection`. */
export function createWasmSqlConnection(database: WasmDatabase): SqlConnection {
  return {
    async executeScript(sql) {
      database.exec(sql);
    },
    async executeStatement(sql, parameters) {
      database.exec({ sql, bind: parameters });
    },
    async queryRows<Row>(sql: string, parameters?: SqlValue[]) {
      return database.selectObjects(sql, parameters) as Row[];
    },
    async close() {
      database.close();
    },
  };
}
