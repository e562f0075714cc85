import { create } from 'zustand';

interface CookbookScopeState {
  /** Null selects the personal cookbook. */
  selectedHouseholdId: string | null;
}

export const useCookbookScopeStore = create<CookbookScopeState>(() => ({
  selectedHouseholdId: null,
}));

export function selectCookbookScope(householdId: string | null): void {
  useCookbookScopeStore.setState({ selectedHouseholdId: householdId });
}
