import { router } from 'expo-router';
import {
  addRecipeItems,
  addWeekItems,
  type RecipeAddition,
  type WeekAddition,
  type AdditionOutcome,
} from '../services/shopping/recipeItems';
import { selectShoppingScope } from '../stores/shoppingScopeStore';
import { showToast } from '../utils/toast';
import { showErrorToast } from './showErrorToast';
import { useSession } from './useSession';

/** Shows a toast, and selects the list that received the items. */
function reportOutcome(outcome: AdditionOutcome, householdId: string | null): void {
  if (outcome === 'noIngredients') {
    showToast('There’s nothing to buy for this week', { tone: 'info' });
    return;
  }
  selectShoppingScope(householdId);
  const listName = householdId === null ? 'your shopping list' : 'the household’s shopping list';
  showToast(outcome === 'added' ? `Added to ${listName}` : `Already on ${listName}`, {
    action: { label: 'View', onPress: () => router.navigate('/shopping') },
  });
}

export function useAddWeekToShoppingList(): (addition: WeekAddition) => void {
  const { sync, userId } = useSession();
  return (addition) => {
    sync
      .commitChanges((transaction) => addWeekItems(transaction, userId, addition))
      .then((outcome) => reportOutcome(outcome, addition.householdId), showErrorToast);
  };
}

export function useAddRecipeToShoppingList(): (addition: RecipeAddition) => void {
  const { sync, userId } = useSession();
  return (addition) => {
    sync
      .commitChanges((transaction) => addRecipeItems(transaction, userId, addition))
      .then(() => reportOutcome('added', addition.householdId), showErrorToast);
  };
}
