import type { Database } from '../../../src/services/database/database';
import {
  listShoppingItems,
  listVisibleItems,
} from '../../../src/services/database/shoppingRepository';
import { recipeRecordType } from '../../../src/services/recipes/recipeRecordType';
import { mergeItems } from '../../../src/services/shopping/mergeItems';
import {
  clearItems,
  clearList,
  restoreItems,
  setItemsChecked,
  upsertItems,
} from '../../../src/services/shopping/shoppingActions';
import { shoppingRecordType } from '../../../src/services/shopping/shoppingRecordType';
import { formatRowText } from '../../../src/services/shopping/shoppingText';
import { addWeekItems, type WeekAddition } from '../../../src/services/shopping/weekItems';
import { applyServerCopy } from '../../../src/services/sync/localRecords';
import { createId } from '../../../src/utils/ids';
import { buildIngredient, buildRecipe, TEST_USER_ID } from '../../support/factories';
import { openTestDatabase, seedRecords } from '../../support/testDatabase';

const leeks = buildIngredient({ quantity: 2, name: 'leeks' });
const butter = buildIngredient({ quantity: 50, unit: 'g', name: 'butter' });
const soup = buildRecipe({ title: 'Soup', ingredients: [leeks, butter] });
const pie = buildRecipe({
  title: 'Pie',
  ingredients: [buildIngredient({ quantity: 1, name: 'leek' })],
});

async function openDatabase(recipes = [soup, pie]) {
  const database = await openTestDatabase();
  await seedRecords(database, recipeRecordType, recipes);
  return database;
}

function addWeek(database: Database, recipeIds: string[], overrides: Partial<WeekAddition> = {}) {
  const addition = { householdId: null, weekStart: '2027-02-08', recipeIds, ...overrides };
  return addWeekItems(database, TEST_USER_ID, addition);
}

function editSoupLeeks(database: Database, changes: Partial<typeof leeks>) {
  const ingredients = [{ ...leeks, ...changes }, butter];
  return seedRecords(database, recipeRecordType, [{ ...soup, ingredients }]);
}

async function checkAllItems(database: Database) {
  await setItemsChecked(database, null, await listShoppingItems(database, null), true);
}

async function listUncheckedRowTexts(database: Database) {
  const rows = mergeItems(await listVisibleItems(database, null));
  return rows.filter((row) => !row.isChecked).map(formatRowText);
}

describe('addWeekItems', () => {
  it('adds the ingredients of a dish once per plan entry', async () => {
    const database = await openDatabase();

    const outcome = await addWeek(database, [soup.id, pie.id, soup.id]);

    expect(outcome).toBe('added');
    expect(await listUncheckedRowTexts(database)).toEqual(['Butter: 100 g', 'Leeks: 5']);
  });

  it('adds nothing for the same week in another order', async () => {
    const database = await openDatabase();
    await addWeek(database, [soup.id, pie.id, soup.id]);

    const outcome = await addWeek(database, [pie.id, soup.id, soup.id]);

    expect(outcome).toBe('alreadyListed');
    expect(await listUncheckedRowTexts(database)).toEqual(['Butter: 100 g', 'Leeks: 5']);
  });

  it('derives the same item ids for two members of a household', async () => {
    const addition = { householdId: createId(), weekStart: '2027-02-08', recipeIds: [soup.id] };
    async function addAsNewMember() {
      const database = await openDatabase();
      await addWeekItems(database, createId(), addition);
      return (await listShoppingItems(database, addition.householdId)).map(({ id }) => id).sort();
    }

    const firstIds = await addAsNewMember();

    expect(firstIds).toHaveLength(2);
    expect(await addAsNewMember()).toEqual(firstIds);
  });

  it('adds the same dish again for another week', async () => {
    const database = await openDatabase();
    await addWeek(database, [soup.id]);

    await addWeek(database, [soup.id], { weekStart: '2027-02-15' });

    expect(await listUncheckedRowTexts(database)).toEqual(['Butter: 100 g', 'Leeks: 4']);
  });

  it('keeps the personal items when the household adds the same week', async () => {
    const database = await openDatabase();
    await addWeek(database, [pie.id]);

    await addWeek(database, [pie.id], { householdId: createId() });

    expect(await listUncheckedRowTexts(database)).toEqual(['Leek: 1']);
  });

  it('keeps checked items checked when the week gains a dish', async () => {
    const database = await openDatabase();
    await addWeek(database, [soup.id]);
    await checkAllItems(database);

    await addWeek(database, [soup.id, pie.id]);

    expect(await listUncheckedRowTexts(database)).toEqual(['Leeks: 1']);
  });

  it('unchecks only the ingredient whose quantity an edit increased', async () => {
    const database = await openDatabase();
    await addWeek(database, [soup.id]);
    await checkAllItems(database);
    await editSoupLeeks(database, { quantity: 3 });

    await addWeek(database, [soup.id]);

    expect(await listUncheckedRowTexts(database)).toEqual(['Leeks: 3']);
  });

  it('adds nothing after the items were removed and restored', async () => {
    const database = await openDatabase();
    await addWeek(database, [soup.id]);
    const items = await listShoppingItems(database, null);
    await clearItems(database, null, items);
    await restoreItems(database, null, items);

    expect(await addWeek(database, [soup.id])).toBe('alreadyListed');
  });

  it('does not restore an item that was removed elsewhere before a repeated addition synced', async () => {
    const otherDatabase = await openDatabase();
    await addWeek(otherDatabase, [pie.id]);
    const [item] = await listShoppingItems(otherDatabase, null);
    const database = await openDatabase();
    await seedRecords(database, shoppingRecordType, [item!]);

    await addWeek(database, [pie.id]);
    await applyServerCopy(database, shoppingRecordType, item!.id, null);

    expect(await listShoppingItems(database, null)).toEqual([]);
  });

  it('omits tap water but not other kinds of water', async () => {
    const names = ['water', 'warm water', 'coconut water', 'mineral water'];
    const recipe = buildRecipe({ ingredients: names.map((name) => buildIngredient({ name })) });
    const database = await openDatabase([recipe]);

    await addWeek(database, [recipe.id]);

    expect(await listUncheckedRowTexts(database)).toEqual(['Coconut water', 'Mineral water']);
  });

  it('reports noIngredients if the only recipe was deleted', async () => {
    expect(await addWeek(await openDatabase([]), [soup.id])).toBe('noIngredients');
  });
});

