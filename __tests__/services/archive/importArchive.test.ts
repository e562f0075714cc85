import {
  createMemoryArchiveFiles,
  createMemoryInputFile,
} from '../../../dev/standIns/archiveFiles';
import { importArchive } from '../../../src/services/archive/importArchive';
import { serializeRecipe } from '../../../src/services/archive/serializeRecipe';
import { listRecipeTitles } from '../../../src/services/database/archiveRepository';
import { loadRecipe } from '../../../src/services/database/recipeRepository';
import { loadQuotaUsage } from '../../../src/services/recipes/quotaUsage';
import { updateRecipe } from '../../../src/services/recipes/recipeActions';
import { createId } from '../../../src/utils/ids';
import {
  buildRecipeNode,
  buildZip,
  encodeJson,
  ignoreProgress,
  PHOTO_BYTES,
} from '../../support/archiveFactories';
import {
  buildIngredient,
  buildRecipe,
  buildStep,
  TEST_HOUSEHOLD_ID,
} from '../../support/factories';
import { startTestSession } from '../../support/testSession';

async function startDevice(recipes = []) {
  const { session, database } = await startTestSession({ recipes });
  const archiveFiles = createMemoryArchiveFiles();
  return {
    session,
    archiveFiles,
    importBytes: (bytes, reportProgress = ignoreProgress) =>
      importArchive(createMemoryInputFile('recipes', bytes), {
        session,
        archiveFiles,
        defaultLanguage: 'en-US',
        reportProgress,
      }),
    loadRecipes: async () =>
      Promise.all((await listRecipeTitles(database)).map(({ id }) => loadRecipe(database, id))),
  };
}

/** Builds an uncompressed export in which every recipe has a photo. */
function buildExport(...recipes) {
  const files = recipes.flatMap((recipe, index) => [
    [`${index}/recipe.json`, Buffer.from(serializeRecipe(recipe, 'full.jpg'))],
    [`${index}/full.jpg`, PHOTO_BYTES],
  ]);
  return buildZip(Object.fromEntries(files), 0);
}

describe('an export', () => {
  it('is restored exactly, without parsing or decoding its text', async () => {
    const ingredient = { quantity: 1 / 3, unit: 'glug', name: '2% milk', note: 'warm, (not hot)' };
    const step = { text: '1. Rest for 5 minutes.\n<b>Really</b>.', timerSeconds: 47 };
    const fields = {
      title: 'Fish &amp; chips 🐟',
      servings: 3,
      prepMin: 0,
      cookMin: 95,
      tags: ['salt, vinegar'],
      transcript: '  um, so\r\nyou need…',
      language: 'cmn-Hans-CN',
      createdAt: '2019-05-06T07:08:09.123Z',
    };
    const device = await startDevice();

    await device.importBytes(
      buildExport(
        buildRecipe({
          ...fields,
          ingredients: [buildIngredient(ingredient)],
          steps: [buildStep(step)],
        })
      )
    );

    expect(await device.loadRecipes()).toMatchObject([
      { ...fields, ingredients: [ingredient], steps: [step] },
    ]);
  });

  it('has its photo stored without conversion', async () => {
    const device = await startDevice();
    device.archiveFiles.convertPhoto = async () => Buffer.from('converted');

    await device.importBytes(buildExport(buildRecipe()));

    const [{ localPhoto }] = await device.loadRecipes();
    const file = await device.session.photoDirectory.readFile(localPhoto.fileName);
    expect(await file.text()).toBe('photo content');
  });

  it('uses no dictation', async () => {
    const { importBytes, session } = await startDevice();

    await importBytes(buildExport(buildRecipe({ source: 'dictated' })));

    expect(await loadQuotaUsage(session.database)).toEqual({ recipeCount: 1, dictationCount: 0 });
  });

  it('keeps two personal recipes with equal content', async () => {
    const { importBytes } = await startDevice();

    expect(await importBytes(buildExport(buildRecipe(), buildRecipe()))).toMatchObject({
      recipeCount: 2,
    });
  });

  it('yields one recipe for an original and its unchanged household copy', async () => {
    const { importBytes } = await startDevice();

    const result = await importBytes(
      buildExport(buildRecipe(), buildRecipe({ householdId: TEST_HOUSEHOLD_ID }))
    );

    expect(result).toMatchObject({ recipeCount: 1, omissions: [{ reason: 'duplicate' }] });
  });

  it.each([
    ['another account', { ownerId: createId() }],
    ['a household', { householdId: TEST_HOUSEHOLD_ID }],
  ])('gives a recipe of %s a new id in the personal cookbook', async (_origin, fields) => {
    const original = buildRecipe(fields);
    const device = await startDevice();

    await device.importBytes(buildExport(original));

    const [recipe] = await device.loadRecipes();
    expect(recipe.id).not.toBe(original.id);
    expect(recipe).toMatchObject({ ownerId: device.session.userId, householdId: null });
  });

  it('adds no recipe whose content is in the cookbook under another id', async () => {
    const { importBytes } = await startDevice([buildRecipe()]);

    const result = await importBytes(buildExport(buildRecipe()));

    expect(result).toMatchObject({
      recipeCount: 0,
      omissions: [{ name: 'Pancakes', reason: 'duplicate' }],
    });
  });
});

