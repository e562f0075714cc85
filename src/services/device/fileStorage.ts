import { Directory, File, Paths } from 'expo-file-system';

/** A directory of files that the system does not purge. */
export interface FileDirectory {
  /** Copies the file at `sourceUri` into the directory. */
  importFile(sourceUri: string, fileName: string): Promise<void>;
  writeFile(fileName: string, content: ArrayBuffer): Promise<void>;
  /** The URI can change when the app is updated, so persist `fileName` instead. */
  getFileUri(fileName: string): string;
  readFile(fileName: string): Promise<Blob>;
  listFileNames(): Promise<string[]>;
  deleteFile(fileName: string): Promise<void>;
  deleteDirectory(): Promise<void>;
}

export interface FileStorage {
  /** Opens the directory `name`, and creates it if it does not exist. */
  openDirectory(name: string): Promise<FileDirectory>;
}

export const fileStorage: FileStorage = {
  async openDirectory(name) {
    const directory = new Directory(Paths.document, name);
    directory.create({ idempotent: true });

    return {
      importFile: (sourceUri, fileName) => new File(sourceUri).copy(new File(directory, fileName)),
      writeFile: async (fileName, content) =>
        new File(directory, fileName).write(new Uint8Array(content)),
      getFileUri: (fileName) => new File(directory, fileName).uri,
      readFile: async (fileName) => new File(directory, fileName),
      listFileNames: async () => directory.list().map((entry) => entry.name),
      deleteFile: async (fileName) => new File(directory, fileName).delete(),
      deleteDirectory: async () => directory.delete(),
    };
  },
};
