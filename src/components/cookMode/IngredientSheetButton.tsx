import { useState, type ReactElement } from 'react';
import type { Recipe } from '../../types/recipe';
import { Chip, Sheet } from '../ui';
import { IngredientChecklist } from './IngredientChecklist';

export function IngredientSheetButton({ recipe }: { recipe: Recipe }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip label="All ingredients" icon="list" onPress={() => setIsOpen(true)} />
      <Sheet title="All ingredients" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <IngredientChecklist recipe={recipe} ingredients={recipe.ingredients} />
      </Sheet>
    </>
  );
}
