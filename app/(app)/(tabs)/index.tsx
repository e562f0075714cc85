import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CookbookHeader } from '../../../src/components/cookbook/CookbookHeader';
import { EmptyCookbook } from '../../../src/components/cookbook/EmptyCookbook';
import { RecipeGrid, RecipeGridSkeleton } from '../../../src/components/cookbook/RecipeGrid';
import { TagFilter } from '../../../src/components/cookbook/TagFilter';
import { DraftBanner } from '../../../src/components/drafts/DraftBanner';
import { NextNoticeBanner } from '../../../src/components/sync/NoticeBanner';
import { ErrorState, Screen, SegmentedControl } from '../../../src/components/ui';
import { useCookbookHouseholdId } from '../../../src/hooks/useCookbookHouseholdId';
import { useRecipeSummaries, useRecipeTags } from '../../../src/hooks/useRecipes';
import { useHouseholdSummary } from '../../../src/hooks/useSession';
import { useRetrySync } from '../../../src/hooks/useSync';
import { selectCookbookScope } from '../../../src/stores/cookbookScopeStore';
import { spacing } from '../../../src/theme';
import { openRecipe } from '../../../src/utils/navigation';

export default function CookbookScreen(): ReactElement {
  const household = useHouseholdSummary();
  const householdId = useCookbookHouseholdId();
  const { data: tags = [] } = useRecipeTags(householdId);
  const [selectedTag, setSelectedTag] = useState<string | null>(null);
  // The selected tag can vanish through an edit, a deletion or a change of scope.
  const activeTag = tags.find((tag) => tag === selectedTag) ?? null;
  const recipes = useRecipeSummaries({ householdId, tag: activeTag });
  const retrySync = useRetrySync();
  // RefreshControl needs its state set synchronously, which `retrySync.isPending` is not.
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshRecipes(): void {
    setIsRefreshing(true);
    retrySync.mutate(undefined, { onSettled: () => setIsRefreshing(false) });
  }

  function renderEmptyState(): ReactElement {
    if (recipes.isError) return <ErrorState onRetry={recipes.refetch} />;
    if (recipes.isPending) return <RecipeGridSkeleton />;
    return <EmptyCookbook householdId={householdId} />;
  }

  return (
    <Screen isScrollable={false} header={<CookbookHeader householdId={householdId} />}>
      <RecipeGrid
        recipes={recipes.data ?? []}
        onPressRecipe={openRecipe}
        onEndReached={() => recipes.hasNextPage && recipes.fetchNextPage({ cancelRefetch: false })}
        onRefresh={refreshRecipes}
        refreshing={isRefreshing}
        ListEmptyComponent={renderEmptyState()}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            {household && (
              <SegmentedControl
                label="Cookbook to show"
                options={[
                  { label: 'My cookbook', value: null },
                  { label: 'Household', value: household.id },
                ]}
                value={householdId}
                onChange={selectCookbookScope}
              />
            )}
            <DraftBanner />
            <NextNoticeBanner />
            <TagFilter tags={tags} selectedTag={activeTag} onChange={setSelectedTag} />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.sm, paddingBottom: spacing.xs },
});
