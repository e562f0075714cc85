import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ArchiveFiles, InputFile } from '../../src/services/device/archiveFiles';

interface MemoryArchiveFilesState {
  /** The result of `pickFile`. Null simulates a cancellation. */
  pickedFile: InputFile | null;
  sharedUris: string[];
}

interface MemoryArchiveFiles extends ArchiveFiles {
  store: StoreApi<MemoryArchiveFilesState>;
  countTemporaryFiles(): number;
}

export function createMemoryInputFile(name: string, bytes: Uint8Array): InputFile {
  return {
    name,
    size: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
    close: () => undefined,
  };
}

/** For Node. A file's URI is a `data:` URI, and `convertPhoto` returns its input. */
export function createMemoryArchiveFiles(): MemoryArchiveFiles {
  const store = createStore<MemoryArchiveFilesState>(() => ({ pickedFile: null, sharedUris: [] }));
  const files = new Set<Uint8Array[]>();

  return {
    store,
    countTemporaryFiles: () => files.size,
    pickFile: async () => store.getState().pickedFile,
    createTemporaryFile() {
      const chunks: Uint8Array[] = [];
      files.add(chunks);
      return {
        appendBytes: (bytes) => void chunks.push(bytes),
        getUri: () => `data:;base64,${Buffer.concat(chunks).toString('base64')}`,
        delete: () => void files.delete(chunks),
      };
    },
    deleteTemporaryFiles: () => files.clear(),
    shareZipFile: async (uri) =>
      store.setState(({ sharedUris }) => ({ sharedUris: [...sharedUris, uri] })),
    convertPhoto: async (bytes) => bytes,
  };
}
