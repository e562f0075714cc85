import { useState, type ReactElement } from 'react';
import { showErrorToast } from '../../hooks/showErrorToast';
import { useServices } from '../../hooks/useServices';
import { useHouseholdSummary } from '../../hooks/useSession';
import { useShoppingActions } from '../../hooks/useShoppingActions';
import { useShoppingRows } from '../../hooks/useShoppingRows';
import { formatShoppingText } from '../../services/shopping/shoppingText';
import { ActionSheet, IconButton, type SheetAction } from '../ui';
import { RecipeRemovalSheet } from './RecipeRemovalSheet';

export function ChecklistHeaderActions({
  householdId,
}: {
  householdId: string | null;
}): ReactElement {
  const { shareSheet } = useServices();
  const household = useHouseholdSummary();
  const { data: rows = [] } = useShoppingRows(householdId);
  const { clearListWithUndo, copyToHousehold, removeWithUndo } = useShoppingActions(householdId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isRecipeSheetOpen, setIsRecipeSheetOpen] = useState(false);
  const items = rows.flatMap((row) => row.items);
  const uncheckedItems = items.filter((item) => !item.isChecked);

  function shareList(): void {
    const text = formatShoppingText(rows);
    shareSheet.shareText({ title: 'Shopping list', text }).catch(showErrorToast);
  }

  const actions: SheetAction[] = [
    {
      label: 'Share as text',
      description: 'Sends what’s left to buy',
      icon: 'share-outline',
      isDisabled: uncheckedItems.length === 0,
      onPress: shareList,
    },
  ];
  if (household !== null && householdId === null) {
    actions.push({
      label: 'Copy to household list',
      icon: 'people-outline',
      isDisabled: uncheckedItems.length === 0,
      onPress: () => copyToHousehold(uncheckedItems, household),
    });
  }
  if (items.some((item) => item.recipeId !== null)) {
    actions.push({
      label: 'Remove a recipe’s items',
      icon: 'remove-circle-outline',
      onPress: () => setIsRecipeSheetOpen(true),
    });
  }
  actions.push({
    label: 'Clear the whole list',
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => clearListWithUndo(items),
  });

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Share and more"
        isDisabled={rows.length === 0}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        title="Shopping list"
        actions={actions}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
      <RecipeRemovalSheet
        items={items}
        isOpen={isRecipeSheetOpen}
        onRemove={(recipeItems, title) => removeWithUndo(recipeItems, `Items for ${title} removed`)}
        onClose={() => setIsRecipeSheetOpen(false)}
      />
    </>
  );
}
