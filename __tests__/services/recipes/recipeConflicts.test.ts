import { listNotices } from '../../../src/services/database/noticeRepository';
import { loadRecipe } from '../../../src/services/database/recipeRepository';
import { deleteRecipe, updateRecipe } from '../../../src/services/recipes/recipeActions';
import { restoreNotice } from '../../../src/services/recipes/recipeRecovery';
import { buildRecipe, buildRecipeContent } from '../../support/factories';
import {
  buildAcceptedSave,
  buildRecipeResponse,
  renameRecipe,
  startTestSession,
  stubAcceptedSaves,
} from '../../support/testSession';

const recipe = buildRecipe({ title: 'Pancakes' });
const localVersion = { ...buildRecipeContent({ title: 'Waffles' }), updatedAt: recipe.updatedAt };
const remoteRecipe = buildRecipe({ id: recipe.id, title: 'Crêpes' });

/** Saves `localVersion` and syncs it with a server that reports a conflict. */
async function syncConflictingEdit(serverRecipe, responseOverrides) {
  const context = await startTestSession({ recipes: [recipe] });
  context.api.stub(
    'put',
    '/recipes/{recipeId}',
    buildRecipeResponse(serverRecipe, { changedElsewhere: true, ...responseOverrides })
  );
  await updateRecipe(context.session, { baseRecipe: recipe, content: localVersion });
  await context.sync.syncRecords();
  return context;
}

async function restoreFirstNotice({ api, database, sync }) {
  stubAcceptedSaves(api);
  const [notice] = await listNotices(database);
  await sync.commitChanges((transaction) => restoreNotice(transaction, notice));
  await sync.syncRecords();
}

it('stores the winning version and keeps the superseded one in a notice', async () => {
  const { database } = await syncConflictingEdit(remoteRecipe, { superseded: localVersion });

  expect(await loadRecipe(database, recipe.id)).toMatchObject({ title: 'Crêpes' });
  expect(await listNotices(database)).toMatchObject([
    { kind: 'changedElsewhere', recipe: { id: recipe.id, ...localVersion } },
  ]);
});

it('restores the superseded version and removes the notice', async () => {
  const context = await syncConflictingEdit(remoteRecipe, { superseded: localVersion });

  await restoreFirstNotice(context);

  expect(await loadRecipe(context.database, recipe.id)).toMatchObject({ title: 'Waffles' });
  expect(await listNotices(context.database)).toEqual([]);
});

it('uses the deletion that won as the base of a restore', async () => {
  const context = await syncConflictingEdit(null, {
    superseded: localVersion,
    lastMutationId: 'deletion-id',
  });

  await restoreFirstNotice(context);

  const lastRequest = context.api.getRequests('put', '/recipes/{recipeId}').at(-1);
  expect(lastRequest.body.baseMutationId).toBe('deletion-id');
});

it('reports an edit that overrode a deletion', async () => {
  const { database } = await syncConflictingEdit(
    { ...recipe, ...localVersion },
    { superseded: null }
  );

  expect(await listNotices(database)).toMatchObject([
    { kind: 'deletedElsewhere', title: 'Waffles' },
  ]);
});

it('restores a deleted recipe, with a notice, when a later edit overrides the deletion', async () => {
  const { api, session, database, sync } = await startTestSession({ recipes: [recipe] });
  const response = buildRecipeResponse(remoteRecipe, { changedElsewhere: true });
  api.stub('post', '/recipes/{recipeId}/delete', response);

  await deleteRecipe(session, recipe);
  await sync.syncRecords();

  expect(await loadRecipe(database, recipe.id)).toMatchObject({ title: 'Crêpes' });
  expect(await listNotices(database)).toMatchObject([{ kind: 'deletionOverridden' }]);
});

describe('several offline edits of one recipe', () => {
  async function syncOfflineEdits(buildResponse) {
    const { api, session, database, sync } = await startTestSession({ recipes: [recipe] });
    for (const title of ['First', 'Second', 'Third']) {
      await renameRecipe(session, recipe.id, title);
    }
    api.stub('put', '/recipes/{recipeId}', buildResponse);
    await sync.syncRecords();
    return listNotices(database);
  }

  it('yield one notice, with the last edit, if they all lose', async () => {
    const notices = await syncOfflineEdits(({ body }) =>
      buildRecipeResponse(remoteRecipe, { changedElsewhere: true, superseded: body.recipe })
    );

    expect(notices).toMatchObject([{ recipe: { title: 'Third' } }]);
  });

  it('yield one notice, with the other version, if the first wins', async () => {
    const notices = await syncOfflineEdits((request) => {
      const isConflict = request.body.baseMutationId === recipe.lastMutationId;
      const superseded = isConflict ? remoteRecipe : null;
      return { ...buildAcceptedSave(request), changedElsewhere: isConflict, superseded };
    });

    expect(notices).toMatchObject([{ recipe: { title: 'Crêpes' } }]);
  });
});

describe('Undo, when another device has replaced the deleted version', () => {
  it.each([
    ['the server', null],
    ['this device', remoteRecipe],
  ])('keeps that version in a notice if %s has the replacement', async (_holder, knownRecipe) => {
    const { api, session, database, sync } = await startTestSession({ recipes: [recipe] });
    api.stub('post', '/recipes/{recipeId}/delete', buildRecipeResponse(knownRecipe));
    api.stub('post', '/recipes/{recipeId}/undo-delete', buildRecipeResponse(remoteRecipe));
    const { undoDeletion } = await deleteRecipe(session, recipe);
    await sync.syncRecords();

    await undoDeletion();
    await sync.syncRecords();

    expect(await listNotices(database)).toMatchObject([
      { kind: 'changedElsewhere', recipe: { title: 'Pancakes' } },
    ]);
  });
});
