import { useState, type ReactElement } from 'react';
import type { Recipe } from '../../types/recipe';
import { ActionBarButton, Sheet } from '../ui';
import { IngredientSelection } from './IngredientSelection';

interface AddToShoppingListButtonProps {
  recipe: Recipe;
  scale: number;
}

export function AddToShoppingListButton({
  recipe,
  scale,
}: AddToShoppingListButtonProps): ReactElement | null {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (recipe.ingredients.length === 0) return null;

  function closeSheet(): void {
    setIsSheetOpen(false);
  }

  return (
    <>
      <ActionBarButton
        icon="basket-outline"
        label="Shop"
        aria-label="Add to shopping list"
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title="Add to shopping list" isOpen={isSheetOpen} onClose={closeSheet}>
        <IngredientSelection recipe={recipe} initialScale={scale} onDone={closeSheet} />
      </Sheet>
    </>
  );
}
