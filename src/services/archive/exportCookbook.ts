import { strToU8 } from 'fflate';
import type { ExportResult, ProgressReporter } from '../../types/archive';
import type { LocalRecipe } from '../../types/recipe';
import { getCalendarDate } from '../../utils/calendarDates';
import { hasErrorReason } from '../api/apiError';
import { loadRecipe } from '../database/recipeRepository';
import type { ArchiveFiles } from '../device/archiveFiles';
import { fetchPhoto } from '../photos/downloadPhotos';
import type { Session } from '../session/session';
import { loadCookbookIndex } from './cookbookIndex';
import { serializeRecipe } from './serializeRecipe';
import { createZipWriter, type ZipWriter } from './zipWriter';

type ExportSummary = Omit<ExportResult, 'uri' | 'fileName'>;

/** The number of photos that are downloaded, and held in memory, at a time. */
export const PHOTO_BATCH_SIZE = 4;
const PHOTO_FILE_NAME = 'full.jpg';
const MAX_SLUG_LENGTH = 40;

/** Writes the personal and household recipes to a temporary zip, which replaces any earlier one. */
export async function exportCookbook(
  session: Session,
  archiveFiles: ArchiveFiles,
  reportProgress: ProgressReporter
): Promise<ExportResult> {
  archiveFiles.deleteTemporaryFiles();
  const fileName = `Tellspoon-${getCalendarDate(new Date())}.zip`;
  const file = archiveFiles.createTemporaryFile(fileName);
  try {
    const zip = createZipWriter(file);
    const summary = await writeRecipes(session, zip, reportProgress);
    zip.finish();
    return { ...summary, fileName, uri: file.getUri() };
  } catch (error) {
    file.delete();
    throw error;
  }
}

async function writeRecipes(
  session: Session,
  zip: ZipWriter,
  reportProgress: ProgressReporter
): Promise<ExportSummary> {
  const index = await loadCookbookIndex(session);
  const loadPhoto = createPhotoLoader(session);
  const summary: ExportSummary = { recipeCount: 0, photoCount: 0, missingPhotoTitles: [] };

  for (let start = 0; start < index.length; start += PHOTO_BATCH_SIZE) {
    await reportProgress({ stage: 'exporting', completedCount: start, totalCount: index.length });
    const batch = index.slice(start, start + PHOTO_BATCH_SIZE);
    const rows = await Promise.all(batch.map(({ id }) => loadRecipe(session.database, id)));
    // A pull can delete a recipe during the export.
    const recipes = rows.filter((recipe) => recipe !== null);
    const photos = await Promise.all(recipes.map(loadPhoto));

    recipes.forEach((recipe, batchIndex) => {
      const photo = photos[batchIndex];
      summary.recipeCount += 1;
      const directoryName = formatDirectoryName(summary.recipeCount, recipe.title);
      const json = serializeRecipe(recipe, photo ? PHOTO_FILE_NAME : undefined);
      zip.addEntry(`${directoryName}/recipe.json`, strToU8(json));
      if (photo) {
        zip.addEntry(`${directoryName}/${PHOTO_FILE_NAME}`, photo, { level: 0 });
        summary.photoCount += 1;
      } else if (recipe.photoKey !== null || recipe.localPhoto !== null) {
        summary.missingPhotoTitles.push(recipe.title);
      }
    });
  }
  return summary;
}

/** The loader resolves to null if the recipe has no photo, or if it is unavailable. */
function createPhotoLoader({
  api,
  photoDirectory,
}: Session): (recipe: LocalRecipe) => Promise<Uint8Array | null> {
  let consecutiveOfflineCount = 0;

  return async ({ localPhoto, photoKey }) => {
    try {
      if (localPhoto !== null) {
        const file = await photoDirectory.readFile(localPhoto.fileName);
        return new Uint8Array(await file.arrayBuffer());
      }
      // On a stalled connection, every further batch would wait for the timeout.
      if (photoKey === null || consecutiveOfflineCount >= PHOTO_BATCH_SIZE) return null;

      const buffer = await fetchPhoto(api, photoKey);
      consecutiveOfflineCount = 0;
      return new Uint8Array(buffer);
    } catch (error) {
      if (hasErrorReason(error, 'offline')) consecutiveOfflineCount += 1;
      return null;
    }
  };
}

function formatDirectoryName(sequenceNumber: number, title: string): string {
  const shortTitle = [...title.toLowerCase()].slice(0, MAX_SLUG_LENGTH).join('');
  const words = shortTitle.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return [String(sequenceNumber).padStart(4, '0'), ...words].join('-');
}
