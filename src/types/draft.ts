import type { RecipeFormValues } from '../schemas/recipeForm';

/** A dictated, pasted or typed recipe that is not saved yet. It exists only on this device. */
export interface Draft {
  /** Also the id of the recipe that the draft becomes. */
  id: string;
  source: 'dictated' | 'manual';
  /** The dictated or pasted text. Empty for a typed recipe. */
  transcript: string;
  language: string;
  householdId: string | null;
  /** The card with the user's changes, or null while it is the parser's output. */
  formValues: RecipeFormValues | null;
  /** The phrases that the parser left unused and the user added to the card. */
  addedPhrases: string[];
}

export interface DraftSummary extends Pick<Draft, 'id' | 'source'> {
  /** The title if the card was edited, else the start of the transcript. Can be empty. */
  excerpt: string;
}
