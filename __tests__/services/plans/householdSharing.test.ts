import { countRows } from '../../../src/services/database/recordRepository';
import { listRecipesToCopy, shareEntries } from '../../../src/services/plans/householdSharing';
import { addEntry } from '../../../src/services/plans/planActions';
import type { PlanEntry } from '../../../src/types/plan';
import { buildRecipe, TEST_HOUSEHOLD_ID as householdId } from '../../support/factories';
import { buildFullDay, buildPlanEntry, MONDAY, TUESDAY } from '../../support/planFactories';
import { startPlanSession } from '../../support/planSession';

const privateSoup = buildRecipe({ title: 'Soup' });
const sharedPie = buildRecipe({ title: 'Pie', householdId });
const soupEntries = [MONDAY, TUESDAY].map((date) =>
  buildPlanEntry({ recipeId: privateSoup.id, date })
);
const fullHouseholdMonday = buildFullDay({ recipeId: sharedPie.id, householdId });

async function startSession(entries: PlanEntry[]) {
  const planSession = await startPlanSession([privateSoup, sharedPie], entries);
  const { database, loadEntries, runAction } = planSession;
  return {
    ...planSession,
    countCopies: () =>
      countRows(database, "SELECT 1 FROM recipes WHERE data ->> 'source' = 'copied'"),
    async shareWeek() {
      const personalEntries = await loadEntries();
      return runAction((context) => shareEntries(context, personalEntries), householdId);
    },
  };
}

it('adds the personal week after the household’s own entries, and keeps the personal week', async () => {
  const householdEntry = buildPlanEntry({ recipeId: sharedPie.id, householdId });
  const { shareWeek, describeWeek } = await startSession([...soupEntries, householdEntry]);

  await shareWeek();

  expect(await describeWeek(householdId)).toEqual(['Mon Pie', 'Mon Soup', 'Tue Soup']);
  expect(await describeWeek()).toEqual(['Mon Soup', 'Tue Soup']);
});

it('adds no entry and no copy the second time', async () => {
  const { shareWeek, describeWeek, countCopies } = await startSession(soupEntries);
  await shareWeek();

  await shareWeek();

  expect(await describeWeek(householdId)).toEqual(['Mon Soup', 'Tue Soup']);
  expect(await countCopies()).toBe(1);
});

it('matches each household entry with only one personal entry of the same dish', async () => {
  const { shareWeek, describeWeek } = await startSession(
    [null, null, householdId].map((id) =>
      buildPlanEntry({ recipeId: sharedPie.id, householdId: id })
    )
  );

  await shareWeek();

  expect(await describeWeek(householdId)).toEqual(['Mon Pie', 'Mon Pie']);
});

it('fills a day to the limit and returns the entries that did not fit', async () => {
  const lastEntry = buildPlanEntry({ recipeId: privateSoup.id, position: 1 });
  const { shareWeek, loadEntries } = await startSession([
    ...fullHouseholdMonday.slice(1),
    ...soupEntries,
    lastEntry,
  ]);

  expect(await shareWeek()).toMatchObject([lastEntry]);
  expect(await loadEntries(householdId)).toHaveLength(7);
});

it('does not copy a private recipe whose only entry did not fit', async () => {
  const { shareWeek, countCopies } = await startSession([...fullHouseholdMonday, soupEntries[0]!]);

  await shareWeek();

  expect(await countCopies()).toBe(0);
});

it('does not copy a private recipe that is added to a full day', async () => {
  const { runAction, countCopies } = await startSession(fullHouseholdMonday);

  const addition = runAction((context) => addEntry(context, privateSoup.id, MONDAY), householdId);

  await expect(addition).rejects.toMatchObject({ reason: 'day_full' });
  expect(await countCopies()).toBe(0);
});

describe('listRecipesToCopy', () => {
  const recipes = [privateSoup, sharedPie, privateSoup];

  it('lists each private recipe once', async () => {
    const { database } = await startSession([]);

    expect(await listRecipesToCopy(database, householdId, recipes)).toEqual([privateSoup]);
  });

  it('omits a recipe of which the household has a copy', async () => {
    const { database, shareWeek } = await startSession(soupEntries);
    await shareWeek();

    expect(await listRecipesToCopy(database, householdId, recipes)).toEqual([]);
  });

  it('lists nothing for the personal plan', async () => {
    const { database } = await startSession([]);

    expect(await listRecipesToCopy(database, null, recipes)).toEqual([]);
  });
});
