import { ApiError, isTransientReason } from '../api/apiError';
import { readData } from '../api/client';
import {
  listReadyUploads,
  markUploadCompleted,
  markUploadFailed,
  type PhotoUpload,
} from '../database/localPhotoRepository';
import { createPhotoMutation } from '../recipes/recipeMutation';
import { recipeRecordType } from '../recipes/recipeRecordType';
import { enqueueMutation } from '../sync/localRecords';
import { transferPhotos, type PhotoContext } from './photoTransfers';

interface UploadListener {
  /** Called when a photo is on the server and the mutation that attaches it is in the outbox. */
  onUpload: () => void;
  onFailure: () => void;
}

/** Uploads the queued photos, except rejected ones. */
export async function uploadPhotos(
  context: PhotoContext,
  signal: AbortSignal,
  { onUpload, onFailure }: UploadListener
): Promise<void> {
  const uploads = (await listReadyUploads(context.database)).filter(
    ({ failureReason }) => failureReason === null || isTransientReason(failureReason)
  );
  await transferPhotos(uploads, signal, async (upload) => {
    try {
      await uploadPhoto(context, upload);
      onUpload();
    } catch (cause) {
      const error =
        cause instanceof ApiError
          ? cause
          : new ApiError('invalid_photo', `Cannot upload ${upload.fileName}.`, { cause });
      await markUploadFailed(context.database, upload, error.reason);
      onFailure();
      throw error;
    }
  });
}

async function uploadPhoto(
  { api, database, photoDirectory }: PhotoContext,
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
