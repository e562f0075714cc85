import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { QueryContent } from '../../../../src/components/account/QueryContent';
import { SaveCopyButton } from '../../../../src/components/friends/SaveCopyButton';
import { RecipeBody } from '../../../../src/components/recipe/RecipeBody';
import { EmptyState, Header, Screen } from '../../../../src/components/ui';
import { useFriendRecipe } from '../../../../src/hooks/useFriendRecipes';
import { useFriend } from '../../../../src/hooks/useFriends';
import { isRejection } from '../../../../src/services/api/apiError';

export default function FriendRecipeScreen(): ReactElement {
  const { userId, recipeId } = useLocalSearchParams<{ userId: string; recipeId: string }>();
  const friend = useFriend(userId);
  const query = useFriendRecipe(userId, recipeId);
  const [scale, setScale] = useState(1);

  return (
    <Screen
      header={<Header title={friend && `From ${friend.displayName}`} />}
      footer={query.isSuccess && <SaveCopyButton recipe={query.data} />}
    >
      {isRejection(query.error) ? (
        <EmptyState
          drawing="lock"
          title="This recipe is no longer shared"
          message="If you saved a copy, it is still in your cookbook."
        />
      ) : (
        <QueryContent query={query}>
          {(recipe) => (
            <RecipeBody recipe={recipe} scale={scale} onScaleChange={setScale} isFriendRecipe />
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
