import { useState, type ReactElement } from 'react';
import { useRecipe } from '../../hooks/recipe/useRecipes';
import { formatAmount } from '../../parser';
import type { ShoppingItem, ShoppingRow } from '../../types/shopping';
import { openRecipe } from '../../utils/navigation';
import { Button, ListGroup, ListRow, Sheet } from '../ui';
import { RowEditForm } from './RowEditForm';

interface RowDetailsSheetProps {
  row: ShoppingRow;
  onSave: (editedItems: ShoppingItem[]) => Promise<void>;
  onRemove: (row: ShoppingRow) => void;
  onClose: () => void;
}

/** Lists the items that `row` merges, and edits or removes them. */
export function RowDetailsSheet({
  row,
  onSave,
  onRemove,
  onClose,
}: RowDetailsSheetProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing) {
    return (
      <Sheet title={row.name} isOpen onClose={onClose}>
        <RowEditForm row={row} onSave={onSave} onDone={onClose} />
      </Sheet>
    );
  }

  return (
    <Sheet title={row.name} isOpen onClose={onClose}>
      <ListGroup>
        {row.items.map((item) =>
          item.recipeId === null ? (
            <ItemRow key={item.id} item={item} />
          ) : (
            <RecipeItemRow key={item.id} item={item} recipeId={item.recipeId} />
          )
        )}
      </ListGroup>
      <Button
        label="Edit"
        variant="secondary"
        icon="create-outline"
        onPress={() => setIsEditing(true)}
      />
      <Button
        label="Remove from list"
        variant="destructive"
        icon="trash-outline"
        onPress={() => onRemove(row)}
      />
    </Sheet>
  );
}

/** Links to the recipe, unless it is deleted or private to another member. */
function RecipeItemRow({ item, recipeId }: { item: ShoppingItem; recipeId: string }): ReactElement {
  const { data: recipe } = useRecipe(recipeId);
  return <ItemRow item={item} onPress={recipe ? () => openRecipe(recipe) : undefined} />;
}

function ItemRow({ item, onPress }: { item: ShoppingItem; onPress?: () => void }): ReactElement {
  return (
    <ListRow
      label={item.recipeTitle ?? 'Added by hand'}
      description={[item.note, item.isChecked && 'checked off'].filter(Boolean).join(' · ')}
      value={formatAmount(item.quantity, item.unit, item.language)}
      onPress={onPress}
    />
  );
}
