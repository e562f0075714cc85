import { useState, type ReactElement } from 'react';
import type { Recipe } from '../../types/recipe';
import { Chip, Sheet } from '../ui';
import { IngredientChecklist } from './IngredientChecklist';

export function IngredientSheetButton({ recipe }: { recipe: Recipe }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Chip label="All ingredients" icon="list" onPress={() => setIsSheetOpen(true)} />
      <Sheet title="All ingredients" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <IngredientChecklist recipe={recipe} ingredients={recipe.ingredients} />
      </Sheet>
    </>
  );
}
