import { searchPlannableRecipes } from '../../../src/services/plans/plannableRecipes';
import { buildRecipe, TEST_HOUSEHOLD_ID as householdId } from '../../support/factories';
import { startTestSession } from '../../support/testSession';

const original = buildRecipe({ title: 'Soup' });
const copy = buildRecipe({ title: 'Soup', householdId, copiedFromId: original.id });

describe.each(['', 'soup'])('with the query "%s"', (query) => {
  it('lists only the household’s copy for the household’s plan', async () => {
    const { database } = await startTestSession({ recipes: [original, copy] });

    expect(await searchPlannableRecipes(database, householdId, query, 10)).toMatchObject([copy]);
  });

  it('lists the original and the copy for the personal plan', async () => {
    const { database } = await startTestSession({ recipes: [original, copy] });

    expect(await searchPlannableRecipes(database, null, query, 10)).toHaveLength(2);
  });
});
