import type { ShoppingItem, ShoppingItemInput, ShoppingMutation } from '../../types/shopping';
import { readData } from '../api/client';
import { insertNotice } from '../database/noticeRepository';
import type { RecordType } from '../sync/recordType';

/** Quantities in different units are not compared, so a new unit counts as an increase. */
export function isAmountIncreased(previous: ShoppingItemInput, next: ShoppingItemInput): boolean {
  return next.unit !== previous.unit || (next.quantity ?? 0) > (previous.quantity ?? 0);
}

/** Mirrors the server: an item stays checked unless its amount increased. */
function applyUpsert(
  item: ShoppingItem | null,
  input: ShoppingItemInput,
  householdId: string | null
): ShoppingItem {
  if (item === null) {
    return { ...input, householdId, isChecked: false };
  }
  const isChecked = item.isChecked && !isAmountIncreased(item, input);
  return { ...input, householdId, isChecked, createdAt: item.createdAt };
}

export const shoppingRecordType: RecordType<ShoppingItem, ShoppingMutation> = {
  name: 'shopping_item',
  tableName: 'shopping_items',

  selectRecords: (page) => page.shoppingItems,

  getRecordIds: ({ upserted, checked, removedIds }) =>
    [...upserted, ...checked].map(({ id }) => id).concat(removedIds),

  applyMutation({ householdId, upserted, checked, removedIds }, id, record) {
    const input = upserted.find((candidate) => candidate.id === id);
    const item = input ? applyUpsert(record, input, householdId) : record;
    if (item === null || removedIds.includes(id)) {
      return null;
    }
    return { ...item, ...checked.find((candidate) => candidate.id === id) };
  },

  async sendMutation({ api }, mutation) {
    const { items } = await readData(api.POST('/shopping-items/batch', { body: mutation }));
    return { records: items };
  },

  async handleRejection(transaction, _mutation, reason) {
    const description = 'Your change to the shopping list wasn’t saved.';
    await insertNotice(transaction, { kind: 'rolledBack', description, reason });
    return 'rollBack';
  },
};
