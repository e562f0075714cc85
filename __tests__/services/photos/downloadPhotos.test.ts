import { loadRecipe } from '../../../src/services/database/recipeRepository';
import { downloadPhotos } from '../../../src/services/photos/downloadPhotos';
import { updateRecipe } from '../../../src/services/recipes/recipeActions';
import { createErrorResponse } from '../../support/apiStub';
import { buildChangePage, buildRecipe } from '../../support/factories';
import { startTestSession } from '../../support/testSession';
import { waitUntil } from '../../support/waitUntil';

const recipe = buildRecipe({ photoKey: 'photo-key' });
const newerRecipe = buildRecipe({ photoKey: 'newer-key', createdAt: '2027-02-01T12:00:00Z' });

/** The stubbed server responds with a photo's key as its content. */
async function startPhotoSession(recipes) {
  const context = await startTestSession({ recipes });
  context.api.stub('get', '/photos/{photoKey}', ({ params }) => new Response(params.photoKey));
  return context;
}

function runDownloads(session, signal = new AbortController().signal) {
  return downloadPhotos(session, signal, jest.fn());
}

async function readPhoto({ database, photoDirectory }) {
  const { localPhoto } = await loadRecipe(database, recipe.id);
  return (await photoDirectory.readFile(localPhoto.fileName)).text();
}

it('stores the photo of a pulled recipe without displaying it', async () => {
  const { api, session, sync } = await startPhotoSession([]);
  api.stub('get', '/changes', buildChangePage({ recipes: [recipe], cursor: 1 }));

  await sync.syncRecords();

  await waitUntil(async () => expect(await readPhoto(session)).toBe('photo-key'));
});

it('replaces a stored photo after another device changes it', async () => {
  const { api, session, sync } = await startPhotoSession([recipe]);
  await runDownloads(session);
  await sync.syncRecords();
  const recipes = [{ ...recipe, photoKey: 'changed-key' }];
  api.stub('get', '/changes', buildChangePage({ recipes, cursor: 1 }));

  await sync.syncRecords();

  await waitUntil(async () => expect(await readPhoto(session)).toBe('changed-key'));
});

it('does not download a stored photo again after a restart', async () => {
  const { api, session, sessionManager } = await startPhotoSession([recipe]);
  await runDownloads(session);

  await sessionManager.closeSession();
  await sessionManager.restoreSession();
  await runDownloads(sessionManager.getSession());

  expect(api.getRequests('get', '/photos/{photoKey}')).toHaveLength(1);
});

it('keeps a photo that the user attaches during a download', async () => {
  const { api, session } = await startPhotoSession([recipe]);
  api.stub('get', '/photos/{photoKey}', async () => {
    await updateRecipe(session, { baseRecipe: recipe, content: recipe, photoUri: 'data:,local' });
    return new Response('remote');
  });

  await runDownloads(session);

  expect(await readPhoto(session)).toBe('local');
});

it.each([
  ['not_found', 'fulfilled'],
  ['server_error', 'rejected'],
])('downloads the other photos after %s, and is then %s', async (reason, expectedStatus) => {
  const { api, session } = await startPhotoSession([recipe, newerRecipe]);
  api.stub('get', '/photos/{photoKey}', ({ params: { photoKey } }) =>
    photoKey === newerRecipe.photoKey ? createErrorResponse(reason) : new Response(photoKey)
  );

  const [{ status }] = await Promise.allSettled([runDownloads(session)]);

  expect(await readPhoto(session)).toBe('photo-key');
  expect(status).toBe(expectedStatus);
});

it('starts no further download after the signal aborts', async () => {
  const { api, session } = await startPhotoSession([recipe, newerRecipe]);
  const controller = new AbortController();
  api.stub('get', '/photos/{photoKey}', () => {
    controller.abort();
    return new Response('remote');
  });

  await runDownloads(session, controller.signal);

  expect(api.getRequests('get', '/photos/{photoKey}')).toHaveLength(1);
});
