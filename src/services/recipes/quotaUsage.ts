import type { QuotaUsage } from '../../utils/entitlements';
import { loadAccount } from '../database/accountRepository';
import type { Database } from '../database/database';
import { countPendingDictations, countPersonalRecipes } from '../database/recipeRepository';

/** Both counts include the changes that have not synced. */
export function loadQuotaUsage(database: Database): Promise<QuotaUsage> {
  return database.runTransaction(async (transaction) => {
    const { user } = await loadAccount(transaction);
    return {
      recipeCount: await countPersonalRecipes(transaction),
      dictationCount: user.dictationCount + (await countPendingDictations(transaction)),
    };
  });
}
