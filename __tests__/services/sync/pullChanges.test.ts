import { loadAccount } from '../../../src/services/database/accountRepository';
import { loadCursor } from '../../../src/services/database/cursorRepository';
import { countPersonalRecipes, loadRecipe } from '../../../src/services/database/recipeRepository';
import { updateRecipe } from '../../../src/services/recipes/recipeActions';
import {
  buildChangePage,
  buildHouseholdSummary,
  buildRecipe,
  buildUser,
  TEST_USER_ID,
} from '../../support/factories';
import { startTestSession } from '../../support/testSession';

const recipe = buildRecipe();
const household = buildHouseholdSummary();
const householdRecipe = buildRecipe({ householdId: household.id });

function stubHouseholdFeed(api) {
  const scopes = [
    { id: TEST_USER_ID, revision: 0 },
    { id: household.id, revision: 7 },
  ];
  api.stub('get', '/changes', ({ query }) =>
    query.scopeId === household.id
      ? buildChangePage({ household, scopes, recipes: [householdRecipe], cursor: 7 })
      : buildChangePage({ household, scopes })
  );
}

it('follows the cursor through all pages', async () => {
  const { api, database, sync } = await startTestSession();
  api.stub('get', '/changes', ({ query }) => {
    const cursor = Number(query.cursor) + 1;
    return buildChangePage({ recipes: [buildRecipe()], cursor, hasMore: cursor < 3 });
  });

  await sync.syncRecords();

  expect(await countPersonalRecipes(database)).toBe(3);
});

it('deletes the record of a tombstone', async () => {
  const { api, database, sync } = await startTestSession({ recipes: [recipe] });
  const tombstones = [{ id: recipe.id, recordType: 'recipe' }];
  api.stub('get', '/changes', buildChangePage({ tombstones, cursor: 1 }));

  await sync.syncRecords();

  expect(await loadRecipe(database, recipe.id)).toBeNull();
});

it('does not overwrite an edit that is saved while the pull is in flight', async () => {
  const { api, session, database, sync } = await startTestSession({ recipes: [recipe] });
  api.stub('get', '/changes', async () => {
    await updateRecipe(session, { baseRecipe: recipe, content: { ...recipe, title: 'Local' } });
    return buildChangePage({ recipes: [{ ...recipe, title: 'Remote' }], cursor: 1 });
  });

  await sync.syncRecords();

  expect(await loadRecipe(database, recipe.id)).toMatchObject({ title: 'Local' });
});

it('stores the user for use offline', async () => {
  const { api, database, sync } = await startTestSession();
  const user = buildUser({ tier: 'trial', dictationCount: 4 });
  api.stub('get', '/changes', buildChangePage({ user }));

  await sync.syncRecords();

  expect(await loadAccount(database)).toEqual({ user, household: null });
});

it('pulls a household that the feed lists', async () => {
  const { api, database, sync } = await startTestSession();
  stubHouseholdFeed(api);

  await sync.syncRecords();

  expect(await loadRecipe(database, householdRecipe.id)).toMatchObject(householdRecipe);
});

it('sends one request when no scope has changed', async () => {
  const { api, sync } = await startTestSession();
  stubHouseholdFeed(api);
  await sync.syncRecords();
  const initialRequestCount = api.getRequests('get', '/changes').length;

  await sync.syncRecords();

  expect(api.getRequests('get', '/changes')).toHaveLength(initialRequestCount + 1);
});

it('drops only the records and the cursor of a former household', async () => {
  const { api, database, sync } = await startTestSession({ recipes: [recipe] });
  stubHouseholdFeed(api);
  await sync.syncRecords();

  api.stub('get', '/changes', buildChangePage());
  await sync.syncRecords();

  expect(await loadRecipe(database, householdRecipe.id)).toBeNull();
  expect(await loadCursor(database, household.id)).toBe(0);
  expect(await loadRecipe(database, recipe.id)).not.toBeNull();
});

it('keeps a recipe that a deleted household returned to the user', async () => {
  const { api, database, sync } = await startTestSession({ recipes: [householdRecipe] });
  const returnedRecipe = { ...householdRecipe, householdId: null };
  api.stub('get', '/changes', buildChangePage({ recipes: [returnedRecipe], cursor: 1 }));

  await sync.syncRecords();

  expect(await loadRecipe(database, householdRecipe.id)).toMatchObject(returnedRecipe);
});
