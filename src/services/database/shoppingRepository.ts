import type { ShoppingItem } from '../../types/shopping';
import type { SqlExecutor } from './database';
import { queryJsonRows } from './queries';

/** Lists the items of `householdId`, or the personal items if it is null, oldest first. */
export function listShoppingItems(
  executor: SqlExecutor,
  householdId: string | null
): Promise<ShoppingItem[]> {
  return queryJsonRows(
    executor,
    `SELECT data FROM shopping_items WHERE household_id IS ?
     ORDER BY unixepoch(data ->> 'createdAt', 'subsec'), id`,
    [householdId]
  );
}

/** Like `listShoppingItems`, without the cleared items. */
export async function listVisibleItems(
  executor: SqlExecutor,
  householdId: string | null
): Promise<ShoppingItem[]> {
  return (await listShoppingItems(executor, householdId)).filter((item) => !item.isCleared);
}
