import type { ShoppingItem, ShoppingItemInput, ShoppingMutation } from '../../types/shopping';
import { createId } from '../../utils/ids';
import type { SqlExecutor } from '../database/database';
import { enqueueMutation } from '../sync/localRecords';
import { shoppingRecordType } from './shoppingRecordType';

/** Keeps a request below the server's 1 MB body limit when every text has its maximum length. */
const MAX_UPSERT_COUNT = 400;

function enqueueChanges(
  transaction: SqlExecutor,
  householdId: string | null,
  changes: Partial<Pick<ShoppingMutation, 'upserted' | 'checked' | 'removedIds'>>
): Promise<void> {
  return enqueueMutation(transaction, shoppingRecordType, {
    mutationId: createId(),
    householdId,
    upserted: [],
    checked: [],
    removedIds: [],
    ...changes,
  });
}

function selectInputFields(item: ShoppingItemInput): ShoppingItemInput {
  const { id, name, quantity, unit, note, language, recipeId, recipeTitle, createdAt } = item;
  return { id, name, quantity, unit, note, language, recipeId, recipeTitle, createdAt };
}

export async function upsertItems(
  transaction: SqlExecutor,
  householdId: string | null,
  items: ShoppingItemInput[]
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += MAX_UPSERT_COUNT) {
    const upserted = items.slice(offset, offset + MAX_UPSERT_COUNT).map(selectInputFields);
    await enqueueChanges(transaction, householdId, { upserted });
  }
}

export function setItemsChecked(
  transaction: SqlExecutor,
  householdId: string | null,
  items: ShoppingItemInput[],
  isChecked: boolean
): Promise<void> {
  const checked = items.map(({ id }) => ({ id, isChecked }));
  return enqueueChanges(transaction, householdId, { checked });
}

export function removeItems(
  transaction: SqlExecutor,
  householdId: string | null,
  items: ShoppingItemInput[]
): Promise<void> {
  return enqueueChanges(transaction, householdId, { removedIds: items.map(({ id }) => id) });
}

/** Reverts `removeItems`. The ids stay the same, so adding their week again adds no duplicates. */
export async function restoreItems(
  transaction: SqlExecutor,
  householdId: string | null,
  items: ShoppingItem[]
): Promise<void> {
  await upsertItems(transaction, householdId, items);
  const checkedItems = items.filter((item) => item.isChecked);
  if (checkedItems.length > 0) {
    await setItemsChecked(transaction, householdId, checkedItems, true);
  }
}
