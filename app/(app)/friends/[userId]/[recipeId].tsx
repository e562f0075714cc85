import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FriendRecipeScreen } from '../../../../src/components/friends/FriendRecipeScreen';

export default function FriendRecipeRoute(): ReactElement {
  const { userId, recipeId } = useLocalSearchParams<{ userId: string; recipeId: string }>();
  return <FriendRecipeScreen userId={userId} recipeId={recipeId} />;
}