describe.each([
  ['the account’s export', buildExport(buildRecipe())],
  ['another account’s export', buildExport(buildRecipe({ ownerId: createId() }))],
  ['another app’s file', encodeJson([buildRecipeNode(), buildRecipeNode()])],
])('a second import of %s', (_origin, bytes) => {
  it('neither duplicates nor overwrites a recipe that was edited since', async () => {
    const device = await startDevice();
    await device.importBytes(bytes);
    const [baseRecipe] = await device.loadRecipes();
    await updateRecipe(device.session, { baseRecipe, content: { ...baseRecipe, title: 'Edited' } });

    await device.importBytes(bytes);

    expect(await device.loadRecipes()).toMatchObject([{ title: 'Edited' }]);
  });

  it('creates the same record on a device that has not received the first', async () => {
    const [firstDevice, secondDevice] = [await startDevice(), await startDevice()];

    await firstDevice.importBytes(bytes);
    await secondDevice.importBytes(bytes);

    const [{ id, ingredients, steps }] = await firstDevice.loadRecipes();
    expect(await secondDevice.loadRecipes()).toMatchObject([{ id, ingredients, steps }]);
  });
});

it('fills the free quota and lists the recipes that exceed it', async () => {
  const { importBytes } = await startDevice(Array.from({ length: 19 }, () => buildRecipe()));

  const result = await importBytes(
    encodeJson(['Soup', 'Stew'].map((name) => buildRecipeNode({ name })))
  );

  expect(result).toEqual({
    recipeCount: 1,
    photoCount: 0,
    omissions: [{ name: 'Stew', reason: 'quota' }],
  });
});

it.each([
  ['remotePhoto', { 'a.json': buildRecipeNode({ image: 'https://example.com/a.jpg' }) }],
  ['unreadablePhoto', { 'a.json': buildRecipeNode(), 'a.jpg': PHOTO_BYTES }],
])('adds a recipe without its photo and reports %s', async (reason, files) => {
  const { importBytes, archiveFiles } = await startDevice();
  archiveFiles.convertPhoto = () => Promise.reject(new Error('Decoding failed.'));

  const result = await importBytes(buildZip(files));

  expect(result).toEqual({
    recipeCount: 1,
    photoCount: 0,
    omissions: [{ name: 'Tomato soup', reason }],
  });
});

it('changes nothing if the last photo fails its checksum', async () => {
  const zip = buildExport(buildRecipe(), buildRecipe());
  zip[zip.lastIndexOf('photo content')] ^= 1;
  const device = await startDevice();

  await expect(device.importBytes(zip)).rejects.toMatchObject({ reason: 'damagedZip' });

  expect(await device.loadRecipes()).toEqual([]);
  expect(await device.session.photoDirectory.listFileNames()).toEqual([]);
});

it.each(['reading', 'extractingPhotos', 'saving'])(
  'changes nothing if it is cancelled while %s',
  async (cancelledStage) => {
    const device = await startDevice();

    const promise = device.importBytes(
      buildExport(buildRecipe(), buildRecipe()),
      async ({ stage, completedCount }) => {
        if (stage === cancelledStage && completedCount === 1) throw new Error('Cancelled.');
      }
    );

    await expect(promise).rejects.toThrow('Cancelled.');
    expect(await device.loadRecipes()).toEqual([]);
    expect(await device.session.photoDirectory.listFileNames()).toEqual([]);
  }
);
