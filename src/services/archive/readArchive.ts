import type { ImportOmission, PhotoOmissionReason, ProgressReporter } from '../../types/archive';
import { groupByKey } from '../../utils/groupByKey';
import { LIMITS } from '../../utils/limits';
import type { InputFile } from '../device/archiveFiles';
import { isJsonEntry, listArchiveEntries } from './archiveEntries';
import { ArchiveError } from './archiveError';
import { ARCHIVE_LIMITS } from './archiveLimits';
import { findPhoto, getDirectoryPath, type PhotoSource } from './findPhoto';
import { readFirstText, type JsonObject } from './jsonValues';
import { readRecipe, type ArchivedRecipe, type ReadOptions } from './readRecipe';
import { parseRecipeNodes } from './recipeNodes';
import { isZipFile, type ZipEntry } from './zipReader';

export interface ImportCandidate extends ArchivedRecipe {
  photo: PhotoSource | PhotoOmissionReason | null;
}

export interface CandidateList {
  candidates: ImportCandidate[];
  omissions: ImportOmission[];
}

/** Reads the recipes of a zip or JSON file. Their photos stay in `file` until they are requested. */
export async function readArchive(
  file: InputFile,
  options: ReadOptions,
  reportProgress: ProgressReporter
): Promise<CandidateList> {
  const isZip = await isZipFile(file);
  const maxSize = isZip ? ARCHIVE_LIMITS.zipBytes : ARCHIVE_LIMITS.entryBytes;
  if (file.size > maxSize) {
    throw new ArchiveError('fileTooLarge', `File size ${file.size} exceeds ${maxSize}.`);
  }
  const entries = isZip ? await listArchiveEntries(file, reportProgress) : [];
  const jsonEntries = isZip ? entries.filter(isJsonEntry) : [createFileEntry(file)];
  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));
  const jsonEntriesByDirectory = groupByKey(jsonEntries, ({ path }) => getDirectoryPath(path));
  const candidates: ImportCandidate[] = [];
  const omissions: ImportOmission[] = [];
  let recipeCount = 0;

  for (const [entryIndex, { path, readContent }] of jsonEntries.entries()) {
    const entryProgress = { completedCount: entryIndex, totalCount: jsonEntries.length };
    await reportProgress({ stage: 'reading', ...entryProgress });
    const bytes = await readContent();
    const nodes = isZip ? tryParseRecipeNodes(bytes) : parseRecipeNodes(bytes);
    if (!nodes?.length) {
      omissions.push({ name: path, reason: nodes ? 'notRecipe' : 'unreadable' });
      continue;
    }
    recipeCount += nodes.length;
    if (recipeCount > ARCHIVE_LIMITS.recipeCount) {
      throw new ArchiveError('tooManyRecipes', `${recipeCount} exceeds the limit on recipeCount.`);
    }

    const isOnlyRecipeInDirectory =
      nodes.length === 1 && jsonEntriesByDirectory.get(getDirectoryPath(path))?.length === 1;
    const location = { jsonPath: path, entriesByPath, isOnlyRecipeInDirectory };
    for (const [nodeIndex, node] of nodes.entries()) {
      const nodeProgress = { completedCount: nodeIndex, totalCount: nodes.length };
      await reportProgress({
        stage: 'reading',
        ...(jsonEntries.length > 1 ? entryProgress : nodeProgress),
      });
      const outcome = readRecipe(node, options);
      if (typeof outcome === 'string') {
        const name = readFirstText(node.name).slice(0, LIMITS.titleLength) || path;
        omissions.push({ name, reason: outcome });
      } else {
        candidates.push({ ...outcome, photo: findPhoto(node, location) });
      }
    }
  }

  if (recipeCount === 0 && omissions.every(({ reason }) => reason === 'notRecipe')) {
    throw new ArchiveError('noRecipes', `${file.name} contains no recipe.`);
  }
  return { candidates, omissions };
}

function createFileEntry(file: InputFile): ZipEntry {
  return { path: file.name, size: file.size, readContent: () => file.readBytes(0, file.size) };
}

/** Returns null for a malformed file, which does not block the others in an intact zip. */
function tryParseRecipeNodes(bytes: Uint8Array): JsonObject[] | null {
  try {
    return parseRecipeNodes(bytes);
  } catch {
    return null;
  }
}
