import type { ReactElement } from 'react';
import type { ShoppingItem } from '../../types/shopping';
import { formatCount } from '../../utils/formatCount';
import { groupByKey, type NonEmptyArray } from '../../utils/groupByKey';
import { Icon, ListGroup, ListRow, Sheet } from '../ui';

interface RecipeRemovalSheetProps {
  items: ShoppingItem[];
  isOpen: boolean;
  onRemove: (recipeItems: ShoppingItem[], recipeTitle: string) => void;
  onClose: () => void;
}

export function RecipeRemovalSheet({
  items,
  isOpen,
  onRemove,
  onClose,
}: RecipeRemovalSheetProps): ReactElement {
  const itemsByRecipeId = groupByKey(items, (item) => item.recipeId);

  function renderRecipe(recipeItems: NonEmptyArray<ShoppingItem>): ReactElement | null {
    const [{ recipeId, recipeTitle }] = recipeItems;
    if (recipeTitle === null) return null;
    return (
      <ListRow
        key={recipeId}
        label={recipeTitle}
        description={formatCount(recipeItems.length, 'item')}
        trailing={<Icon name="remove-circle-outline" color="danger" />}
        onPress={() => {
          onClose();
          onRemove(recipeItems, recipeTitle);
        }}
      />
    );
  }

  return (
    <Sheet title="Remove a recipe’s items" isOpen={isOpen} onClose={onClose}>
      <ListGroup footnote="What other recipes need stays on the list.">
        {[...itemsByRecipeId.values()].map(renderRecipe)}
      </ListGroup>
    </Sheet>
  );
}
