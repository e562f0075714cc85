import { useState, type ReactElement } from 'react';
import { useShoppingActions } from '../../hooks/shopping/useShoppingActions';
import { useShoppingRows } from '../../hooks/shopping/useShoppingRows';
import { useShareText } from '../../hooks/ui/useShareText';
import { useHouseholdSummary } from '../../hooks/useSession';
import { formatShoppingText } from '../../services/shopping/shoppingText';
import { MenuButton, type SheetAction } from '../ui';
import { RecipeRemovalSheet } from './RecipeRemovalSheet';

export function ChecklistHeaderActions({
  householdId,
}: {
  householdId: string | null;
}): ReactElement {
  const shareText = useShareText();
  const household = useHouseholdSummary();
  const { data: rows = [] } = useShoppingRows(householdId);
  const { clearListWithUndo, copyToHousehold, removeWithUndo } = useShoppingActions(householdId);
  const [isRecipeSheetOpen, setIsRecipeSheetOpen] = useState(false);
  const items = rows.flatMap((row) => row.items);
  const uncheckedItems = items.filter((item) => !item.isChecked);

  const actions: SheetAction[] = [
    {
      label: 'Share as text',
      description: 'Sends what’s left to buy',
      icon: 'share-outline',
      isDisabled: uncheckedItems.length === 0,
      onPress: () => shareText({ title: 'Shopping list', text: formatShoppingText(rows) }),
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
      <MenuButton
        label="Share and more"
        sheetTitle="Shopping list"
        actions={actions}
        isDisabled={rows.length === 0}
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
