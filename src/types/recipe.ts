import type { ApiSchemas, ErrorReason } from './api';

export type Recipe = ApiSchemas['Recipe'];

export type Ingredient = ApiSchemas['Ingredient'];

export type Step = ApiSchemas['Step'];

export type RecipeSource = Recipe['source'];

/** The fields that an edit replaces. */
export type RecipeContent = Omit<ApiSchemas['RecipeVersion'], 'updatedAt'>;

/** A photo file on this device, either attached here or downloaded. */
export interface LocalPhoto {
  fileName: string;
  /** Why the last upload attempt failed. */
  failureReason: ErrorReason | null;
}

/** A recipe together with its state on this device. */
export interface LocalRecipe extends Recipe {
  rejectionReason: ErrorReason | null;
  localPhoto: LocalPhoto | null;
}

export type RecipeSummary = Omit<LocalRecipe, 'ingredients' | 'steps' | 'transcript'>;
