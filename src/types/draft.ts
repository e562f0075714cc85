import type { RecipeFormValues } from '../schemas/recipeForm';

/** A dictated or pasted recipe that is not saved yet. It exists only on this device. */
export interface Draft {
  /** Also the id of the recipe that the draft becomes. */
  id: string;
  source: 'dictated' | 'manual';
  transcript: string;
  language: string;
  householdId: string | null;
  /** The card with the user's changes, or null while it is the parser's output. */
  formValues: RecipeFormValues | null;
}

export interface DraftSummary extends Pick<Draft, 'id' | 'source'> {
  /** The title if the card was edited, else the start of the transcript. */
  excerpt: string;
}
