import type {
  default as initializeSqlite,
  Database as WasmDatabase,
} from '@sqlite.org/sqlite-wasm';
import type { SqlDriver } from '../../src/services/database/database';
import { createWasmSqlConnection } from './wasmSqlConnection';

// Jest's own require cannot load an ES module; Node's can.
const requireModule = process.getBuiltinModule('module').createRequire(__filename);
const sqliteModule: { default: typeof initializeSqlite } = requireModule('@sqlite.org/sqlite-wasm');
const sqlitePromise = sqliteModule.default();

/** For tests and benchmarks. Databases are in memory, and keep their content when reopened. */
export function createNodeSqlDriver(): SqlDriver {
  const databases = new Map<string, WasmDatabase>();

  return {
    async openConnection(name) {
      const sqlite = await sqlitePromise;
      const database = databases.get(name) ?? new sqlite.oo1.DB(':memory:');
      databases.set(name, database);
      // Closing an in-memory database would discard its content.
      return { ...createWasmSqlConnection(database), close: async () => undefined };
    },

    async deleteDatabase(name) {
      databases.get(name)?.close();
      databases.delete(name);
    },
  };
}
