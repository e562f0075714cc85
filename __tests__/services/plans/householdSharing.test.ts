import { countRows } from '../../../src/services/database/queries';
import { listRecipesToCopy, shareEntries } from '../../../src/services/plans/householdSharing';
import { addEntry, clearWeek, moveEntry } from '../../../src/services/plans/planActions';
import { deleteRecipe } from '../../../src/services/recipes/recipeActions';
import type { PlanEntry } from '../../../src/types/plan';
import { buildRecipe, TEST_HOUSEHOLD_ID as householdId } from '../../support/factories';
import {
  buildFullDay,
  buildPlanEntry,
  MONDAY,
  NEXT_MONDAY,
  TUESDAY,
} from '../../support/planFactories';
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

it('creates the same entries and the same copy on two devices', async () => {
  const idsByDevice = [];

  for (const device of [await startSession(soupEntries), await startSession(soupEntries)]) {
    await device.shareWeek();
    const entries = await device.loadEntries(householdId);
    idsByDevice.push(entries.map(({ id, recipeId }) => ({ id, recipeId })));
  }

  expect(idsByDevice[0]).toHaveLength(2);
  expect(idsByDevice[1]).toEqual(idsByDevice[0]);
});

describe('sharing a week again', () => {
  async function startSharedSession() {
    const planSession = await startSession([soupEntries[0]!]);
    await planSession.shareWeek();
    const [sharedEntry] = await planSession.loadEntries(householdId);
    return { ...planSession, sharedEntry: sharedEntry! };
  }

  it('does not reuse the id of a removed entry', async () => {
    const { shareWeek, runAction, loadEntries, sharedEntry } = await startSharedSession();
    await runAction((context) => clearWeek(context, MONDAY), householdId);

    await shareWeek();

    const [entry] = await loadEntries(householdId);
    expect(entry!.id).not.toBe(sharedEntry.id);
  });

  it('replaces an entry that was moved to another date', async () => {
    const { shareWeek, runAction, describeWeek, sharedEntry } = await startSharedSession();
    await runAction((context) => moveEntry(context, sharedEntry, NEXT_MONDAY), householdId);

    await shareWeek();

    expect(await describeWeek(householdId)).toEqual(['Mon Soup']);
  });

  it('does not reuse the id of a deleted copy', async () => {
    const { shareWeek, session, loadEntries, sharedEntry } = await startSharedSession();
    await deleteRecipe(session, sharedEntry.recipe);

    await shareWeek();

    const [entry] = await loadEntries(householdId);
    expect(entry!.recipeId).not.toBe(sharedEntry.recipeId);
  });
});

it('shares both entries of a recipe that is planned twice on a day', async () => {
  const { shareWeek, describeWeek } = await startSession(
    [0, 1].map((position) => buildPlanEntry({ recipeId: privateSoup.id, position }))
  );

  await shareWeek();

  expect(await describeWeek(householdId)).toEqual(['Mon Soup', 'Mon Soup']);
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

it('fills a day to the limit and returns the remaining entries', async () => {
  const lastEntry = buildPlanEntry({ recipeId: privateSoup.id, position: 1 });
  const { shareWeek, loadEntries } = await startSession([
    ...fullHouseholdMonday.slice(1),
    ...soupEntries,
    lastEntry,
  ]);

  expect(await shareWeek()).toMatchObject([lastEntry]);
  expect(await loadEntries(householdId)).toHaveLength(7);
});

it('does not copy a private recipe whose only entry exceeds the day limit', async () => {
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
