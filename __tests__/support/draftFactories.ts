import { createBlankDraft } from '../../src/services/drafts/draft';
import type { Draft } from '../../src/types/draft';

export const PANCAKE_TRANSCRIPT = 'Pancakes. Two cups flour, one egg. Mix, then fry for 3 minutes.';

export function buildDraft(overrides: Partial<Draft> = {}): Draft {
  return {
    ...createBlankDraft({ source: 'dictated', language: 'en-US', householdId: null }),
    transcript: PANCAKE_TRANSCRIPT,
    ...overrides,
  };
}
