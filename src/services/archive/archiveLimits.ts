export const MEBIBYTE = 1024 ** 2;
export const GIBIBYTE = 1024 ** 3;

export const ARCHIVE_LIMITS = {
  /** Applies to a zip, and to the sum of its uncompressed entries. */
  zipBytes: 4 * GIBIBYTE,
  /** Applies to whatever is read into memory whole: a JSON file, a photo or a nested zip. */
  entryBytes: 32 * MEBIBYTE,
  totalJsonBytes: 128 * MEBIBYTE,
  entryCount: 100_000,
  recipeCount: 10_000,
} as const;
