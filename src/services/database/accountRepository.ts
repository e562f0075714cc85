import type { Account } from '../../types/account';
import type { SqlExecutor } from './database';
import { loadSetting, saveSetting } from './settingsRepository';

export async function loadAccount(executor: SqlExecutor): Promise<Account> {
  const account = await loadSetting(executor, 'account');
  if (account === null) {
    throw new Error('The database has no "account" setting, which sign-in writes.');
  }
  return account;
}

/** Merges `changes` into the stored account. Returns whether any value differed. */
export async function mergeAccount(
  transaction: SqlExecutor,
  changes: Partial<Account>
): Promise<boolean> {
  const storedAccount = await loadAccount(transaction);
  const account = { ...storedAccount, ...changes };
  const hasChanged = JSON.stringify(account) !== JSON.stringify(storedAccount);
  if (hasChanged) {
    await saveSetting(transaction, 'account', account);
  }
  return hasChanged;
}

export async function incrementDictationCount(transaction: SqlExecutor): Promise<void> {
  const { user } = await loadAccount(transaction);
  await mergeAccount(transaction, { user: { ...user, dictationCount: user.dictationCount + 1 } });
}
