import { createMemoryFileStorage } from '../../../dev/standIns/fileStorage';
import { BLANK_FORM_VALUES } from '../../../src/schemas/recipeForm';
import { listDraftSummaries, saveDraft } from '../../../src/services/database/draftRepository';
import { deleteUnusedPhotoFiles, importPhotoFile } from '../../../src/services/photos/photoFiles';
import { recipeRecordType } from '../../../src/services/recipes/recipeRecordType';
import { buildDraft } from '../../support/draftFactories';
import { buildRecipe } from '../../support/factories';
import { openTestDatabase, seedRecords } from '../../support/testDatabase';

it('omits a draft whose recipe is already saved', async () => {
  const database = await openTestDatabase();
  const draft = buildDraft();
  await saveDraft(database, draft);

  await seedRecords(database, recipeRecordType, [buildRecipe({ id: draft.id })]);

  expect(await listDraftSummaries(database)).toEqual([]);
});

it('excludes a draft’s photo from the deletion of unused files', async () => {
  const database = await openTestDatabase();
  const directory = await createMemoryFileStorage().openDirectory('photos');
  await importPhotoFile(directory, 'file:///unused.jpg');
  const fileName = await importPhotoFile(directory, 'file:///draft.jpg');
  const formValues = { ...BLANK_FORM_VALUES, photoChange: { fileName } };
  await saveDraft(database, buildDraft({ formValues }));

  await deleteUnusedPhotoFiles(database, directory);

  expect(await directory.listFileNames()).toEqual([fileName]);
});
