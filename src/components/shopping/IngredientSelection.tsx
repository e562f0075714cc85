import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAddRecipeToShoppingList } from '../../hooks/shopping/useAddToShoppingList';
import { useShoppingHouseholdId } from '../../hooks/shopping/useShoppingRows';
import { formatAmount } from '../../parser';
import { listPurchasableIngredients } from '../../services/shopping/recipeItems';
import { spacing } from '../../theme';
import type { Ingredient, Recipe } from '../../types/recipe';
import { formatCount } from '../../utils/formatCount';
import { scaleIngredients } from '../../utils/scaling';
import { IngredientCard } from '../recipe/IngredientCard';
import { IngredientText } from '../recipe/IngredientText';
import { ScaleStepper } from '../recipe/ScaleControl';
import { Button, Checkbox, Text } from '../ui';
import { ShoppingScopeSwitch } from './ShoppingScopeSwitch';

interface IngredientSelectionProps {
  recipe: Recipe;
  initialScale: number;
  onDone: () => void;
}

/** Selects the list, the servings and the ingredients with which `recipe` is added. */
export function IngredientSelection({
  recipe,
  initialScale,
  onDone,
}: IngredientSelectionProps): ReactElement {
  const addRecipeToShoppingList = useAddRecipeToShoppingList();
  const [householdId, setHouseholdId] = useState(useShoppingHouseholdId());
  const [scale, setScale] = useState(initialScale);
  const [ingredientIds, setIngredientIds] = useState(() =>
    listPurchasableIngredients(recipe).map(({ id }) => id)
  );

  function setIngredientSelected(ingredientId: string, isSelected: boolean): void {
    const otherIds = ingredientIds.filter((id) => id !== ingredientId);
    setIngredientIds(isSelected ? [...otherIds, ingredientId] : otherIds);
  }

  function addSelection(): void {
    addRecipeToShoppingList({ householdId, recipe, scale, ingredientIds });
    onDone();
  }

  function renderIngredient(ingredient: Ingredient): ReactElement {
    return (
      <Checkbox
        label={formatAccessibleName(ingredient, recipe.language)}
        isChecked={ingredientIds.includes(ingredient.id)}
        onChange={(isSelected) => setIngredientSelected(ingredient.id, isSelected)}
      >
        <IngredientText ingredient={ingredient} language={recipe.language} />
      </Checkbox>
    );
  }

  // The button precedes the ingredients so that a long recipe needs no scrolling.
  return (
    <>
      <ShoppingScopeSwitch householdId={householdId} onChange={setHouseholdId} />
      <View style={styles.controls}>
        <ScaleStepper recipe={recipe} scale={scale} onScaleChange={setScale} />
        <Button
          label={`Add ${formatCount(ingredientIds.length, 'item')}`}
          isDisabled={ingredientIds.length === 0}
          onPress={addSelection}
          style={styles.addButton}
        />
      </View>
      <Text variant="bodySmall" color="secondary">
        Uncheck anything you already have.
      </Text>
      <IngredientCard
        ingredients={scaleIngredients(recipe.ingredients, scale, recipe.language)}
        renderIngredient={renderIngredient}
      />
    </>
  );
}

/** Rounds the quantity as the visible row does. */
function formatAccessibleName(
  { quantity, unit, name, note }: Ingredient,
  language: string
): string {
  const amountAndName = `${formatAmount(quantity, unit, language)} ${name}`.trim();
  return note ? `${amountAndName}, ${note}` : amountAndName;
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  addButton: { flexGrow: 1 },
});
