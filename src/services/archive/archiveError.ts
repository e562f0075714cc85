export type ArchiveErrorReason =
  | 'damagedZip'
  | 'unsupportedZip'
  | 'invalidJson'
  | 'invalidEncoding'
  | 'noRecipes'
  | 'fileTooLarge'
  | 'expansionTooLarge'
  | 'tooManyRecipes'
  | 'newerVersion'
  | 'notSynced';

/** Ends a whole export or import. `message` is technical; the screen describes `reason`. */
export class ArchiveError extends Error {
  constructor(
    readonly reason: ArchiveErrorReason,
    message: string,
    options?: ErrorOptions
  ) {
    super(message, options);
    this.name = 'ArchiveError';
  }
}
