import { Mutex } from 'async-mutex';

export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Executes one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  executeStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}

export interface SqlDriver {
  /** Opens the database `name`, and creates it if it does not exist. */
  openConnection(name: string): Promise<SqlConnection>;
  deleteDatabase(name: string): Promise<void>;
}

export interface Database extends SqlConnection {
  /** `task` must use the executor that it receives: a call on the database itself deadlocks. */
  runTransaction<Result>(task: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

/**
 * Opens the database `name` and serializes all access to it. SQLite transactions belong to the
 * connection, so without the mutex an unrelated statement could run inside an open transaction.
 */
export async function openDatabase(driver: SqlDriver, name: string): Promise<Database> {
  const connection = await driver.openConnection(name);
  await connection.executeScript(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA busy_timeout = 5000'
  );
  const mutex = new Mutex();
  let isClosed = false;

  function runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return isClosed
      ? Promise.reject(new Error(`Database ${name} is closed.`))
      : mutex.runExclusive(task);
  }

  return {
    executeScript: (sql) => runExclusive(() => connection.executeScript(sql)),
    executeStatement: (sql, parameters) =>
      runExclusive(() => connection.executeStatement(sql, parameters)),
    queryRows: (sql, parameters) => runExclusive(() => connection.queryRows(sql, parameters)),
    runTransaction: (task) => runExclusive(() => runInTransaction(connection, task)),
    async close() {
      if (!isClosed) {
        isClosed = true;
        await mutex.runExclusive(() => connection.close());
      }
    },
  };
}

async function runInTransaction<Result>(
  connection: SqlConnection,
  task: (transaction: SqlExecutor) => Promise<Result>
): Promise<Result> {
  await connection.executeScript('BEGIN');
  try {
    const result = await task(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After errors such as SQLITE_FULL, SQLite has already rolled back and ROLLBACK fails.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
