import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCookingProgress } from '../../stores/cookingProgressStore';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import type { Recipe } from '../../types/recipe';
import { Header, IconButton, ProgressBar, Text } from '../ui';
import { IngredientSheetButton } from './IngredientSheetButton';
import { resetProgressWithUndo } from './resetProgressWithUndo';

export function CookModeHeader({ recipe }: { recipe: Recipe }): ReactElement {
  const progress = useCookingProgress(recipe);
  const { stepIndex, checkedIngredientIds } = progress;
  const hasProgress = stepIndex > 0 || checkedIngredientIds.length > 0;

  function handleReset(): void {
    resetProgressWithUndo(recipe, progress, 'Back at the start');
  }

  return (
    <View>
      <Header
        title={recipe.title}
        backVariant="close"
        fallbackHref={`/recipe/${recipe.id}`}
        actions={
          hasProgress && <IconButton icon="refresh" label="Start over" onPress={handleReset} />
        }
      />
      <View style={styles.progress}>
        <View style={styles.row}>
          <Text role="heading" variant="label">
            Step {stepIndex + 1} of {recipe.steps.length}
          </Text>
          {recipe.ingredients.length > 0 && <IngredientSheetButton recipe={recipe} />}
        </View>
        <ProgressBar label="Cooking progress" value={stepIndex + 1} max={recipe.steps.length} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
  },
});
