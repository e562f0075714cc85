import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFriendRecipes } from '../../hooks/friends/useFriendRecipes';
import { useFriend } from '../../hooks/friends/useFriends';
import { hasErrorReason, isRejection } from '../../services/api/apiError';
import { getErrorMessage } from '../../services/api/errorMessages';
import { RecipeGrid, RecipeGridSkeleton } from '../cookbook/RecipeGrid';
import { Banner, EmptyState, Header, QueryContent, Screen } from '../ui';
import { RemoveFriendButton } from './RemoveFriendButton';

export function FriendCookbookScreen({ userId }: { userId: string }): ReactElement {
  const friend = useFriend(userId);
  const query = useFriendRecipes(userId);
  const { hasNextPage, isRefetching, isFetchNextPageError } = query;
  const canRetryNextPage = isFetchNextPageError && !isRejection(query.error);
  const hasGrid = query.isError ? canRetryNextPage : query.data?.length !== 0;

  async function loadNextPage(): Promise<void> {
    // A query runs one fetch at a time, and the grid reports its end only once.
    const { error } = isRefetching ? await query.refetch({ cancelRefetch: false }) : query;
    if (!isRejection(error)) {
      await query.fetchNextPage({ cancelRefetch: false });
    }
  }

  function renderContent(): ReactElement {
    if (hasGrid) {
      return (
        <RecipeGrid
          recipes={query.data ?? []}
          cachePolicy="memory"
          ListEmptyComponent={<RecipeGridSkeleton />}
          onEndReached={hasNextPage ? loadNextPage : undefined}
          onPressRecipe={({ id }) => router.navigate(`/friends/${userId}/${id}`)}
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
      footer={
        canRetryNextPage && (
          <Banner
            title="More recipes didn’t load"
            message={getErrorMessage(query.error)}
            actions={[{ label: 'Retry', isLoading: query.isFetching, onPress: loadNextPage }]}
          />
        )
      }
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
