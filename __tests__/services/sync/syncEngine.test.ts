import { loadRecipe } from '../../../src/services/database/recipeRepository';
import { planRecordType } from '../../../src/services/plans/planRecordType';
import { copyRecipe } from '../../../src/services/recipes/recipeActions';
import { enqueueMutation } from '../../../src/services/sync/localRecords';
import { createSyncEngine } from '../../../src/services/sync/syncEngine';
import { loadSyncStatus } from '../../../src/services/sync/syncStatus';
import { createErrorResponse } from '../../support/apiStub';
import { buildChangePage, buildRecipe, TEST_USER_ID } from '../../support/factories';
import {
  buildAcceptedSave,
  renameRecipe,
  startTestSession,
  stubAcceptedSaves,
} from '../../support/testSession';

const failingRecipe = buildRecipe();
const otherRecipe = buildRecipe();

/** Starts a session whose outbox has an edit, titled "Failing", that always gets a 5xx. */
async function startFailingSession() {
  const context = await startTestSession({ recipes: [failingRecipe, otherRecipe] });
  context.api.stub('put', '/recipes/{recipeId}', (request) =>
    request.body.recipe.title === 'Failing'
      ? createErrorResponse('server_error')
      : buildAcceptedSave(request)
  );
  await renameRecipe(context.session, failingRecipe.id, 'Failing');
  return context;
}

function getSentTitles(api) {
  const requests = api.getRequests('put', '/recipes/{recipeId}');
  return [...new Set(requests.map(({ body }) => body.recipe.title))];
}

async function getSyncOutcome(session) {
  const listener = { onChange: jest.fn(), onSyncAttempt: jest.fn() };
  const engine = createSyncEngine(session, listener);
  await engine.syncRecords();
  engine.stop();
  return listener.onSyncAttempt.mock.lastCall[0];
}

describe('while one mutation always gets a 5xx', () => {
  it('pushes the mutations of other records', async () => {
    const { session, database } = await startFailingSession();

    await renameRecipe(session, otherRecipe.id, 'Waffles');

    expect(await loadSyncStatus(database)).toMatchObject({ pendingCount: 1, rejectedCount: 0 });
  });

  it('pulls changes', async () => {
    const { api, database, sync } = await startFailingSession();
    const recipes = [{ ...otherRecipe, title: 'Crêpes' }];
    api.stub('get', '/changes', buildChangePage({ recipes, cursor: 1 }));

    await sync.syncRecords();

    expect(await loadRecipe(database, otherRecipe.id)).toMatchObject({ title: 'Crêpes' });
  });

  it('reports a server error, and not that the device is offline', async () => {
    const { session } = await startFailingSession();

    expect(await getSyncOutcome(session)).toEqual({ isOffline: false, hasServerError: true });
  });

  it('defers a later mutation of the same record', async () => {
    const { api, session } = await startFailingSession();

    await renameRecipe(session, failingRecipe.id, 'Waffles');

    expect(getSentTitles(api)).toEqual(['Failing']);
  });

  it('defers a copy of its recipe', async () => {
    const { api, sync } = await startFailingSession();

    await sync.commitChanges((transaction) =>
      copyRecipe(transaction, TEST_USER_ID, { recipe: failingRecipe, householdId: null })
    );
    await sync.syncRecords();

    expect(getSentTitles(api)).toEqual(['Failing']);
  });

  it('defers a plan entry of its recipe', async () => {
    const { api, sync } = await startFailingSession();
    const added = [{ id: 'entry-id', recipeId: failingRecipe.id, date: '2027-01-04', position: 0 }];
    const mutation = { householdId: null, added, moved: [], removedIds: [] };

    await sync.commitChanges((transaction) =>
      enqueueMutation(transaction, planRecordType, mutation)
    );
    await sync.syncRecords();

    expect(api.getRequests('post', '/plan-entries/batch')).toEqual([]);
  });

  it('keeps the order of all mutations if the pull fails too', async () => {
    const { api, session } = await startFailingSession();
    api.stubError('get', '/changes', 'server_error');

    await renameRecipe(session, otherRecipe.id, 'Waffles');

    expect(getSentTitles(api)).toEqual(['Failing']);
  });
});

it('sends deferred mutations once the server accepts the failing one', async () => {
  const { api, session, database, sync } = await startFailingSession();
  await renameRecipe(session, failingRecipe.id, 'Waffles');

  stubAcceptedSaves(api);
  await sync.syncRecords();

  expect(await loadRecipe(database, failingRecipe.id)).toMatchObject({ title: 'Waffles' });
  expect(await loadSyncStatus(database)).toMatchObject({ pendingCount: 0 });
});

it('reports that the device is offline when a request gets no response', async () => {
  const { api, session } = await startTestSession();
  api.stubError('get', '/changes', 'offline');

  expect(await getSyncOutcome(session)).toEqual({ isOffline: true, hasServerError: false });
});
