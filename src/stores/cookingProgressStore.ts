import { create } from 'zustand';
import type { CookingProgress } from '../types/cooking';
import type { Recipe } from '../types/recipe';

type ProgressByRecipeId = Record<string, CookingProgress>;

/** Covers a recipe with an overnight step. */
const PROGRESS_LIFETIME_MS = 48 * 60 * 60_000;

const INITIAL_PROGRESS: CookingProgress = {
  scale: 1,
  baseServings: null,
  stepIndex: 0,
  checkedIngredientIds: [],
  updatedAt: 0,
};

export const useCookingProgressStore = create<ProgressByRecipeId>(() => ({}));

/** Adapts `progress` to edits that were made to `recipe` since it was stored. */
function normalizeProgress(recipe: Recipe, progress = INITIAL_PROGRESS): CookingProgress {
  return {
    ...progress,
    scale: progress.baseServings === recipe.servings ? progress.scale : 1,
    baseServings: recipe.servings,
    stepIndex: Math.max(Math.min(progress.stepIndex, recipe.steps.length - 1), 0),
  };
}

export function useCookingProgress(recipe: Recipe): CookingProgress {
  const storedProgress = useCookingProgressStore((state) => state[recipe.id]);
  return normalizeProgress(recipe, storedProgress);
}

export function updateCookingProgress(recipe: Recipe, changes: Partial<CookingProgress>): void {
  useCookingProgressStore.setState((state) => ({
    [recipe.id]: {
      ...normalizeProgress(recipe, state[recipe.id]),
      ...changes,
      updatedAt: Date.now(),
    },
  }));
}

export function removeExpiredProgress(): void {
  const entries = Object.entries(useCookingProgressStore.getState());
  const liveEntries = entries.filter(
    ([, { updatedAt }]) => Date.now() - updatedAt < PROGRESS_LIFETIME_MS
  );
  if (liveEntries.length < entries.length) {
    useCookingProgressStore.setState(Object.fromEntries(liveEntries), true);
  }
}
