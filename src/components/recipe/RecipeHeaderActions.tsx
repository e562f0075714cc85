import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useRecipeActions } from '../../hooks/recipe/useRecipeActions';
import { showErrorToast } from '../../hooks/ui/showErrorToast';
import { useHouseholdSummary } from '../../hooks/useSession';
import type { Recipe } from '../../types/recipe';
import { IconButton, MenuButton, type SheetAction } from '../ui';

export function RecipeHeaderActions({ recipe }: { recipe: Recipe }): ReactElement {
  const household = useHouseholdSummary();
  const { shareRecipe, copyToHousehold, deleteRecipe } = useRecipeActions(recipe);

  const menuActions: SheetAction[] = [];
  if (household && recipe.householdId === null) {
    menuActions.push({
      label: 'Copy to household',
      description: household.name,
      icon: 'home-outline',
      onPress: () => copyToHousehold(household).catch(showErrorToast),
    });
  }
  menuActions.push({
    label: 'Delete recipe',
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => deleteRecipe().catch(showErrorToast),
  });

  return (
    <>
      <IconButton icon="share-outline" label="Share as text" onPress={shareRecipe} />
      <IconButton
        icon="create-outline"
        label="Edit"
        onPress={() => router.navigate(`/recipe/${recipe.id}/edit`)}
      />
      <MenuButton label="More actions" sheetTitle="This recipe" actions={menuActions} />
    </>
  );
}
