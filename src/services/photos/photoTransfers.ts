import { hasErrorReason, isRejection } from '../api/apiError';
import type { ApiClient } from '../api/client';
import type { Database } from '../database/database';
import type { FileDirectory } from '../device/fileStorage';

export interface PhotoContext {
  api: ApiClient;
  database: Database;
  photoDirectory: FileDirectory;
}

/**
 * Transfers `photos` sequentially until `signal` aborts, and skips those that the server rejects.
 * A 5xx can be specific to one photo, so it is thrown only after the others have been tried.
 */
export async function transferPhotos<Photo>(
  photos: Photo[],
  signal: AbortSignal,
  transferPhoto: (photo: Photo) => Promise<void>
): Promise<void> {
  let serverError: unknown = null;
  for (const photo of photos) {
    if (signal.aborted) {
      return;
    }
    try {
      await transferPhoto(photo);
    } catch (error) {
      if (hasErrorReason(error, 'server_error')) {
        serverError = error;
      } else if (!isRejection(error)) {
        throw error;
      }
    }
  }
  if (serverError !== null) {
    throw serverError;
  }
}
