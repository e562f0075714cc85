import { searchPlannableRecipes } from '../../../src/services/plans/plannableRecipes';
import { buildRecipe, TEST_HOUSEHOLD_ID as householdId } from '../../support/factories';
import { openTestDatabase } from '../../support/testDatabase';

const original = buildRecipe({ title: 'Soup' });
const copy = buildRecipe({ title: 'Soup', householdId, copiedFromId: original.id });

describe.each(['', 'soup'])('with the query "%s"', (query) => {
  it('lists only the household’s copy for the household’s plan', async () => {
    const database = await openTestDatabase([original, copy]);

    expect(await searchPlannableRecipes(database, householdId, query, 10)).toMatchObject([copy]);
  });

  it('lists the original and the copy for the personal plan', async () => {
    const database = await openTestDatabase([original, copy]);

    expect(await searchPlannableRecipes(database, null, query, 10)).toHaveLength(2);
  });
});

it.each(['', 'soup'])(
  'lists a copy at the position of its original for the query %j',
  async (query) => {
    const older = buildRecipe({ title: 'Leek soup', createdAt: '2027-01-01T12:00:00Z' });
    const newer = buildRecipe({ title: 'Pea soup', createdAt: '2027-01-02T12:00:00Z' });
    const olderCopy = buildRecipe({
      title: older.title,
      householdId,
      copiedFromId: older.id,
      createdAt: '2027-01-03T12:00:00Z',
    });
    const database = await openTestDatabase([older, newer, olderCopy]);

    const recipes = await searchPlannableRecipes(database, householdId, query, 10);

    expect(recipes.map(({ id }) => id)).toEqual([newer.id, olderCopy.id]);
  }
);
