import * as indexedDb from 'idb-keyval';
import type { FileStorage } from '../../src/services/device/fileStorage';
import { createMemoryFileStorage } from '../standIns/fileStorage';

/** Persists files in IndexedDB, and serves them through object URLs. */
export function createBrowserFileStorage(): FileStorage {
  const objectUrlStorage = createMemoryFileStorage();

  return {
    async openDirectory(name) {
      const blobStore = indexedDb.createStore(name, 'files');
      const directory = await objectUrlStorage.openDirectory(name);
      for (const [fileName, blob] of await indexedDb.entries<string, Blob>(blobStore)) {
        await directory.importFile(URL.createObjectURL(blob), fileName);
      }

      async function saveBlob(fileName: string, blob: Blob): Promise<void> {
        await indexedDb.set(fileName, blob, blobStore);
        await directory.importFile(URL.createObjectURL(blob), fileName);
      }

      return {
        ...directory,
        importFile: async (sourceUri, fileName) =>
          saveBlob(fileName, await (await fetch(sourceUri)).blob()),
        writeFile: (fileName, content) => saveBlob(fileName, new Blob([content])),
        async deleteFile(fileName) {
          await indexedDb.del(fileName, blobStore);
          await directory.deleteFile(fileName);
        },
        async deleteDirectory() {
          await indexedDb.clear(blobStore);
          await directory.deleteDirectory();
        },
      };
    },
  };
}
