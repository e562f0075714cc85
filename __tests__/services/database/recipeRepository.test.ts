import { listRecipeTags, loadRecipePage } from '../../../src/services/database/recipeRepository';
import { recipeRecordType } from '../../../src/services/recipes/recipeRecordType';
import { buildRecipe, TEST_HOUSEHOLD_ID } from '../../support/factories';
import { openTestDatabase, seedRecords } from '../../support/testDatabase';

const ALL_PERSONAL = { householdId: null, tag: null };

async function listTitles(database, filter) {
  const { recipes } = await loadRecipePage(database, { ...ALL_PERSONAL, ...filter }, null);
  return recipes.map((recipe) => recipe.title);
}

describe('loadRecipePage', () => {
  it('orders newest first, whatever the precision of the timestamps', async () => {
    const database = await openTestDatabase([
      buildRecipe({ title: 'Older', createdAt: '2027-01-01T12:00:00Z' }),
      buildRecipe({ title: 'Newer', createdAt: '2027-01-01T12:00:00.250000Z' }),
    ]);

    expect(await listTitles(database, {})).toEqual(['Newer', 'Older']);
  });

  it('separates the personal cookbook from the household cookbook', async () => {
    const database = await openTestDatabase([
      buildRecipe({ title: 'Personal' }),
      buildRecipe({ title: 'Shared', householdId: TEST_HOUSEHOLD_ID }),
    ]);

    expect(await listTitles(database, { householdId: null })).toEqual(['Personal']);
    expect(await listTitles(database, { householdId: TEST_HOUSEHOLD_ID })).toEqual(['Shared']);
  });

  it('filters by tag, ignoring case', async () => {
    const database = await openTestDatabase([
      buildRecipe({ title: 'Stew', tags: ['Dinner'] }),
      buildRecipe({ title: 'Cake', tags: ['baking'] }),
    ]);

    expect(await listTitles(database, { tag: 'dinner' })).toEqual(['Stew']);
  });

  it('returns each recipe once across pages when all have the same creation time', async () => {
    const recipes = Array.from({ length: 100 }, () => buildRecipe());
    const database = await openTestDatabase(recipes);

    const firstPage = await loadRecipePage(database, ALL_PERSONAL, null);
    const lastPage = await loadRecipePage(database, ALL_PERSONAL, firstPage.nextCursor);

    const loadedIds = [...firstPage.recipes, ...lastPage.recipes].map((recipe) => recipe.id);
    expect(loadedIds.sort()).toEqual(recipes.map((recipe) => recipe.id).sort());
    expect(lastPage.nextCursor).toBeNull();
  });
});

describe('listRecipeTags', () => {
  it('orders the most used tag first', async () => {
    const database = await openTestDatabase([
      buildRecipe({ tags: ['baking', 'quick'] }),
      buildRecipe({ tags: ['quick'] }),
    ]);

    expect(await listRecipeTags(database, null)).toEqual(['quick', 'baking']);
  });

  it('omits a tag that an edit removed', async () => {
    const recipe = buildRecipe({ tags: ['baking'] });
    const database = await openTestDatabase([recipe]);

    await seedRecords(database, recipeRecordType, [{ ...recipe, tags: ['quick'] }]);

    expect(await listRecipeTags(database, null)).toEqual(['quick']);
  });
});