describe('a changed plan', () => {
  it.each([
    ['a removed dish', [pie.id], ['Leek: 1']],
    ['a removed second entry of a recipe', [soup.id, pie.id], ['Butter: 50 g', 'Leeks: 3']],
    ['an emptied week', [], []],
  ])('deletes the items of %s', async (_change, recipeIds, expected) => {
    const database = await openDatabase();
    await addWeek(database, [soup.id, pie.id, soup.id]);

    const outcome = await addWeek(database, recipeIds);

    expect(outcome).toBe('updated');
    expect(await listUncheckedRowTexts(database)).toEqual(expected);
  });

  it('unchecks an ingredient that became another food', async () => {
    const database = await openDatabase();
    await addWeek(database, [soup.id]);
    await checkAllItems(database);
    await editSoupLeeks(database, { name: 'onions' });

    await addWeek(database, [soup.id]);

    expect(await listUncheckedRowTexts(database)).toEqual(['Onions: 2']);
  });

  it('keeps an amount that was edited on the list', async () => {
    const database = await openDatabase();
    await addWeek(database, [pie.id]);
    const [item] = await listVisibleItems(database, null);
    await upsertItems(database, null, [{ ...item!, quantity: 5, name: 'leeks', isEdited: true }]);

    await addWeek(database, [pie.id, soup.id]);

    expect(await listUncheckedRowTexts(database)).toEqual(['Butter: 50 g', 'Leeks: 7']);
  });
});

describe('cleared items', () => {
  async function openDatabaseWithClearedSoup(overrides: Partial<WeekAddition> = {}) {
    const database = await openDatabase();
    await addWeek(database, [soup.id], overrides);
    await checkAllItems(database);
    await clearItems(database, null, await listVisibleItems(database, null));
    return database;
  }

  it('are skipped when the week gains a dish', async () => {
    const database = await openDatabaseWithClearedSoup();

    await addWeek(database, [soup.id, pie.id]);

    expect(await listVisibleItems(database, null)).toMatchObject([{ recipeTitle: 'Pie' }]);
  });

  it('are skipped after their dish was removed and planned again', async () => {
    const database = await openDatabaseWithClearedSoup();
    await addWeek(database, []);

    expect(await addWeek(database, [soup.id])).toBe('alreadyCleared');
  });

  it('are added again if the recipe needs more', async () => {
    const database = await openDatabaseWithClearedSoup();
    await editSoupLeeks(database, { quantity: 3 });

    await addWeek(database, [soup.id]);

    expect(await listUncheckedRowTexts(database)).toEqual(['Leeks: 3']);
  });

  it('are added again with includesClearedItems', async () => {
    const database = await openDatabaseWithClearedSoup();

    await addWeek(database, [soup.id], { includesClearedItems: true });

    expect(await listUncheckedRowTexts(database)).toEqual(['Butter: 50 g', 'Leeks: 2']);
  });

  it('are deleted once their week has ended and another is added', async () => {
    const database = await openDatabaseWithClearedSoup({ weekStart: '2020-01-06' });

    await addWeek(database, [pie.id]);

    expect(await listShoppingItems(database, null)).toMatchObject([{ recipeTitle: 'Pie' }]);
  });

  it('exclude the unchecked items of a list that was cleared whole', async () => {
    const database = await openDatabase();
    await addWeek(database, [soup.id]);
    await checkAllItems(database);
    await addWeek(database, [soup.id, pie.id]);
    await clearList(database, null, await listVisibleItems(database, null));

    await addWeek(database, [soup.id, pie.id]);

    expect(await listVisibleItems(database, null)).toMatchObject([{ recipeTitle: 'Pie' }]);
  });
});
