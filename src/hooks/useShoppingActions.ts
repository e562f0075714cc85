import * as Haptics from 'expo-haptics';
import { useMemo } from 'react';
import {
  removeItems,
  restoreItems,
  setItemsChecked,
  upsertItems,
} from '../services/shopping/shoppingActions';
import type { SyncEngine } from '../services/sync/syncEngine';
import { selectShoppingScope } from '../stores/shoppingScopeStore';
import type { HouseholdSummary } from '../types/account';
import type { ShoppingItem, ShoppingItemInput, ShoppingRow } from '../types/shopping';
import { deriveId } from '../utils/ids';
import { showToast } from '../utils/toast';
import { showErrorToast } from './showErrorToast';
import { useSession } from './useSession';

/** Only `addItems` rejects on failure. The other actions show an error toast. */
interface ShoppingActions {
  addItems: (items: ShoppingItemInput[]) => Promise<void>;
  setRowChecked: (row: ShoppingRow, isChecked: boolean) => void;
  removeWithUndo: (items: ShoppingItem[], message: string) => void;
  copyToHousehold: (items: ShoppingItem[], household: HouseholdSummary) => void;
}

export function useShoppingActions(householdId: string | null): ShoppingActions {
  const { sync } = useSession();
  return useMemo(() => createShoppingActions(sync, householdId), [sync, householdId]);
}

function createShoppingActions(sync: SyncEngine, householdId: string | null): ShoppingActions {
  function undoRemoval(items: ShoppingItem[]): void {
    sync
      .commitChanges((transaction) => restoreItems(transaction, householdId, items))
      .catch(showErrorToast);
  }

  return {
    addItems: (items) =>
      sync.commitChanges((transaction) => upsertItems(transaction, householdId, items)),

    setRowChecked({ items }, isChecked) {
      void Haptics.selectionAsync();
      sync
        .commitChanges((transaction) => setItemsChecked(transaction, householdId, items, isChecked))
        .catch(showErrorToast);
    },

    removeWithUndo(items, message) {
      const action = { label: 'Undo', onPress: () => undoRemoval(items) };
      sync
        .commitChanges((transaction) => removeItems(transaction, householdId, items))
        .then(() => showToast(message, { action }), showErrorToast);
    },

    copyToHousehold(items, household) {
      // Derived ids make a repeated copy idempotent.
      const copies = items.map((item) => ({ ...item, id: deriveId(household.id, item.id) }));
      sync
        .commitChanges((transaction) => upsertItems(transaction, household.id, copies))
        .then(() => {
          selectShoppingScope(household.id);
          showToast(`Copied to ${household.name}`);
        }, showErrorToast);
    },
  };
}
