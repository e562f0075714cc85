import type { UseQueryResult } from '@tanstack/react-query';
import { listVisibleItems } from '../../services/database/shoppingRepository';
import { mergeItems } from '../../services/shopping/mergeItems';
import { useShoppingScopeStore } from '../../stores/shoppingScopeStore';
import type { ShoppingRow } from '../../types/shopping';
import { useHouseholdSummary } from '../useSession';
import { useSyncedQuery } from '../useSyncedData';

/** The household whose list is selected. Null for the personal list. */
export function useShoppingHouseholdId(): string | null {
  const household = useHouseholdSummary();
  const isPersonalSelected = useShoppingScopeStore((state) => state.isPersonalSelected);
  return household === null || isPersonalSelected ? null : household.id;
}

export function useShoppingRows(householdId: string | null): UseQueryResult<ShoppingRow[]> {
  return useSyncedQuery(['shoppingRows', householdId], async (database) =>
    mergeItems(await listVisibleItems(database, householdId))
  );
}
