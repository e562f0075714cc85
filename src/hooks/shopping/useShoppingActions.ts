import { useMemo } from 'react';
import {
  clearItems,
  clearList,
  restoreItems,
  setItemsChecked,
  upsertItems,
} from '../../services/shopping/shoppingActions';
import type { SyncEngine } from '../../services/sync/syncEngine';
import { selectShoppingScope } from '../../stores/shoppingScopeStore';
import type { HouseholdSummary } from '../../types/account';
import type { ShoppingItem, ShoppingItemInput, ShoppingRow } from '../../types/shopping';
import { playHaptic } from '../../utils/haptics';
import { deriveId } from '../../utils/ids';
import { showToast } from '../../utils/toast';
import { showErrorToast } from '../ui/showErrorToast';
import { useSession } from '../useSession';

/** Only `saveItems` rejects on failure. The other actions show an error toast. */
interface ShoppingActions {
  saveItems: (items: ShoppingItemInput[]) => Promise<void>;
  setRowChecked: (row: ShoppingRow, isChecked: boolean) => void;
  removeWithUndo: (items: ShoppingItem[], message: string) => void;
  clearListWithUndo: (items: ShoppingItem[]) => void;
  copyToHousehold: (items: ShoppingItem[], household: HouseholdSummary) => void;
}

export function useShoppingActions(householdId: string | null): ShoppingActions {
  const { sync } = useSession();
  return useMemo(() => createShoppingActions(sync, householdId), [sync, householdId]);
}

function createShoppingActions(sync: SyncEngine, householdId: string | null): ShoppingActions {
  function showUndoToast(items: ShoppingItem[], message: string): void {
    function undoRemoval(): void {
      sync
        .commitChanges((transaction) => restoreItems(transaction, householdId, items))
        .catch(showErrorToast);
    }
    showToast(message, { action: { label: 'Undo', onPress: undoRemoval } });
  }

  return {
    saveItems: (items) =>
      sync.commitChanges((transaction) => upsertItems(transaction, householdId, items)),

    setRowChecked({ items }, isChecked) {
      playHaptic('selection');
      sync
        .commitChanges((transaction) => setItemsChecked(transaction, householdId, items, isChecked))
        .catch(showErrorToast);
    },

    removeWithUndo(items, message) {
      sync
        .commitChanges((transaction) => clearItems(transaction, householdId, items))
        .then(() => showUndoToast(items, message), showErrorToast);
    },

    clearListWithUndo(items) {
      sync
        .commitChanges((transaction) => clearList(transaction, householdId, items))
        .then(() => showUndoToast(items, 'List cleared'), showErrorToast);
    },

    copyToHousehold(items, household) {
      // Derived ids make a repeated copy idempotent. A copy is not part of the household's plan.
      const copies = items.map((item) => ({
        ...item,
        id: deriveId(household.id, item.id),
        weekStart: null,
      }));
      sync
        .commitChanges((transaction) => upsertItems(transaction, household.id, copies))
        .then(() => {
          selectShoppingScope(household.id);
          showToast(`Copied to ${household.name}`);
        }, showErrorToast);
    },
  };
}
