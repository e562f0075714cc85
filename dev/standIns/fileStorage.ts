import type { FileStorage } from '../../src/services/device/fileStorage';

/** Stores a URI for each file instead of its content. `readFile` supports `data:` and `blob:`. */
export function createMemoryFileStorage(): FileStorage {
  const directories = new Map<string, Map<string, string>>();

  return {
    async openDirectory(name) {
      const sourceUris = directories.get(name) ?? new Map<string, string>();
      directories.set(name, sourceUris);

      function getFileUri(fileName: string): string {
        const uri = sourceUris.get(fileName);
        if (uri === undefined) {
          throw new Error(`File ${name}/${fileName} does not exist.`);
        }
        return uri;
      }

      return {
        importFile: async (sourceUri, fileName) => void sourceUris.set(fileName, sourceUri),
        writeFile: async (fileName, content) =>
          void sourceUris.set(fileName, URL.createObjectURL(new Blob([content]))),
        getFileUri,
        readFile: async (fileName) => (await fetch(getFileUri(fileName))).blob(),
        listFileNames: async () => [...sourceUris.keys()],
        deleteFile: async (fileName) => void sourceUris.delete(fileName),
        deleteDirectory: async () => void directories.delete(name),
      };
    },
  };
}
