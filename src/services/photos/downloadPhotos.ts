import { readData, type ApiClient } from '../api/client';
import { listPendingDownloads, markDownloadCompleted } from '../database/localPhotoRepository';
import { transferPhotos, type PhotoContext } from './photoTransfers';

export function fetchPhoto(api: ApiClient, photoKey: string): Promise<ArrayBuffer> {
  return readData(
    api.GET('/photos/{photoKey}', { params: { path: { photoKey } }, parseAs: 'arrayBuffer' })
  );
}

/** Stores the photos that were attached on other devices, so that they show offline. */
export async function downloadPhotos(
  { api, database, photoDirectory }: PhotoContext,
  signal: AbortSignal,
  onChange: () => void
): Promise<void> {
  let hasStoredPhotos = false;
  try {
    await transferPhotos(await listPendingDownloads(database), signal, async (download) => {
      const { photoKey } = download;
      const jpeg = await fetchPhoto(api, photoKey);
      const fileName = `${photoKey}.jpg`;
      await photoDirectory.writeFile(fileName, jpeg);
      await markDownloadCompleted(database, download, fileName);
      hasStoredPhotos = true;
    });
  } finally {
    // Once per run, because each call refetches every open query.
    if (hasStoredPhotos) {
      onChange();
    }
  }
}
