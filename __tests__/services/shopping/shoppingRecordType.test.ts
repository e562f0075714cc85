import { listNotices } from '../../../src/services/database/noticeRepository';
import { listShoppingItems } from '../../../src/services/database/shoppingRepository';
import { setItemsChecked, upsertItems } from '../../../src/services/shopping/shoppingActions';
import { shoppingRecordType } from '../../../src/services/shopping/shoppingRecordType';
import { applyServerCopy } from '../../../src/services/sync/localRecords';
import { createId } from '../../../src/utils/ids';
import { LIMITS } from '../../../src/utils/limits';
import { buildShoppingItem } from '../../support/shoppingFactories';
import { openTestDatabase, seedRecords } from '../../support/testDatabase';
import { startTestSession } from '../../support/testSession';

const BODY_LIMIT_BYTES = 1024 * 1024;
const item = buildShoppingItem('2 leeks');

async function openDatabaseWithPendingCheck() {
  const database = await openTestDatabase();
  await seedRecords(database, shoppingRecordType, [item]);
  await setItemsChecked(database, null, [item], true);
  return database;
}

it('keeps a pending check when a pull changes the item', async () => {
  const database = await openDatabaseWithPendingCheck();

  await seedRecords(database, shoppingRecordType, [{ ...item, quantity: 1 }]);

  expect(await listShoppingItems(database, null)).toMatchObject([{ quantity: 1, isChecked: true }]);
});

it('does not restore a removed item for a pending check', async () => {
  const database = await openDatabaseWithPendingCheck();

  await applyServerCopy(database, shoppingRecordType, item.id, null);

  expect(await listShoppingItems(database, null)).toEqual([]);
});

it('rolls a rejected mutation back with a notice', async () => {
  const { api, database, sync } = await startTestSession();
  api.stubError('post', '/shopping-items/batch', 'not_shared');

  await sync.commitChanges((transaction) => upsertItems(transaction, null, [item]));
  await sync.syncRecords();

  expect(await listShoppingItems(database, null)).toEqual([]);
  expect(await listNotices(database)).toMatchObject([{ kind: 'rolledBack', reason: 'not_shared' }]);
});

it('splits a large upsert into requests below the body limit', async () => {
  const { api, sync } = await startTestSession();
  api.stub('post', '/shopping-items/batch', { items: [] });
  const items = Array.from({ length: 600 }, () => ({
    ...item,
    id: createId(),
    name: '🍋'.repeat(LIMITS.ingredientNameLength),
    unit: '🍋'.repeat(LIMITS.unitLength),
    note: '🍋'.repeat(LIMITS.ingredientNoteLength),
    recipeTitle: '🍋'.repeat(LIMITS.titleLength),
  }));

  await sync.commitChanges((transaction) => upsertItems(transaction, null, items));
  await sync.syncRecords();

  const bodies = api.getRequests('post', '/shopping-items/batch').map(({ body }) => body);
  const byteCounts = bodies.map((body) => Buffer.byteLength(JSON.stringify(body)));
  expect(bodies.flatMap((body) => body.upserted)).toHaveLength(items.length);
  expect(Math.max(...byteCounts)).toBeLessThan(BODY_LIMIT_BYTES);
});
