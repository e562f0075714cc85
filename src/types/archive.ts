export interface ArchiveProgress {
  stage: 'exporting' | 'reading' | 'extractingPhotos' | 'saving';
  completedCount: number;
  totalCount: number;
}

/** Called before each unit of work. A rejection cancels the operation and undoes its changes. */
export type ProgressReporter = (progress: ArchiveProgress) => Promise<void>;

export interface ExportResult {
  uri: string;
  fileName: string;
  recipeCount: number;
  photoCount: number;
  missingPhotoTitles: string[];
}

export type SkipReason = 'quota' | 'duplicate' | 'unreadable' | 'notRecipe' | 'empty' | 'tooLong';

/** Why a recipe was imported without its photo. */
export type PhotoOmissionReason = 'remotePhoto' | 'unreadablePhoto';

export interface ImportOmission {
  /** The recipe's title, or else the path of its file. */
  name: string;
  reason: SkipReason | PhotoOmissionReason;
}

export interface ImportResult {
  recipeCount: number;
  photoCount: number;
  omissions: ImportOmission[];
}
