import { useState, type ReactElement } from 'react';
import { useFriendRecipe } from '../../hooks/friends/useFriendRecipes';
import { useFriend } from '../../hooks/friends/useFriends';
import { isRejection } from '../../services/api/apiError';
import { RecipeBody } from '../recipe/RecipeBody';
import { EmptyState, Header, QueryContent, Screen } from '../ui';
import { SaveCopyButton } from './SaveCopyButton';

interface FriendRecipeScreenProps {
  userId: string;
  recipeId: string;
}

export function FriendRecipeScreen({ userId, recipeId }: FriendRecipeScreenProps): ReactElement {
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
