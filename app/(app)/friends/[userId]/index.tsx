import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { QueryContent } from '../../../../src/components/account/QueryContent';
import { RecipeGrid, RecipeGridSkeleton } from '../../../../src/components/cookbook/RecipeGrid';
import { RemoveFriendButton } from '../../../../src/components/friends/RemoveFriendButton';
import { EmptyState, Header, Screen } from '../../../../src/components/ui';
import { useFriendRecipes } from '../../../../src/hooks/useFriendRecipes';
import { useFriend } from '../../../../src/hooks/useFriends';
import { hasErrorReason } from '../../../../src/services/api/apiError';

export default function FriendCookbookScreen(): ReactElement {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const friend = useFriend(userId);
  const query = useFriendRecipes(userId);
  const hasGrid = !query.isError && query.data?.length !== 0;

  function renderContent(): ReactElement {
    if (hasGrid) {
      return (
        <RecipeGrid
          recipes={query.data ?? []}
          cachePolicy="memory"
          ListEmptyComponent={<RecipeGridSkeleton />}
          onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
          onPressRecipe={({ id }) => router.push(`/friends/${userId}/${id}`)}
        />
      );
    }
    if (hasErrorReason(query.error, 'not_shared')) {
      return (
        <EmptyState
          drawing="lock"
          title="This cookbook is not shared"
          message={
            friend && `Recipes appear here when ${friend.displayName} turns on “Share my cookbook”.`
          }
        />
      );
    }
    return (
      <QueryContent query={query}>
        {() => (
          <EmptyState
            drawing="cookbook"
            title="Nothing here yet"
            message="Your friend hasn’t saved a recipe so far."
          />
        )}
      </QueryContent>
    );
  }

  return (
    <Screen
      isScrollable={!hasGrid}
      header={
        <Header
          title={friend?.displayName ?? 'Cookbook'}
          actions={friend && <RemoveFriendButton friend={friend} />}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}
