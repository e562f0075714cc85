import { router } from 'expo-router';
import { addRecipeItems, type RecipeAddition } from '../../services/shopping/recipeItems';
import { addWeekItems, type WeekAddition } from '../../services/shopping/weekItems';
import { selectShoppingScope } from '../../stores/shoppingScopeStore';
import { showToast } from '../../utils/toast';
import { showErrorToast } from '../ui/showErrorToast';
import { useSession } from '../useSession';

const MESSAGE_PREFIXES = { added: 'Added to', updated: 'Updated', alreadyListed: 'Already on' };

/** Shows a toast, and selects the list that received the items. */
function reportOutcome(outcome: keyof typeof MESSAGE_PREFIXES, householdId: string | null): void {
  selectShoppingScope(householdId);
  const listName = householdId === null ? 'your shopping list' : 'the household’s shopping list';
  showToast(`${MESSAGE_PREFIXES[outcome]} ${listName}`, {
    action: { label: 'View', onPress: () => router.navigate('/shopping') },
  });
}

export function useAddWeekToShoppingList(): (addition: WeekAddition) => void {
  const { sync, userId } = useSession();
  return function addWeek(addition): void {
    sync
      .commitChanges((transaction) => addWeekItems(transaction, userId, addition))
      .then((outcome) => {
        if (outcome === 'noIngredients') {
          showToast('There’s nothing to buy for this week', { tone: 'info' });
        } else if (outcome === 'alreadyCleared') {
          const onPress = (): void => addWeek({ ...addition, includesClearedItems: true });
          showToast('Nothing new to buy', {
            tone: 'info',
            action: { label: 'Add all again', onPress },
          });
        } else {
          reportOutcome(outcome, addition.householdId);
        }
      }, showErrorToast);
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
