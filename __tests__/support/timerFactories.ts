import type { Timer } from '../../src/types/cooking';
import { createId } from '../../src/utils/ids';

/** Builds a three-minute timer that has just started. */
export function buildTimer(overrides: Partial<Timer> = {}): Timer {
  return {
    id: createId(),
    recipeId: createId(),
    label: 'Step 2 · Pancakes',
    instruction: 'Fry for 3 minutes.',
    durationMs: 180_000,
    endsAt: Date.now() + 180_000,
    pausedRemainingMs: null,
    isSilenced: false,
    ...overrides,
  };
}
