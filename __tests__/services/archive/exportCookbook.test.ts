import { strFromU8, unzipSync } from 'fflate';
import { createMemoryArchiveFiles } from '../../../dev/standIns/archiveFiles';
import { ApiError } from '../../../src/services/api/apiError';
import { exportCookbook, PHOTO_BATCH_SIZE } from '../../../src/services/archive/exportCookbook';
import { createRecipe } from '../../../src/services/recipes/recipeActions';
import { createId } from '../../../src/utils/ids';
import { ignoreProgress, PHOTO_BYTES } from '../../support/archiveFactories';
import { buildRecipe, buildRecipeContent } from '../../support/factories';
import { startTestSession } from '../../support/testSession';

async function runExport(session, reportProgress = ignoreProgress) {
  const result = await exportCookbook(session, createMemoryArchiveFiles(), reportProgress);
  const files = unzipSync(new Uint8Array(await (await fetch(result.uri)).arrayBuffer()));
  return { result, files };
}

/** Starts a synced session whose recipes each have a photo on the server. */
async function startPhotoSession(recipeCount: number) {
  const recipes = Array.from({ length: recipeCount }, () => buildRecipe({ photoKey: createId() }));
  const { session, sync } = await startTestSession({ recipes });
  await sync.syncRecords();
  const downloadPhoto = jest.fn(async () => ({ data: Uint8Array.from(PHOTO_BYTES).buffer }));
  return { session: { ...session, api: { GET: downloadPhoto } }, downloadPhoto };
}

it('writes a recipe as schema.org JSON', async () => {
  const recipe = buildRecipe({ servings: 4, prepMin: 10, cookMin: 65, tags: ['sweet', 'quick'] });
  const { session } = await startTestSession({ recipes: [recipe] });

  const { files } = await runExport(session);

  expect(JSON.parse(strFromU8(files['0001-pancakes/recipe.json']))).toMatchObject({
    '@context': 'https://schema.org',
    '@type': 'Recipe',
    name: 'Pancakes',
    recipeYield: '4',
    cookTime: 'PT1H5M',
    totalTime: 'PT1H15M',
    keywords: 'sweet, quick',
    recipeIngredient: ['2 cups flour', '1 egg'],
    recipeInstructions: [{ '@type': 'HowToStep', text: 'Mix.' }, { text: 'Fry for 3 minutes.' }],
  });
});

it('gives recipes with the same title distinct, safe paths', async () => {
  const recipes = [1, 2].map(() => buildRecipe({ title: '../Crème: brûlée?' }));
  const { session } = await startTestSession({ recipes });

  const { files } = await runExport(session);

  expect(Object.keys(files)).toEqual([
    '0001-crème-brûlée/recipe.json',
    '0002-crème-brûlée/recipe.json',
  ]);
});

it('includes a recipe and a photo that have not synced', async () => {
  const { session, sync } = await startTestSession();
  await sync.syncRecords();
  await createRecipe(session, {
    content: buildRecipeContent(),
    source: 'manual',
    householdId: null,
    photoUri: 'data:,local',
  });

  const { files } = await runExport(session);

  expect(strFromU8(files['0001-pancakes/full.jpg'])).toBe('local');
});

it('names the recipe whose photo could not be downloaded, and exports the rest', async () => {
  const { session, downloadPhoto } = await startPhotoSession(2);
  downloadPhoto.mockRejectedValueOnce(new ApiError('not_found', 'Stubbed not_found.'));

  const { result } = await runExport(session);

  expect(result).toMatchObject({ recipeCount: 2, photoCount: 1, missingPhotoTitles: ['Pancakes'] });
});

it('stops downloading after a whole batch gets no response', async () => {
  const { session, downloadPhoto } = await startPhotoSession(12);
  downloadPhoto.mockRejectedValue(new ApiError('offline', 'Stubbed offline.'));

  const { result } = await runExport(session);

  expect(downloadPhoto).toHaveBeenCalledTimes(PHOTO_BATCH_SIZE);
  expect(result.missingPhotoTitles).toHaveLength(12);
});

it('writes each batch of photos before it downloads the next', async () => {
  const { session, downloadPhoto } = await startPhotoSession(10);
  const downloadCounts = new Set();
  const file = {
    appendBytes: () => downloadCounts.add(downloadPhoto.mock.calls.length),
    getUri: () => '',
  };

  await exportCookbook(
    session,
    { ...createMemoryArchiveFiles(), createTemporaryFile: () => file },
    ignoreProgress
  );

  expect([...downloadCounts]).toEqual([4, 8, 10]);
});

it('deletes the partial zip when it is cancelled', async () => {
  const { session } = await startPhotoSession(10);
  const archiveFiles = createMemoryArchiveFiles();
  const reportProgress = jest
    .fn()
    .mockResolvedValueOnce(undefined)
    .mockRejectedValue(new Error('Cancelled.'));

  await expect(exportCookbook(session, archiveFiles, reportProgress)).rejects.toThrow('Cancelled.');

  expect(archiveFiles.countTemporaryFiles()).toBe(0);
});

it('rejects an export before the first pull is complete', async () => {
  const { session, api } = await startTestSession({ recipes: [buildRecipe()] });
  api.stubError('get', '/changes', 'offline');

  await expect(runExport(session)).rejects.toMatchObject({ reason: 'notSynced' });
});
