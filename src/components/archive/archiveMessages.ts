import { ArchiveError, type ArchiveErrorReason } from '../../services/archive/archiveError';
import { ARCHIVE_LIMITS, GIBIBYTE, MEBIBYTE } from '../../services/archive/archiveLimits';
import { formatCount } from '../../utils/formatCount';

const ZIP_LIMIT = `${ARCHIVE_LIMITS.zipBytes / GIBIBYTE} GB`;
const ENTRY_LIMIT = `${ARCHIVE_LIMITS.entryBytes / MEBIBYTE} MB`;
const DEFAULT_MESSAGE =
  'Something went wrong. Check that your phone has free space, and try again.';

const MESSAGES_BY_REASON: Record<ArchiveErrorReason, string> = {
  damagedZip: 'This zip is damaged or incomplete. Export or download it again.',
  unsupportedZip:
    'This zip has a password or an unusual compression. Unpack it, then zip it again without one.',
  invalidJson:
    'This is not a zip or valid JSON. It may be cut short or damaged, so export it again.',
  invalidEncoding: 'This is not a zip, or a JSON file saved as UTF-8.',
  noRecipes: 'There are no recipes in this file. In the other app, export as JSON or JSON-LD.',
  fileTooLarge: `This file is too large. A zip can be up to ${ZIP_LIMIT}, and a JSON file up to ${ENTRY_LIMIT}.`,
  expansionTooLarge: `This zip is too large once unpacked. Split it into smaller zips, with no file over ${ENTRY_LIMIT}.`,
  tooManyRecipes: `This file has more than ${ARCHIVE_LIMITS.recipeCount.toLocaleString('en')} recipes. Split it into smaller files.`,
  newerVersion: 'This file is from a newer Tellspoon. Update the app and try again.',
  notSynced: 'Your cookbook hasn’t finished loading on this phone. Go online and try again.',
};

export function getArchiveErrorMessage(error: Error): string {
  return error instanceof ArchiveError ? MESSAGES_BY_REASON[error.reason] : DEFAULT_MESSAGE;
}

export function formatContents(counts: { recipeCount: number; photoCount: number }): string {
  const recipes = formatCount(counts.recipeCount, 'recipe');
  return counts.photoCount > 0
    ? `${recipes} and ${formatCount(counts.photoCount, 'photo')}`
    : recipes;
}
