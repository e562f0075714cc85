/** A range of the source text in UTF-16 offsets; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export interface ParsedIngredient {
  quantity: number | null;
  /** A `UnitId`, or the cook's own word for a unit. */
  unit: string | null;
  name: string;
  note: string | null;
}

export interface ParsedStep {
  text: string;
  timerSeconds: number | null;
}

export interface RecipeMetadata {
  servings: number | null;
  prepMin: number | null;
  cookMin: number | null;
}

export interface RecipeContent extends RecipeMetadata {
  title: string;
  tags: string[];
  ingredients: ParsedIngredient[];
  steps: ParsedStep[];
}

/** The output of one pipeline, before the product limits are applied. */
export interface RecipeDraft extends RecipeContent {
  /** Source text that went into no field. */
  unusedSpans: Span[];
}

export interface ParsedRecipe extends RecipeDraft {
  /** Numbers that the recognizer wrote as a clock time ("1:30"), for the cook to check. */
  clockTimeSpans: Span[];
}
