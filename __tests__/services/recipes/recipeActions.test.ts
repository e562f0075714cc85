import { loadRecipe } from '../../../src/services/database/recipeRepository';
import { loadQuotaUsage } from '../../../src/services/recipes/quotaUsage';
import {
  copyRecipe,
  createRecipe,
  deleteRecipe,
  updateRecipe,
} from '../../../src/services/recipes/recipeActions';
import { loadSyncStatus } from '../../../src/services/sync/syncStatus';
import {
  buildChangePage,
  buildRecipe,
  buildRecipeContent,
  TEST_USER_ID,
} from '../../support/factories';
import {
  buildRecipeResponse,
  startTestSession,
  stubAcceptedSaves,
} from '../../support/testSession';

const DICTATION = { content: buildRecipeContent(), source: 'dictated', householdId: null } as const;
const recipe = buildRecipe();

describe('createRecipe', () => {
  it('stores the recipe and queues it while offline', async () => {
    const { session, database } = await startTestSession();

    const { id } = await createRecipe(session, DICTATION);

    expect(await loadRecipe(database, id)).toMatchObject(DICTATION.content);
    expect(await loadSyncStatus(database)).toMatchObject({ pendingCount: 1 });
  });

  it('creates one recipe when it is called twice with the same id', async () => {
    const { session, database } = await startTestSession();

    await createRecipe(session, { ...DICTATION, id: recipe.id });
    await createRecipe(session, { ...DICTATION, id: recipe.id });

    expect(await loadQuotaUsage(database)).toEqual({ recipeCount: 1, dictationCount: 1 });
  });

  it('counts a dictation once when the push succeeds and the pull fails', async () => {
    const { api, session, database, sync } = await startTestSession();
    stubAcceptedSaves(api);
    api.stubError('get', '/changes', 'offline');

    await createRecipe(session, DICTATION);
    await sync.syncRecords();

    expect(await loadQuotaUsage(database)).toMatchObject({ dictationCount: 1 });
  });

  it('counts no dictation for a typed recipe', async () => {
    const { session, database } = await startTestSession();

    await createRecipe(session, { ...DICTATION, source: 'manual' });

    expect(await loadQuotaUsage(database)).toEqual({ recipeCount: 1, dictationCount: 0 });
  });
});

describe('updateRecipe', () => {
  it('uses the version that the form opened as the base, not one pulled since', async () => {
    const { api, session, sync } = await startTestSession({ recipes: [recipe] });
    const pulledRecipe = buildRecipe({ id: recipe.id, title: 'Crêpes' });
    api.stub('get', '/changes', buildChangePage({ recipes: [pulledRecipe], cursor: 1 }));
    await sync.syncRecords();

    await updateRecipe(session, { baseRecipe: recipe, content: { ...recipe, title: 'Waffles' } });
    await sync.syncRecords();

    const [request] = api.getRequests('put', '/recipes/{recipeId}');
    expect(request.body.baseMutationId).toBe(recipe.lastMutationId);
  });

  it('queues nothing when the content is unchanged', async () => {
    const { session, database } = await startTestSession({ recipes: [recipe] });

    await updateRecipe(session, { baseRecipe: recipe, content: { ...recipe } });

    expect(await loadSyncStatus(database)).toMatchObject({ pendingCount: 0 });
  });

  it('keeps an edit of a recipe that was deleted while the form was open', async () => {
    const { session, database } = await startTestSession({ recipes: [] });

    await updateRecipe(session, { baseRecipe: recipe, content: { ...recipe, title: 'Waffles' } });

    expect(await loadRecipe(database, recipe.id)).toMatchObject({ title: 'Waffles' });
  });
});

describe('deleteRecipe', () => {
  it('lowers the recipe count, but not the dictation count', async () => {
    const { session, database } = await startTestSession();

    await deleteRecipe(session, await createRecipe(session, DICTATION));

    expect(await loadQuotaUsage(database)).toEqual({ recipeCount: 0, dictationCount: 1 });
  });

  it('can be undone offline after the deletion has synced', async () => {
    const { api, session, database, sync } = await startTestSession({ recipes: [recipe] });
    api.stub('post', '/recipes/{recipeId}/delete', buildRecipeResponse(null));
    const { undoDeletion } = await deleteRecipe(session, recipe);
    await sync.syncRecords();

    await undoDeletion();

    expect(await loadRecipe(database, recipe.id)).toMatchObject({ steps: recipe.steps });
  });

  it('is undone by a save when the server does not have the recipe', async () => {
    const { api, session, sync } = await startTestSession({ recipes: [recipe] });
    api.stub('post', '/recipes/{recipeId}/delete', buildRecipeResponse(null));
    api.stubError('post', '/recipes/{recipeId}/undo-delete', 'not_found');
    stubAcceptedSaves(api);
    const { undoDeletion } = await deleteRecipe(session, recipe);

    await undoDeletion();
    await sync.syncRecords();

    expect(api.getRequests('put', '/recipes/{recipeId}')).toMatchObject([
      { body: { recipe: { steps: recipe.steps } } },
    ]);
  });
});

describe('copyRecipe', () => {
  it('creates a recipe that the user owns and that refers to the original', async () => {
    const { database, sync } = await startTestSession();
    const friendRecipe = buildRecipe({ ownerId: 'friend-id', title: 'Dal' });

    const { id } = await sync.commitChanges((transaction) =>
      copyRecipe(transaction, TEST_USER_ID, { recipe: friendRecipe, householdId: null })
    );

    expect(await loadRecipe(database, id)).toMatchObject({
      title: 'Dal',
      ownerId: TEST_USER_ID,
      source: 'copied',
      copiedFromId: friendRecipe.id,
    });
  });
});
