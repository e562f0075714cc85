import { ApiError, isTransientReason } from '../api/apiError';
import { readData, type ApiClient } from '../api/client';
import type { Database } from '../database/database';
import {
  listReadyUploads,
  markUploadCompleted,
  markUploadFailed,
  type PhotoUpload,
} from '../database/localPhotoRepository';
import type { FileDirectory } from '../device/fileStorage';
import { createPhotoMutation } from '../recipes/recipeMutation';
import { recipeRecordType } from '../recipes/recipeRecordType';
import { enqueueMutation } from '../sync/localRecords';

interface UploadContext {
  api: ApiClient;
  database: Database;
  photoDirectory: FileDirectory;
}

interface UploadListener {
  /** Called when a photo is on the server and the mutation that attaches it is in the outbox. */
  onUpload: () => void;
  onFailure: () => void;
}

/** Uploads the queued photos, except rejected ones, in turn. Throws at the first transient failure. */
export async function uploadPhotos(
  context: UploadContext,
  { onUpload, onFailure }: UploadListener
): Promise<void> {
  const uploads = (await listReadyUploads(context.database)).filter(
    ({ failureReason }) => failureReason === null || isTransientReason(failureReason)
  );
  for (const upload of uploads) {
    try {
      await uploadPhoto(context, upload);
      onUpload();
    } catch (error) {
      const reason = error instanceof ApiError ? error.reason : 'invalid_photo';
      await markUploadFailed(context.database, upload, reason);
      onFailure();
      if (isTransientReason(reason)) {
        throw error;
      }
    }
  }
}

async function uploadPhoto(
  { api, database, photoDirectory }: UploadContext,
  upload: PhotoUpload
): Promise<void> {
  const formData = new FormData();
  formData.append('photo', await photoDirectory.readFile(upload.fileName));
  // The generated types describe a file as a string, so the serializer supplies the real body.
  const { photoKey } = await readData(
    api.POST('/photos', { body: { photo: upload.fileName }, bodySerializer: () => formData })
  );

  await database.runTransaction(async (transaction) => {
    if (await markUploadCompleted(transaction, upload, photoKey)) {
      const mutation = createPhotoMutation(upload.recipeId, photoKey);
      await enqueueMutation(transaction, recipeRecordType, mutation);
    }
  });
}
