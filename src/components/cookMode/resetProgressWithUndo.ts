import { router } from 'expo-router';
import { updateCookingProgress } from '../../stores/cookingProgressStore';
import type { CookingProgress } from '../../types/cooking';
import type { Recipe } from '../../types/recipe';
import { showToast } from '../../utils/toast';

/** Resets the step and the checked ingredients. Undo restores them and returns to cook mode. */
export function resetProgressWithUndo(
  recipe: Recipe,
  { stepIndex, checkedIngredientIds }: CookingProgress,
  toastMessage: string
): void {
  function undoReset(): void {
    updateCookingProgress(recipe, { stepIndex, checkedIngredientIds });
    router.navigate(`/recipe/${recipe.id}/cook`);
  }

  updateCookingProgress(recipe, { stepIndex: 0, checkedIngredientIds: [] });
  showToast(toastMessage, { action: { label: 'Undo', onPress: undoReset } });
}
