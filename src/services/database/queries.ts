import type { SqlExecutor, SqlValue } from './database';

/** Runs a query that selects one column, and returns its values. */
export async function queryColumn<Value>(
  executor: SqlExecutor,
  sql: string,
  parameters?: SqlValue[]
): Promise<Value[]> {
  const rows = await executor.queryRows<Record<string, Value>>(sql, parameters);
  return rows.flatMap((row) => Object.values(row));
}

/** Runs a query that selects one JSON column, and returns the parsed values. */
export async function queryJsonRows<Value>(
  executor: SqlExecutor,
  sql: string,
  parameters?: SqlValue[]
): Promise<Value[]> {
  const texts = await queryColumn<string>(executor, sql, parameters);
  return texts.map((text) => JSON.parse(text));
}

export async function countRows(
  executor: SqlExecutor,
  sql: string,
  parameters?: SqlValue[]
): Promise<number> {
  const [count] = await queryColumn<number>(executor, `SELECT count(*) FROM (${sql})`, parameters);
  return count ?? 0;
}

export async function hasRows(
  executor: SqlExecutor,
  sql: string,
  parameters?: SqlValue[]
): Promise<boolean> {
  const [exists] = await queryColumn<number>(executor, `SELECT EXISTS (${sql})`, parameters);
  return exists === 1;
}
