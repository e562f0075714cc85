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

function selectInputFields(item: ShoppingItemInput & Partial<ShoppingItem>): ShoppingItemInput {
  const { householdId: _householdId, isChecked: _isChecked, ...input } = item;
  return input;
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

export async function setItemsChecked(
  transaction: SqlExecutor,
  householdId: string | null,
  items: ShoppingItemInput[],
  isChecked: boolean
): Promise<void> {
  if (items.length === 0) return;
  const checked = items.map(({ id }) => ({ id, isChecked }));
  await enqueueChanges(transaction, householdId, { checked });
}

export async function deleteItems(
  transaction: SqlExecutor,
  householdId: string | null,
  items: ShoppingItemInput[]
): Promise<void> {
  if (items.length === 0) return;
  await enqueueChanges(transaction, householdId, { removedIds: items.map(({ id }) => id) });
}

/** Marks the items of a week as cleared, so that adding it again skips them. Deletes the others. */
export async function clearItems(
  transaction: SqlExecutor,
  householdId: string | null,
  items: ShoppingItem[]
): Promise<void> {
  const unplannedItems = items.filter((item) => item.weekStart === null);
  const clearedItems = items
    .filter((item) => item.weekStart !== null)
    .map((item) => ({ ...item, isCleared: true }));
  await deleteItems(transaction, householdId, unplannedItems);
  await upsertItems(transaction, householdId, clearedItems);
}

/** Clears the checked `items` and deletes the unchecked ones, which their week can add again. */
export async function clearList(
  transaction: SqlExecutor,
  householdId: string | null,
  items: ShoppingItem[]
): Promise<void> {
  const checkedItems = items.filter((item) => item.isChecked);
  const uncheckedItems = items.filter((item) => !item.isChecked);
  await clearItems(transaction, householdId, checkedItems);
  await deleteItems(transaction, householdId, uncheckedItems);
}

/** Reverts `clearItems` or `clearList`. The items keep their ids and check marks. */
export async function restoreItems(
  transaction: SqlExecutor,
  householdId: string | null,
  items: ShoppingItem[]
): Promise<void> {
  const checkedItems = items.filter((item) => item.isChecked);
  await upsertItems(transaction, householdId, items);
  await setItemsChecked(transaction, householdId, checkedItems, true);
}
