import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecipeLoader } from '../../../../src/components/recipe/RecipeLoader';
import { RecipeScreen } from '../../../../src/components/recipe/RecipeScreen';

export default function RecipeRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RecipeLoader recipeId={id}>{(recipe) => <RecipeScreen recipe={recipe} />}</RecipeLoader>;
}
