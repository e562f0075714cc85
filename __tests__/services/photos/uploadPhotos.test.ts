import { loadRecipe } from '../../../src/services/database/recipeRepository';
import { updateRecipe } from '../../../src/services/recipes/recipeActions';
import { loadSyncStatus } from '../../../src/services/sync/syncStatus';
import { buildRecipe } from '../../support/factories';
import {
  buildRecipeResponse,
  renameRecipe,
  startTestSession,
  stubAcceptedSaves,
} from '../../support/testSession';
import { waitUntil } from '../../support/waitUntil';

const PHOTO_URI = 'data:image/jpeg;base64,/9j/2Q==';
const recipe = buildRecipe();

function setPhoto(session, photoUri: string | null) {
  return updateRecipe(session, { baseRecipe: recipe, content: recipe, photoUri });
}

function stubAcceptedPhotos(api) {
  api.stub('post', '/photos', { photoKey: 'photo-key' });
  api.stub('put', '/recipes/{recipeId}/photo', ({ body }) =>
    buildRecipeResponse({ ...recipe, photoKey: body.photoKey })
  );
}

/** Resolves, once an upload is in flight, to a function that completes it. */
function stubSuspendedUpload(api) {
  return new Promise<() => void>((resolveStart) => {
    api.stub(
      'post',
      '/photos',
      () => new Promise((resolve) => resolveStart(() => resolve({ photoKey: 'photo-key' })))
    );
  });
}

function waitForStatus(database, expectedStatus) {
  return waitUntil(async () =>
    expect(await loadSyncStatus(database)).toMatchObject(expectedStatus)
  );
}

it('keeps a photo that was added offline across a restart', async () => {
  const { session, sessionManager } = await startTestSession({ recipes: [recipe] });
  await setPhoto(session, PHOTO_URI);

  await sessionManager.closeSession();
  await sessionManager.restoreSession();

  const { database, photoDirectory } = sessionManager.getSession();
  const { localPhoto } = await loadRecipe(database, recipe.id);
  expect(photoDirectory.getFileUri(localPhoto.fileName)).toBe(PHOTO_URI);
});

it('deletes the file of a removed photo at the next start', async () => {
  const { session, sessionManager } = await startTestSession({ recipes: [recipe] });
  await setPhoto(session, PHOTO_URI);
  await setPhoto(session, null);

  await sessionManager.closeSession();
  await sessionManager.restoreSession();

  expect(await sessionManager.getSession().photoDirectory.listFileNames()).toEqual([]);
});

it('attaches an uploaded photo, and keeps its file for use offline', async () => {
  const { api, session, database } = await startTestSession({ recipes: [recipe] });
  stubAcceptedPhotos(api);

  await setPhoto(session, PHOTO_URI);
  await waitForStatus(database, { pendingCount: 0 });

  expect(await loadRecipe(database, recipe.id)).toMatchObject({
    photoKey: 'photo-key',
    localPhoto: { failureReason: null },
  });
});

it('syncs an edit while an upload is in flight', async () => {
  const { api, session } = await startTestSession({ recipes: [recipe] });
  stubAcceptedSaves(api);
  const [completeUpload] = await Promise.all([
    stubSuspendedUpload(api),
    setPhoto(session, PHOTO_URI),
  ]);

  await renameRecipe(session, recipe.id, 'Waffles');

  expect(api.getRequests('put', '/recipes/{recipeId}')).toHaveLength(1);
  completeUpload();
});

it('attaches only the new photo when one is replaced during its upload', async () => {
  const { api, session, database } = await startTestSession({ recipes: [recipe] });
  stubAcceptedPhotos(api);
  const [completeUpload] = await Promise.all([
    stubSuspendedUpload(api),
    setPhoto(session, PHOTO_URI),
  ]);

  api.stub('post', '/photos', { photoKey: 'new-photo-key' });
  await setPhoto(session, PHOTO_URI);
  completeUpload();
  await waitForStatus(database, { pendingCount: 0 });

  expect(api.getRequests('put', '/recipes/{recipeId}/photo')).toMatchObject([
    { body: { photoKey: 'new-photo-key' } },
  ]);
});

it.each([
  ['post', '/photos', 'offline'],
  ['post', '/photos', 'too_large'],
  ['put', '/recipes/{recipeId}/photo', 'not_found'],
])('uploads a photo on retry after %s %s failed as %s', async (method, path, reason) => {
  const { api, session, database, sync } = await startTestSession({ recipes: [recipe] });
  stubAcceptedPhotos(api);
  api.stubError(method, path, reason);
  await setPhoto(session, PHOTO_URI);
  await waitForStatus(database, { failedPhotoCount: 1 });

  stubAcceptedPhotos(api);
  await sync.retryRejected();
  await waitForStatus(database, { pendingCount: 0 });

  expect(await loadRecipe(database, recipe.id)).toMatchObject({ photoKey: 'photo-key' });
});
