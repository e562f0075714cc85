import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createId } from '../../utils/ids';
import { encodePhoto } from './photoPicker';

export interface ByteSource {
  size: number;
  /** Resolves to fewer than `length` bytes at the end of the source. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface InputFile extends ByteSource {
  name: string;
  close(): void;
}

export interface OutputFile {
  appendBytes(bytes: Uint8Array): void;
  /** Call after the last `appendBytes`. */
  getUri(): string;
  delete(): void;
}

export interface ArchiveFiles {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<InputFile | null>;
  createTemporaryFile(name: string): OutputFile;
  deleteTemporaryFiles(): void;
  shareZipFile(uri: string): Promise<void>;
  /** Converts an image to a JPEG within the photo limits. Rejects if it cannot be decoded. */
  convertPhoto(bytes: Uint8Array): Promise<Uint8Array>;
}

const DIRECTORY_NAME = 'archive';

export const archiveFiles: ArchiveFiles = {
  async pickFile() {
    // There is no type filter, because file providers disagree on the types of zip and JSON files.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;

    const cachedCopy = new File(asset.uri);
    const handle = cachedCopy.open(FileMode.ReadOnly);
    return {
      name: asset.name,
      size: cachedCopy.size,
      async readBytes(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close() {
        handle.close();
        deleteIfExists(cachedCopy);
      },
    };
  },

  createTemporaryFile,
  deleteTemporaryFiles: () => deleteIfExists(new Directory(Paths.cache, DIRECTORY_NAME)),
  shareZipFile: (uri) =>
    shareAsync(uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' }),

  async convertPhoto(bytes) {
    // Decoders detect the format from the content, whatever the extension.
    const original = createTemporaryFile('photo.jpg');
    try {
      original.appendBytes(bytes);
      const jpeg = new File(await encodePhoto(original.getUri()));
      const jpegBytes = await jpeg.bytes();
      jpeg.delete();
      return jpegBytes;
    } finally {
      original.delete();
    }
  },
};

function createTemporaryFile(name: string): OutputFile {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME, createId());
  const file = new File(directory, name);
  file.create({ intermediates: true });
  return {
    appendBytes: (bytes) => file.write(bytes, { append: true }),
    getUri: () => file.uri,
    delete: () => deleteIfExists(directory),
  };
}

/** The system can purge the cache directory at any time. */
function deleteIfExists(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}
