import type { ErrorReason } from '../../types/api';
import type { SqlExecutor } from './database';
import { countRows, queryColumn } from './queries';

// A row of local_photos is pending upload while its photo_key is null. With a key, its file is an
// uploaded or downloaded photo, which shows for as long as the recipe has that key.

export interface PhotoUpload {
  recipeId: string;
  fileName: string;
  failureReason: ErrorReason | null;
}

interface PhotoDownload {
  recipeId: string;
  photoKey: string;
}

const SELECT_PENDING_UPLOADS = `
  SELECT recipe_id AS recipeId, file_name AS fileName, failure_reason AS failureReason
  FROM local_photos
  WHERE photo_key IS NULL AND EXISTS (SELECT 1 FROM recipes WHERE id = recipe_id)`;

export function saveLocalPhoto(
  executor: SqlExecutor,
  recipeId: string,
  fileName: string
): Promise<void> {
  return executor.executeStatement(
    'INSERT OR REPLACE INTO local_photos (recipe_id, file_name) VALUES (?, ?)',
    [recipeId, fileName]
  );
}

/** Gives the recipe `copyId` the local photo of `originalId`, if any. They share the file. */
export function copyLocalPhoto(
  executor: SqlExecutor,
  originalId: string,
  copyId: string
): Promise<void> {
  return executor.executeStatement(
    `INSERT INTO local_photos (recipe_id, file_name, photo_key)
     SELECT ?, file_name, photo_key FROM local_photos WHERE recipe_id = ?`,
    [copyId, originalId]
  );
}

export function deleteLocalPhoto(executor: SqlExecutor, recipeId: string): Promise<void> {
  return executor.executeStatement('DELETE FROM local_photos WHERE recipe_id = ?', [recipeId]);
}

/** Lists the pending uploads whose recipe is fully synced, and so exists on the server. */
export function listReadyUploads(executor: SqlExecutor): Promise<PhotoUpload[]> {
  return executor.queryRows(
    `${SELECT_PENDING_UPLOADS} AND recipe_id NOT IN (SELECT record_id FROM outbox_records)`
  );
}

export function countPendingUploads(executor: SqlExecutor): Promise<number> {
  return countRows(executor, SELECT_PENDING_UPLOADS);
}

export function countFailedUploads(executor: SqlExecutor): Promise<number> {
  return countRows(executor, `${SELECT_PENDING_UPLOADS} AND failure_reason IS NOT NULL`);
}

/** Returns false if the photo was replaced or removed during the upload. */
export async function markUploadCompleted(
  executor: SqlExecutor,
  { recipeId, fileName }: PhotoUpload,
  photoKey: string
): Promise<boolean> {
  const updatedRows = await executor.queryRows(
    `UPDATE local_photos SET photo_key = ?, failure_reason = NULL
     WHERE recipe_id = ? AND file_name = ? RETURNING recipe_id`,
    [photoKey, recipeId, fileName]
  );
  return updatedRows.length > 0;
}

export function markUploadFailed(
  executor: SqlExecutor,
  { recipeId, fileName }: PhotoUpload,
  reason: ErrorReason
): Promise<void> {
  return executor.executeStatement(
    'UPDATE local_photos SET failure_reason = ? WHERE recipe_id = ? AND file_name = ?',
    [reason, recipeId, fileName]
  );
}

/** Returns the photo to the upload queue, after the server rejected the attachment of `photoKey`. */
export function markAttachmentFailed(
  executor: SqlExecutor,
  photoKey: string,
  reason: ErrorReason
): Promise<void> {
  return executor.executeStatement(
    'UPDATE local_photos SET photo_key = NULL, failure_reason = ? WHERE photo_key = ?',
    [reason, photoKey]
  );
}

export function clearUploadFailures(executor: SqlExecutor): Promise<void> {
  return executor.executeStatement(
    'UPDATE local_photos SET failure_reason = NULL WHERE photo_key IS NULL'
  );
}

/** Lists the recipes' photos that this device has no file for, newest recipe first. */
export function listPendingDownloads(executor: SqlExecutor): Promise<PhotoDownload[]> {
  return executor.queryRows(
    `SELECT id AS recipeId, photo_key AS photoKey FROM recipes
     WHERE photo_key IS NOT NULL AND NOT EXISTS (
       SELECT 1 FROM local_photos AS photo
       WHERE recipe_id = id AND (photo.photo_key IS NULL OR photo.photo_key = recipes.photo_key)
     )
     ORDER BY created_at DESC`
  );
}

/** Does not replace a photo that the user attached during the download. */
export function markDownloadCompleted(
  executor: SqlExecutor,
  { recipeId, photoKey }: PhotoDownload,
  fileName: string
): Promise<void> {
  return executor.executeStatement(
    `INSERT INTO local_photos (recipe_id, file_name, photo_key) VALUES (?1, ?2, ?3)
     ON CONFLICT DO UPDATE SET file_name = ?2, photo_key = ?3 WHERE photo_key IS NOT NULL`,
    [recipeId, fileName, photoKey]
  );
}

/** Deletes the rows whose recipe was deleted or has another photo, once that change has synced. */
export function deleteObsoleteLocalPhotos(executor: SqlExecutor): Promise<void> {
  return executor.executeStatement(
    `DELETE FROM local_photos AS photo
     WHERE recipe_id NOT IN (SELECT record_id FROM outbox_records)
       AND NOT EXISTS (
         SELECT 1 FROM recipes
         WHERE id = recipe_id AND (photo.photo_key IS NULL OR photo.photo_key = recipes.photo_key)
       )`
  );
}

export function listLocalPhotoFileNames(executor: SqlExecutor): Promise<string[]> {
  return queryColumn(executor, 'SELECT file_name FROM local_photos');
}
