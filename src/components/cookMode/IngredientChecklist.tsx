import type { ReactElement } from 'react';
import { formatAmount } from '../../parser';
import { updateCookingProgress, useCookingProgress } from '../../stores/cookingProgressStore';
import type { Ingredient, Recipe } from '../../types/recipe';
import { scaleIngredients } from '../../utils/scaling';
import { IngredientCard } from '../recipe/IngredientCard';
import { IngredientText } from '../recipe/IngredientText';
import { Checkbox } from '../ui';

interface IngredientChecklistProps {
  recipe: Recipe;
  /** Ingredients of `recipe`, with their stored quantities. */
  ingredients: Ingredient[];
}

function formatAccessibleName(
  { quantity, unit, name, note }: Ingredient,
  language: string
): string {
  return [name, formatAmount(quantity, unit, language), note].filter(Boolean).join(', ');
}

export function IngredientChecklist({
  recipe,
  ingredients,
}: IngredientChecklistProps): ReactElement {
  const { scale, checkedIngredientIds } = useCookingProgress(recipe);

  function setIngredientChecked(ingredientId: string, isChecked: boolean): void {
    const otherIds = checkedIngredientIds.filter((id) => id !== ingredientId);
    updateCookingProgress(recipe, {
      checkedIngredientIds: isChecked ? [...otherIds, ingredientId] : otherIds,
    });
  }

  function renderIngredient(ingredient: Ingredient): ReactElement {
    const isChecked = checkedIngredientIds.includes(ingredient.id);
    return (
      <Checkbox
        label={formatAccessibleName(ingredient, recipe.language)}
        isChecked={isChecked}
        onChange={(value) => setIngredientChecked(ingredient.id, value)}
      >
        <IngredientText
          ingredient={ingredient}
          language={recipe.language}
          isChecked={isChecked}
          isLarge
        />
      </Checkbox>
    );
  }

  return (
    <IngredientCard
      ingredients={scaleIngredients(ingredients, scale, recipe.language)}
      renderIngredient={renderIngredient}
    />
  );
}
