import type { PlanEntry } from '../../src/types/plan';
import { createId } from '../../src/utils/ids';
import { LIMITS } from '../../src/utils/limits';
import { TEST_USER_ID } from './factories';

export const MONDAY = '2027-02-08';
export const TUESDAY = '2027-02-09';
export const NEXT_MONDAY = '2027-02-15';

export function buildPlanEntry(overrides: Partial<PlanEntry> = {}): PlanEntry {
  return {
    id: createId(),
    ownerId: TEST_USER_ID,
    householdId: null,
    recipeId: createId(),
    date: MONDAY,
    position: 0,
    ...overrides,
  };
}

export function buildFullDay(overrides: Partial<PlanEntry>): PlanEntry[] {
  return Array.from({ length: LIMITS.planEntriesPerDay }, (_, position) =>
    buildPlanEntry({ position, ...overrides })
  );
}
