import type { ImportOmission, ImportResult, ProgressReporter } from '../../types/archive';
import { deriveId } from '../../utils/ids';
import { LIMITS } from '../../utils/limits';
import type { SqlExecutor } from '../database/database';
import { saveLocalPhoto } from '../database/localPhotoRepository';
import type { ArchiveFiles, InputFile } from '../device/archiveFiles';
import { importPhotoFile } from '../photos/photoFiles';
import { enqueueContentMutation, loadStoredRecipe } from '../recipes/recipeActions';
import type { Session } from '../session/session';
import { readArchive, type ImportCandidate } from './readArchive';
import { selectCandidates } from './selectCandidates';

interface ImportContext {
  session: Session;
  archiveFiles: ArchiveFiles;
  defaultLanguage: string;
  reportProgress: ProgressReporter;
}

/** Adds the new recipes of `file` to the personal cookbook. If it rejects, nothing has changed. */
export async function importArchive(
  file: InputFile,
  context: ImportContext
): Promise<ImportResult> {
  const { session, defaultLanguage, reportProgress } = context;
  const { userId } = session;
  const archive = await readArchive(file, { userId, defaultLanguage }, reportProgress);
  const { candidates, omissions } = await selectCandidates(session, archive.candidates);
  const photoFileNames = await saveCandidates(candidates, context);

  const photoOmissions = candidates
    .filter(({ id, photo }) => photo !== null && !photoFileNames.has(id))
    .map(({ content, photo }): ImportOmission => ({
      name: content.title,
      reason: photo === 'remotePhoto' ? photo : 'unreadablePhoto',
    }));
  return {
    recipeCount: candidates.length,
    photoCount: photoFileNames.size,
    omissions: [...archive.omissions, ...omissions, ...photoOmissions],
  };
}

/** Stores the photos, then the recipes in one transaction. Returns photo file names by recipe id. */
async function saveCandidates(
  candidates: ImportCandidate[],
  context: ImportContext
): Promise<Map<string, string>> {
  const { session, reportProgress } = context;
  const totalCount = candidates.length;
  const photoFileNames = new Map<string, string>();
  try {
    for (const [index, candidate] of candidates.entries()) {
      await reportProgress({ stage: 'extractingPhotos', completedCount: index, totalCount });
      const jpeg = await extractPhoto(candidate, context.archiveFiles);
      if (jpeg) photoFileNames.set(candidate.id, await storePhoto(jpeg, context));
    }
    await session.sync.commitChanges(async (transaction) => {
      for (const [index, candidate] of candidates.entries()) {
        await reportProgress({ stage: 'saving', completedCount: index, totalCount });
        await saveRecipe(transaction, session.userId, candidate, photoFileNames.get(candidate.id));
      }
    });
    return photoFileNames;
  } catch (error) {
    for (const fileName of photoFileNames.values()) {
      await session.photoDirectory.deleteFile(fileName);
    }
    throw error;
  }
}

async function extractPhoto(
  { photo, origin }: ImportCandidate,
  archiveFiles: ArchiveFiles
): Promise<Uint8Array | null> {
  if (photo === null || typeof photo === 'string') return null;
  const bytes = await photo.readContent();
  // An exported photo is already a resized JPEG, and encoding it again would lower its quality.
  if (origin !== null && bytes.length <= LIMITS.photoBytes) return bytes;
  return archiveFiles.convertPhoto(bytes).catch(() => null);
}

async function storePhoto(
  jpeg: Uint8Array,
  { session, archiveFiles }: ImportContext
): Promise<string> {
  const file = archiveFiles.createTemporaryFile('photo.jpg');
  try {
    file.appendBytes(jpeg);
    return await importPhotoFile(session.photoDirectory, file.getUri());
  } finally {
    file.delete();
  }
}

async function saveRecipe(
  transaction: SqlExecutor,
  ownerId: string,
  { id, content, createdAt }: ImportCandidate,
  photoFileName: string | undefined
): Promise<void> {
  // A pull can deliver the recipe between its selection and this transaction.
  if ((await loadStoredRecipe(transaction, id)) !== null) return;

  if (photoFileName) await saveLocalPhoto(transaction, id, photoFileName);
  const recipe = {
    ...content,
    ingredients: assignRowIds(content.ingredients, id, 'ingredient'),
    steps: assignRowIds(content.steps, id, 'step'),
    id,
    ownerId,
    householdId: null,
    // The source 'dictated' would count against the dictation quota.
    source: 'manual' as const,
    copiedFromId: null,
    photoKey: null,
    createdAt: createdAt ?? new Date().toISOString(),
  };
  await enqueueContentMutation(transaction, 'save', recipe, null);
}

/** The ids are deterministic, so that equal imports on two devices raise no conflict. */
function assignRowIds<Row>(
  rows: Row[],
  recipeId: string,
  listName: string
): (Row & { id: string })[] {
  return rows.map((row, index) => ({ ...row, id: deriveId(recipeId, listName, String(index)) }));
}
