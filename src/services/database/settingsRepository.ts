import type { Account } from '../../types/account';
import type { CookingProgress, Timer } from '../../types/cooking';
import type { SqlExecutor } from './database';
import { queryJsonRows } from './queries';

export interface Settings {
  /** The user and household as the server last reported them. */
  account: Account;
  /** Whether this device has completed a pull of every scope. */
  hasSynced: boolean;
  /** The BCP 47 tag of the language that was last selected for dictation. */
  dictationLanguage: string;
  timers: { timers: Timer[] };
  /** Keyed by recipe id. */
  cookingProgress: Record<string, CookingProgress>;
  hasRequestedExactAlarms: boolean;
}

export async function loadSetting<Key extends keyof Settings>(
  executor: SqlExecutor,
  key: Key
): Promise<Settings[Key] | null> {
  const sql = 'SELECT value FROM settings WHERE key = ?';
  const [value] = await queryJsonRows<Settings[Key]>(executor, sql, [key]);
  return value ?? null;
}

export function saveSetting<Key extends keyof Settings>(
  executor: SqlExecutor,
  key: Key,
  value: Settings[Key]
): Promise<void> {
  return executor.executeStatement('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}
