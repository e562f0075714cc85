import type { ProgressReporter } from '../../types/archive';
import type { ByteSource } from '../device/archiveFiles';
import { ArchiveError } from './archiveError';
import { ARCHIVE_LIMITS } from './archiveLimits';
import { listZipEntries, type ZipEntry } from './zipReader';

/** macOS adds a metadata file named "._x" for each file "x" that it compresses. */
const MACOS_METADATA_PATH = /(^|\/)\._/;

export function isJsonEntry({ path }: ZipEntry): boolean {
  return /\.json(-?ld)?$/i.test(path);
}

/** Lists the entries of a zip, and of the zips directly inside it, which Tandoor exports. */
export async function listArchiveEntries(
  source: ByteSource,
  reportProgress: ProgressReporter
): Promise<ZipEntry[]> {
  const checkSizes = createSizeChecker();
  const entries = await listContentEntries(source);
  checkSizes(entries);

  const openNestedZip = createNestedZipOpener();
  const entryLists = [entries];
  const nestedZips = entries.filter(({ path }) => /\.zip$/i.test(path));
  for (const [index, zip] of nestedZips.entries()) {
    await reportProgress({
      stage: 'reading',
      completedCount: index,
      totalCount: nestedZips.length,
    });
    const nestedEntries = await listContentEntries(openNestedZip(zip));
    checkSizes(nestedEntries);
    entryLists.push(
      nestedEntries.map((entry) => ({ ...entry, path: `${zip.path}/${entry.path}` }))
    );
  }
  return entryLists.flat();
}

async function listContentEntries(source: ByteSource): Promise<ZipEntry[]> {
  return (await listZipEntries(source)).filter(({ path }) => !MACOS_METADATA_PATH.test(path));
}

/** The sources share a cache of one zip. A cache for each would keep every photo in memory. */
function createNestedZipOpener(): (zip: ZipEntry) => ByteSource {
  let cache: { zip: ZipEntry; content: Uint8Array } | undefined;
  return (zip) => ({
    size: zip.size,
    async readBytes(offset, length) {
      if (cache?.zip !== zip) cache = { zip, content: await zip.readContent() };
      return cache.content.subarray(offset, offset + length);
    },
  });
}

/** The checker sums over all its calls, and throws when a sum exceeds its limit. */
function createSizeChecker(): (entries: ZipEntry[]) => void {
  const totals = { entryCount: 0, zipBytes: 0, totalJsonBytes: 0 };

  function addToTotal(limitName: keyof typeof totals, amount: number): void {
    totals[limitName] += amount;
    if (totals[limitName] > ARCHIVE_LIMITS[limitName]) {
      throw new ArchiveError('expansionTooLarge', `${totals[limitName]} exceeds ${limitName}.`);
    }
  }

  return (entries) => {
    addToTotal('entryCount', entries.length);
    for (const entry of entries) {
      addToTotal('zipBytes', entry.size);
      if (isJsonEntry(entry)) addToTotal('totalJsonBytes', entry.size);
    }
  };
}
