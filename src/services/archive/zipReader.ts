import { buf as computeCrc32 } from 'crc-32';
import { Inflate } from 'fflate';
import type { ByteSource } from '../device/archiveFiles';
import { ArchiveError } from './archiveError';
import { ARCHIVE_LIMITS } from './archiveLimits';

// This module reads the central directory itself, because the libraries that docs/export.md lists
// give no random access on Hermes. Field offsets follow PKWARE's APPNOTE, section 4.3.

export interface ZipEntry {
  path: string;
  /** The declared uncompressed size. `readContent` never allocates more. */
  size: number;
  /** Rejects unless the content has the declared size and checksum. */
  readContent(): Promise<Uint8Array>;
}

interface DirectoryRecord {
  path: string;
  flags: number;
  method: number;
  checksum: number;
  size: number;
  compressedSize: number;
  headerOffset: number;
}

const SIGNATURE_PREFIX = 0x4b50;
const DIRECTORY_RECORD = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22, maxCommentLength: 0xffff };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END_RECORD_LENGTH = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_SENTINEL = 0xffffffff;
const LOCAL_HEADER_LENGTH = 30;
const ENCRYPTED_FLAG = 1;
const METHODS = { stored: 0, deflated: 8 };
/** Deflate expands about 1,000 times at most, so one chunk yields no more than 17 MB. */
const INFLATE_CHUNK_BYTES = 16 * 1024;

export async function isZipFile(source: ByteSource): Promise<boolean> {
  return source.size >= 2 && (await readView(source, 0, 2)).getUint16(0, true) === SIGNATURE_PREFIX;
}

export async function listZipEntries(source: ByteSource): Promise<ZipEntry[]> {
  const directory = await readDirectory(source);
  try {
    return parseDirectory(directory).map((record) => ({
      path: record.path,
      size: record.size,
      readContent: () => readContent(source, record),
    }));
  } catch (cause) {
    throw new ArchiveError('damagedZip', 'The central directory is malformed.', { cause });
  }
}

async function readView(source: ByteSource, offset: number, length: number): Promise<DataView> {
  if (offset + length > source.size) {
    throw new ArchiveError('damagedZip', `Range ${offset}+${length} exceeds size ${source.size}.`);
  }
  if (length > ARCHIVE_LIMITS.entryBytes) {
    throw new ArchiveError('expansionTooLarge', `Range length ${length} exceeds entryBytes.`);
  }
  const bytes = await source.readBytes(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function getBytes(view: DataView, offset = 0, length = view.byteLength): Uint8Array {
  return new Uint8Array(view.buffer, view.byteOffset + offset, length);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function readDirectory(source: ByteSource): Promise<DataView> {
  const maxTailLength = ZIP64_LOCATOR.length + END_RECORD.length + END_RECORD.maxCommentLength;
  const tailLength = Math.min(source.size, maxTailLength);
  const tail = await readView(source, source.size - tailLength, tailLength);
  const endOffset = findEndRecord(tail);

  const locatorOffset = endOffset - ZIP64_LOCATOR.length;
  if (locatorOffset >= 0 && tail.getUint32(locatorOffset, true) === ZIP64_LOCATOR.signature) {
    const end = await readView(source, getUint64(tail, locatorOffset + 8), ZIP64_END_RECORD_LENGTH);
    return readView(source, getUint64(end, 48), getUint64(end, 40));
  }
  return readView(
    source,
    tail.getUint32(endOffset + 16, true),
    tail.getUint32(endOffset + 12, true)
  );
}

function findEndRecord(tail: DataView): number {
  for (let offset = tail.byteLength - END_RECORD.length; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset, true) === END_RECORD.signature) return offset;
  }
  throw new ArchiveError('damagedZip', 'The end of central directory record is missing.');
}

function parseDirectory(directory: DataView): DirectoryRecord[] {
  const decoder = new TextDecoder();
  const records: DirectoryRecord[] = [];
  let offset = 0;
  while (offset < directory.byteLength) {
    if (directory.getUint32(offset, true) !== DIRECTORY_RECORD.signature) {
      throw new Error(`The record at offset ${offset} has no signature.`);
    }
    const pathOffset = offset + DIRECTORY_RECORD.length;
    const pathLength = directory.getUint16(offset + 28, true);
    const extraEnd = pathOffset + pathLength + directory.getUint16(offset + 30, true);
    const record = {
      // Some Windows tools write backslashes.
      path: decoder.decode(getBytes(directory, pathOffset, pathLength)).replaceAll('\\', '/'),
      flags: directory.getUint16(offset + 8, true),
      method: directory.getUint16(offset + 10, true),
      checksum: directory.getInt32(offset + 16, true),
      compressedSize: directory.getUint32(offset + 20, true),
      size: directory.getUint32(offset + 24, true),
      headerOffset: directory.getUint32(offset + 42, true),
    };
    applyZip64Values(record, directory, pathOffset + pathLength, extraEnd);
    records.push(record);
    offset = extraEnd + directory.getUint16(offset + 32, true);
  }
  return records;
}

/** Replaces each sentinel in `record` with its value from the extra fields in `start` to `end`. */
function applyZip64Values(
  record: DirectoryRecord,
  view: DataView,
  start: number,
  end: number
): void {
  for (let offset = start; offset + 4 <= end; offset += 4 + view.getUint16(offset + 2, true)) {
    if (view.getUint16(offset, true) === ZIP64_EXTRA_FIELD_ID) {
      (['size', 'compressedSize', 'headerOffset'] as const)
        .filter((field) => record[field] === ZIP64_SENTINEL)
        .forEach((field, index) => {
          record[field] = getUint64(view, offset + 4 + 8 * index);
        });
    }
  }
}

async function readContent(source: ByteSource, record: DirectoryRecord): Promise<Uint8Array> {
  const { path, flags, method, size, headerOffset } = record;
  if (flags & ENCRYPTED_FLAG || !Object.values(METHODS).includes(method)) {
    throw new ArchiveError('unsupportedZip', `${path} has flags ${flags} and method ${method}.`);
  }
  if (size > ARCHIVE_LIMITS.entryBytes) {
    throw new ArchiveError(
      'expansionTooLarge',
      `The size of ${path}, ${size}, exceeds entryBytes.`
    );
  }
  const header = await readView(source, headerOffset, LOCAL_HEADER_LENGTH);
  const headerLength =
    LOCAL_HEADER_LENGTH + header.getUint16(26, true) + header.getUint16(28, true);
  const data = getBytes(await readView(source, headerOffset + headerLength, record.compressedSize));
  const content = method === METHODS.stored ? data : inflateContent(data, record);
  if (content.length !== size || computeCrc32(content) !== record.checksum) {
    throw new ArchiveError('damagedZip', `${path} does not match its size or CRC-32.`);
  }
  return content;
}

function inflateContent(data: Uint8Array, { path, size }: DirectoryRecord): Uint8Array {
  const content = new Uint8Array(size);
  let length = 0;
  const inflater = new Inflate((chunk) => {
    // `set` throws as soon as the output exceeds the declared size.
    content.set(chunk, length);
    length += chunk.length;
  });
  try {
    for (let offset = 0; offset < data.length; offset += INFLATE_CHUNK_BYTES) {
      const end = offset + INFLATE_CHUNK_BYTES;
      inflater.push(data.subarray(offset, end), end >= data.length);
    }
  } catch (cause) {
    throw new ArchiveError('damagedZip', `${path} does not inflate to ${size} bytes.`, { cause });
  }
  return content.subarray(0, length);
}
