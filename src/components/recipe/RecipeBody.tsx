import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { IngredientSection } from './IngredientSection';
import { RecipeOverview } from './RecipeOverview';
import type { ScaleProps } from './ScaleControl';
import { StepSection } from './StepSection';
import { TranscriptSection } from './TranscriptSection';

interface RecipeBodyProps extends ScaleProps {
  /** Keeps the recipe out of this device's storage: no timers, and no photo in the disk cache. */
  isFriendRecipe?: boolean;
}

export function RecipeBody({
  isFriendRecipe = false,
  ...scaleProps
}: RecipeBodyProps): ReactElement {
  const { recipe } = scaleProps;
  return (
    <View style={styles.body}>
      <RecipeOverview recipe={recipe} cachePolicy={isFriendRecipe ? 'memory' : 'disk'} />
      {recipe.ingredients.length > 0 && <IngredientSection {...scaleProps} />}
      {recipe.steps.length > 0 && <StepSection recipe={recipe} canStartTimers={!isFriendRecipe} />}
      {recipe.transcript ? <TranscriptSection transcript={recipe.transcript} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.lg },
});
