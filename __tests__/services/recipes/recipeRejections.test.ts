import {
  countPendingUploads,
  markDownloadCompleted,
} from '../../../src/services/database/localPhotoRepository';
import { listNotices } from '../../../src/services/database/noticeRepository';
import { listRejectedRecipes, loadRecipe } from '../../../src/services/database/recipeRepository';
import { createRecipe, deleteRecipe } from '../../../src/services/recipes/recipeActions';
import {
  discardRejectedRecipe,
  keepRejectedRecipe,
} from '../../../src/services/recipes/recipeRecovery';
import { loadSyncStatus } from '../../../src/services/sync/syncStatus';
import {
  buildChangePage,
  buildRecipe,
  buildUser,
  TEST_HOUSEHOLD_ID,
  TEST_USER_ID,
} from '../../support/factories';
import {
  buildRecipeResponse,
  renameRecipe,
  startTestSession,
  stubAcceptedSaves,
} from '../../support/testSession';

const recipe = buildRecipe({ title: 'Pancakes' });
const formerHouseholdRecipe = buildRecipe({ householdId: TEST_HOUSEHOLD_ID });

/** Renames `baseRecipe` to "Waffles", which the server rejects with `reason`. */
async function syncRejectedEdit(baseRecipe, reason) {
  const context = await startTestSession({ recipes: [baseRecipe] });
  context.api.stubError('put', '/recipes/{recipeId}', reason);
  await renameRecipe(context.session, baseRecipe.id, 'Waffles');
  return { ...context, rejectedRecipe: await loadRecipe(context.database, baseRecipe.id) };
}

it('keeps a rejected edit on the device, with the reason', async () => {
  const { database } = await syncRejectedEdit(formerHouseholdRecipe, 'not_shared');

  expect(await listRejectedRecipes(database)).toMatchObject([
    { title: 'Waffles', rejectionReason: 'not_shared' },
  ]);
});

it('syncs a later recipe despite a rejected one', async () => {
  const { api, session, database, sync } = await syncRejectedEdit(recipe, 'quota');
  stubAcceptedSaves(api);

  await createRecipe(session, { content: recipe, source: 'manual', householdId: null });
  await sync.syncRecords();

  expect(await loadSyncStatus(database)).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
});

it('resends a rejected recipe on retry', async () => {
  const { api, database, sync } = await syncRejectedEdit(recipe, 'quota');
  stubAcceptedSaves(api);

  await sync.retryRejected();

  expect(await loadRecipe(database, recipe.id)).toMatchObject({
    title: 'Waffles',
    rejectionReason: null,
  });
});

it.each([
  ['an upgrade', { user: buildUser({ tier: 'pro' }) }],
  ['a deletion', { tombstones: [{ id: 'other-id', recordType: 'recipe' }], cursor: 1 }],
])('resends a recipe that exceeded the quota after it pulls %s', async (_change, page) => {
  const { api, database, sync } = await syncRejectedEdit(recipe, 'quota');
  stubAcceptedSaves(api);
  api.stub('get', '/changes', buildChangePage(page));

  await sync.syncRecords();

  expect(await loadSyncStatus(database)).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
});

it('replaces a rejected edit with the next one, which inherits its base', async () => {
  const { api, session, database } = await syncRejectedEdit(recipe, 'too_large');
  stubAcceptedSaves(api);

  await renameRecipe(session, recipe.id, 'Blini');

  const lastRequest = api.getRequests('put', '/recipes/{recipeId}').at(-1);
  expect(lastRequest.body.baseMutationId).toBe(recipe.lastMutationId);
  expect(await loadRecipe(database, recipe.id)).toMatchObject({
    title: 'Blini',
    rejectionReason: null,
  });
});

it('drops a rejected edit when its recipe is deleted', async () => {
  const { api, session, database, sync, rejectedRecipe } = await syncRejectedEdit(recipe, 'quota');
  api.stub('post', '/recipes/{recipeId}/delete', buildRecipeResponse(null));

  await deleteRecipe(session, rejectedRecipe);
  await sync.syncRecords();

  expect(await loadRecipe(database, recipe.id)).toBeNull();
  expect(await loadSyncStatus(database)).toMatchObject({ rejectedCount: 0 });
});

it('reverts to the server copy when a rejected edit is discarded', async () => {
  const { database, sync } = await syncRejectedEdit(recipe, 'too_large');

  await sync.commitChanges((transaction) => discardRejectedRecipe(transaction, recipe.id));

  expect(await loadRecipe(database, recipe.id)).toMatchObject({ ...recipe, rejectionReason: null });
});

it('turns a rejected edit of a former household into a personal recipe', async () => {
  const { database, sync, rejectedRecipe } = await syncRejectedEdit(
    formerHouseholdRecipe,
    'not_shared'
  );

  const copy = await sync.commitChanges((transaction) =>
    keepRejectedRecipe(transaction, TEST_USER_ID, rejectedRecipe)
  );

  expect(await loadRecipe(database, copy.id)).toMatchObject({
    title: 'Waffles',
    householdId: null,
  });
  expect(await loadRecipe(database, formerHouseholdRecipe.id)).toBeNull();
});

it('uploads the stored photo again for the personal copy of a rejected recipe', async () => {
  const householdRecipe = { ...formerHouseholdRecipe, photoKey: 'photo-key' };
  const { database } = await syncRejectedEdit(householdRecipe, 'not_shared');
  const download = { recipeId: householdRecipe.id, photoKey: 'photo-key' };
  await markDownloadCompleted(database, download, 'photo.jpg');

  await keepRejectedRecipe(database, TEST_USER_ID, await loadRecipe(database, householdRecipe.id));

  expect(await countPendingUploads(database)).toBe(1);
});

it('resends a rejected recipe on reconnect if Retry was pressed offline', async () => {
  const { api, database, sync } = await syncRejectedEdit(recipe, 'quota');
  api.stubError('put', '/recipes/{recipeId}', 'offline');
  await sync.retryRejected();

  stubAcceptedSaves(api);
  await sync.syncRecords();

  expect(await loadSyncStatus(database)).toMatchObject({ rejectedCount: 0 });
});

it('rolls back a rejected deletion, with a notice', async () => {
  const { api, session, database, sync } = await startTestSession({ recipes: [recipe] });
  api.stubError('post', '/recipes/{recipeId}/delete', 'not_shared');

  await deleteRecipe(session, recipe);
  await sync.syncRecords();

  expect(await loadRecipe(database, recipe.id)).toMatchObject(recipe);
  expect(await listNotices(database)).toMatchObject([{ kind: 'rolledBack', reason: 'not_shared' }]);
});
