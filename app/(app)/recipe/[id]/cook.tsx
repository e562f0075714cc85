import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CookModeScreen } from '../../../../src/components/cookMode/CookModeScreen';
import { RecipeLoader } from '../../../../src/components/recipe/RecipeLoader';

export default function CookModeRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      {/* The iOS back gesture would intercept the swipe to the previous step. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <RecipeLoader recipeId={id}>{(recipe) => <CookModeScreen recipe={recipe} />}</RecipeLoader>
    </>
  );
}
