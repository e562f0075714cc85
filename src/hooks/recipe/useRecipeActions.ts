import { formatRecipeText } from '../../parser';
import { findCopyId } from '../../services/database/recipeRepository';
import type { HouseholdSummary } from '../../types/account';
import type { Recipe } from '../../types/recipe';
import { navigateBack, openRecipe } from '../../utils/navigation';
import { showToast } from '../../utils/toast';
import { showErrorToast } from '../ui/showErrorToast';
import { useShareText } from '../ui/useShareText';
import { useServices } from '../useServices';
import { useSession } from '../useSession';
import { useCopyRecipe, useDeleteRecipe } from './useRecipeMutations';

interface RecipeActions {
  shareRecipe: () => void;
  copyToHousehold: (household: HouseholdSummary) => Promise<void>;
  deleteRecipe: () => Promise<void>;
}

export function useRecipeActions(recipe: Recipe): RecipeActions {
  const { dialogs } = useServices();
  const shareText = useShareText();
  const { database } = useSession();
  const copyMutation = useCopyRecipe();
  const deleteMutation = useDeleteRecipe();

  function confirmDuplicateCopy(household: HouseholdSummary): Promise<boolean> {
    return dialogs.requestConfirmation({
      title: 'Copy it again?',
      message: `${household.name} already has a copy of this recipe.`,
      confirmLabel: 'Copy again',
    });
  }

  function confirmHouseholdDeletion(): Promise<boolean> {
    return dialogs.requestConfirmation({
      title: 'Delete for everyone?',
      message: `“${recipe.title}” will be removed from your household’s cookbook and plan.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
  }

  return {
    shareRecipe: () => shareText({ title: recipe.title, text: formatRecipeText(recipe) }),

    async copyToHousehold(household) {
      const existingCopyId = await findCopyId(database, recipe.id, household.id);
      if (existingCopyId !== null && !(await confirmDuplicateCopy(household))) return;
      const copy = await copyMutation.mutateAsync({ recipe, householdId: household.id });
      showToast(`Copied to ${household.name}`, {
        action: { label: 'View', onPress: () => openRecipe(copy) },
      });
    },

    async deleteRecipe() {
      if (recipe.householdId !== null && !(await confirmHouseholdDeletion())) return;
      // Navigating first keeps the not-found state from appearing during the transition.
      navigateBack();
      const { undoDeletion } = await deleteMutation.mutateAsync(recipe);
      showToast('Recipe deleted', {
        action: { label: 'Undo', onPress: () => undoDeletion().catch(showErrorToast) },
      });
    },
  };
}
