import { createId } from '../../utils/ids';
import type { SqlExecutor } from '../database/database';
import { listDraftPhotoFileNames } from '../database/draftRepository';
import {
  deleteObsoleteLocalPhotos,
  listLocalPhotoFileNames,
} from '../database/localPhotoRepository';
import type { FileDirectory } from '../device/fileStorage';

/** Copies the JPEG at `uri` out of the purgeable cache, and returns its new file name. */
export async function importPhotoFile(directory: FileDirectory, uri: string): Promise<string> {
  const fileName = `${createId()}.jpg`;
  await directory.importFile(uri, fileName);
  return fileName;
}

/** Must run before the session is in use, because a save imports its file before it writes the row. */
export async function deleteUnusedPhotoFiles(
  executor: SqlExecutor,
  directory: FileDirectory
): Promise<void> {
  await deleteObsoleteLocalPhotos(executor);
  const usedFileNames = new Set([
    ...(await listLocalPhotoFileNames(executor)),
    ...(await listDraftPhotoFileNames(executor)),
  ]);
  for (const fileName of await directory.listFileNames()) {
    if (!usedFileNames.has(fileName)) {
      await directory.deleteFile(fileName);
    }
  }
}
