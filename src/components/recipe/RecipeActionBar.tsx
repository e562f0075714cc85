import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCookingProgress } from '../../stores/cookingProgressStore';
import { spacing } from '../../theme';
import type { Recipe } from '../../types/recipe';
import { AddToPlanButton } from '../planner/AddToPlanButton';
import { AddToShoppingListButton } from '../shopping/AddToShoppingListButton';
import { Button } from '../ui';

export function RecipeActionBar({ recipe }: { recipe: Recipe }): ReactElement {
  const { scale, stepIndex } = useCookingProgress(recipe);
  return (
    <View style={styles.bar}>
      <AddToPlanButton recipe={recipe} />
      <AddToShoppingListButton recipe={recipe} scale={scale} />
      {recipe.steps.length > 0 ? (
        <Button
          label={stepIndex > 0 ? 'Keep cooking' : 'Start cooking'}
          onPress={() => router.navigate(`/recipe/${recipe.id}/cook`)}
          style={styles.primaryAction}
        />
      ) : (
        <Button
          label="Add steps"
          onPress={() => router.navigate(`/recipe/${recipe.id}/edit`)}
          style={styles.primaryAction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.sm },
  primaryAction: { flex: 1 },
});
