import { loadRecipe } from '../../../src/services/database/recipeRepository';
import { updateRecipe } from '../../../src/services/recipes/recipeActions';
import { loadSyncStatus } from '../../../src/services/sync/syncStatus';
import { buildRecipe } from '../../support/factories';
import { renameRecipe, startTestSession, stubAcceptedSaves } from '../../support/testSession';

const recipe = buildRecipe({ photoKey: 'photo-key' });

it('replays offline edits in order, each based on the one before', async () => {
  const { api, session, sync } = await startTestSession({ recipes: [recipe] });
  await renameRecipe(session, recipe.id, 'First');
  await renameRecipe(session, recipe.id, 'Second');

  stubAcceptedSaves(api);
  await sync.syncRecords();

  const [first, second] = api.getRequests('put', '/recipes/{recipeId}').slice(-2);
  expect(first.body).toMatchObject({ recipe: { title: 'First' } });
  expect(second.body).toMatchObject({
    recipe: { title: 'Second' },
    baseMutationId: first.body.mutationId,
  });
});

it.each(['offline', 'rate_limited', 'server_error'])(
  'keeps a mutation pending after the failure %s',
  async (reason) => {
    const { api, session, database } = await startTestSession({ recipes: [recipe] });
    api.stubError('put', '/recipes/{recipeId}', reason);

    await renameRecipe(session, recipe.id, 'Waffles');

    expect(await loadSyncStatus(database)).toMatchObject({ pendingCount: 1, rejectedCount: 0 });
  }
);

it('sends the same mutation id on every attempt', async () => {
  const { api, session, sync } = await startTestSession({ recipes: [recipe] });
  await renameRecipe(session, recipe.id, 'Waffles');

  await sync.syncRecords();

  const [first, second] = api.getRequests('put', '/recipes/{recipeId}');
  expect(second.body.mutationId).toBe(first.body.mutationId);
});

it('keeps later pending changes of a record when it rolls back a rejected mutation', async () => {
  const { api, session, database, sync } = await startTestSession({ recipes: [recipe] });
  await updateRecipe(session, { baseRecipe: recipe, content: recipe, photoUri: null });
  await renameRecipe(session, recipe.id, 'Waffles');

  api.stubError('put', '/recipes/{recipeId}/photo', 'not_shared');
  await sync.syncRecords();

  expect(await loadRecipe(database, recipe.id)).toMatchObject({
    title: 'Waffles',
    photoKey: 'photo-key',
  });
});
