import { create } from 'zustand';

interface ShoppingScopeState {
  /** Whether a household member has switched to their personal list. */
  isPersonalSelected: boolean;
}

export const useShoppingScopeStore = create<ShoppingScopeState>(() => ({
  isPersonalSelected: false,
}));

export function selectShoppingScope(householdId: string | null): void {
  useShoppingScopeStore.setState({ isPersonalSelected: householdId === null });
}
