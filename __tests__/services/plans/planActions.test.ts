import { listNotices } from '../../../src/services/database/noticeRepository';
import { countRows } from '../../../src/services/database/queries';
import {
  addEntry,
  clearWeek,
  moveEntry,
  removeEntry,
  shuffleWeek,
  undoAction,
} from '../../../src/services/plans/planActions';
import { createRecipe, deleteRecipe } from '../../../src/services/recipes/recipeActions';
import { buildChangePage, buildRecipe, TEST_HOUSEHOLD_ID } from '../../support/factories';
import {
  buildFullDay,
  buildPlanEntry,
  MONDAY,
  NEXT_MONDAY,
  TUESDAY,
} from '../../support/planFactories';
import { startPlanSession } from '../../support/planSession';

const soup = buildRecipe({ title: 'Soup' });
const pie = buildRecipe({ title: 'Pie' });
const mondaySoup = buildPlanEntry({ recipeId: soup.id, position: 4 });
const tuesdayPie = buildPlanEntry({ recipeId: pie.id, date: TUESDAY });

function startSession(entries = [mondaySoup, tuesdayPie]) {
  return startPlanSession([soup, pie], entries);
}

it('adds an entry after the others of its day', async () => {
  const { runAction, describeWeek } = await startSession([mondaySoup]);

  await runAction((context) => addEntry(context, pie.id, MONDAY));

  expect(await describeWeek()).toEqual(['Mon Soup', 'Mon Pie']);
});

it('rejects a seventh entry and queues nothing', async () => {
  const { runAction, database } = await startSession(buildFullDay({ recipeId: soup.id }));

  const addition = runAction((context) => addEntry(context, pie.id, MONDAY));

  await expect(addition).rejects.toMatchObject({ reason: 'day_full' });
  expect(await countRows(database, 'SELECT 1 FROM outbox')).toBe(0);
});

it('rejects a recipe that the server has rejected, with the same reason', async () => {
  const { runAction, api, session, sync } = await startSession();
  api.stubError('put', '/recipes/{recipeId}', 'quota');
  const recipe = await createRecipe(session, { content: pie, source: 'manual', householdId: null });
  await sync.syncRecords();

  const addition = runAction((context) => addEntry(context, recipe.id, MONDAY));

  await expect(addition).rejects.toMatchObject({ reason: 'quota' });
});

it('leaves an entry on its day when the target day is full', async () => {
  const { runAction, loadEntries } = await startSession([
    ...buildFullDay({ recipeId: soup.id }),
    tuesdayPie,
  ]);
  const entries = await loadEntries();

  const move = runAction((context) => moveEntry(context, entries.at(-1)!, MONDAY));

  await expect(move).rejects.toMatchObject({ reason: 'day_full' });
  expect(await loadEntries()).toEqual(entries);
});

it('clears only the given week of the given plan', async () => {
  const otherEntries = [
    buildPlanEntry({ recipeId: soup.id, householdId: TEST_HOUSEHOLD_ID }),
    buildPlanEntry({ recipeId: soup.id, date: NEXT_MONDAY }),
  ];
  const { runAction, database } = await startSession([mondaySoup, ...otherEntries]);

  await runAction((context) => clearWeek(context, MONDAY));

  expect(await database.queryRows('SELECT id FROM plan_entries ORDER BY date')).toEqual(
    otherEntries.map(({ id }) => ({ id }))
  );
});

describe.each([
  ['Clear', clearWeek, []],
  ['Shuffle', shuffleWeek, ['Mon Pie', 'Tue Soup']],
])('%s', (_name, changeWeek, expectedWeek) => {
  it('changes the week in one mutation', async () => {
    const { runAction, describeWeek, database } = await startSession();

    await runAction((context) => changeWeek(context, MONDAY));

    expect(await describeWeek()).toEqual(expectedWeek);
    expect(await countRows(database, 'SELECT 1 FROM outbox')).toBe(1);
  });

  it('is reverted by Undo', async () => {
    const { runAction, describeWeek } = await startSession();
    const inverseChanges = await runAction((context) => changeWeek(context, MONDAY));

    await runAction((context) => undoAction(context, inverseChanges!));

    expect(await describeWeek()).toEqual(['Mon Soup', 'Tue Pie']);
  });

  it('rolls back as a whole when the server rejects it', async () => {
    const { runAction, describeWeek, api, sync } = await startSession();
    api.stubError('post', '/plan-entries/batch', 'not_paid');

    await runAction((context) => changeWeek(context, MONDAY));
    await sync.syncRecords();

    expect(await describeWeek()).toEqual(['Mon Soup', 'Tue Pie']);
  });
});

it('names the dish, the day and the reason of a rejected addition', async () => {
  const { runAction, api, sync, database } = await startSession();
  api.stubError('post', '/plan-entries/batch', 'day_full');

  await runAction((context) => addEntry(context, pie.id, MONDAY));
  await sync.syncRecords();

  expect(await listNotices(database)).toMatchObject([
    { description: '“Pie” could not be added to Monday 8 February.', reason: 'day_full' },
  ]);
});

it('keeps an entry removed when a pull brings a version from before the removal', async () => {
  const { runAction, loadEntries, api, sync } = await startSession([mondaySoup]);
  const [entry] = await loadEntries();
  api.stub('get', '/changes', async () => {
    await runAction((context) => removeEntry(context, entry!));
    return buildChangePage({ cursor: 1, planEntries: [mondaySoup, tuesdayPie] });
  });

  await sync.syncRecords();

  expect(await loadEntries()).toMatchObject([tuesdayPie]);
});

it('does not restore a removed entry when a Shuffle is undone', async () => {
  const { runAction, loadEntries, describeWeek } = await startSession();
  const [soupEntry] = await loadEntries();
  const inverseChanges = await runAction((context) => shuffleWeek(context, MONDAY));
  await runAction((context) => removeEntry(context, soupEntry!));

  await runAction((context) => undoAction(context, inverseChanges!));

  expect(await describeWeek()).toEqual(['Tue Pie']);
});

describe('when a recipe is deleted offline', () => {
  it('hides its entries', async () => {
    const { session, describeWeek } = await startSession();

    await deleteRecipe(session, soup);

    expect(await describeWeek()).toEqual(['Tue Pie']);
  });

  it('does not count its entries against the day limit', async () => {
    const { session, runAction, describeWeek } = await startSession(
      buildFullDay({ recipeId: soup.id })
    );
    await deleteRecipe(session, soup);

    await runAction((context) => addEntry(context, pie.id, MONDAY));

    expect(await describeWeek()).toEqual(['Mon Pie']);
  });

  it('shows its entries again after Undo', async () => {
    const { session, describeWeek } = await startSession();
    const { undoDeletion } = await deleteRecipe(session, soup);

    await undoDeletion();

    expect(await describeWeek()).toEqual(['Mon Soup', 'Tue Pie']);
  });
});
