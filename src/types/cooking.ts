export interface Timer {
  /** Derived from the recipe id and the step id, so a step has at most one timer. */
  id: string;
  recipeId: string;
  /** The step number and the recipe title. */
  label: string;
  /** The sentence of the step that states the duration. */
  instruction: string;
  durationMs: number;
  /** Epoch milliseconds. Ignored while the timer is paused. */
  endsAt: number;
  pausedRemainingMs: number | null;
  /** Suppresses the in-app alarm of a finished timer. */
  isSilenced: boolean;
}

export type TimerStatus = 'running' | 'paused' | 'finished';

/** The state of one recipe on this device while it is being cooked. */
export interface CookingProgress {
  /** The factor that is applied to the displayed quantities. */
  scale: number;
  /** The recipe's `servings` at the time `scale` was selected. */
  baseServings: number | null;
  stepIndex: number;
  checkedIngredientIds: string[];
  /** Epoch milliseconds. */
  updatedAt: number;
}
