import { deflateSync, Zip, ZipPassThrough, type DeflateOptions } from 'fflate';
import type { OutputFile } from '../device/archiveFiles';

export interface ZipWriter {
  addEntry(path: string, bytes: Uint8Array, options?: DeflateOptions): void;
  /** Writes the central directory. */
  finish(): void;
}

/** Takes its content in one chunk. `Zip` would retain the buffers of every `ZipDeflate` entry. */
class DeflatedEntry extends ZipPassThrough {
  constructor(
    path: string,
    private readonly options?: DeflateOptions
  ) {
    super(path);
    this.compression = 8;
  }

  protected override process(chunk: Uint8Array, isFinal: boolean): void {
    this.ondata(null, deflateSync(chunk, this.options), isFinal);
  }
}

/** Writes each entry to `file` at once, and keeps only its directory record in memory. */
export function createZipWriter(file: OutputFile): ZipWriter {
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    file.appendBytes(chunk);
  });

  return {
    addEntry(path, bytes, options) {
      const entry = new DeflatedEntry(path, options);
      zip.add(entry);
      entry.push(bytes, true);
    },
    finish: () => zip.end(),
  };
}
