import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditRecipeScreen } from '../../../../src/components/recipeForm/EditRecipeScreen';

export default function EditRecipeRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditRecipeScreen recipeId={id} />;
}
