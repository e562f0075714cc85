import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCookbookHouseholdId } from '../../hooks/recipe/useCookbookHouseholdId';
import { useRecipeSummaries, useRecipeTags } from '../../hooks/recipe/useRecipes';
import { useRetrySync } from '../../hooks/sync/useSync';
import { selectCookbookScope } from '../../stores/cookbookScopeStore';
import { spacing } from '../../theme';
import { openRecipe } from '../../utils/navigation';
import { DraftBanner } from '../drafts/DraftBanner';
import { ScopeSwitch } from '../household/ScopeSwitch';
import { NextNoticeBanner } from '../sync/NoticeBanner';
import { QueryFallback, Screen } from '../ui';
import { CookbookHeader } from './CookbookHeader';
import { EmptyCookbook } from './EmptyCookbook';
import { RecipeGrid, RecipeGridSkeleton } from './RecipeGrid';
import { TagFilter } from './TagFilter';

export function CookbookScreen(): ReactElement {
  const householdId = useCookbookHouseholdId();
  const { data: tags = [] } = useRecipeTags(householdId);
  const [selectedTag, setSelectedTag] = useState<string | null>(null);
  // An edit, a deletion or a change of scope can remove `selectedTag` from `tags`.
  const activeTag = tags.find((tag) => tag === selectedTag) ?? null;
  const recipesQuery = useRecipeSummaries({ householdId, tag: activeTag });
  const syncMutation = useRetrySync();
  // RefreshControl needs its state set synchronously, which `syncMutation.isPending` is not.
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshRecipes(): void {
    setIsRefreshing(true);
    syncMutation.mutate(undefined, { onSettled: () => setIsRefreshing(false) });
  }

  return (
    <Screen isScrollable={false} header={<CookbookHeader householdId={householdId} />}>
      <RecipeGrid
        recipes={recipesQuery.data ?? []}
        onPressRecipe={openRecipe}
        onEndReached={() =>
          recipesQuery.hasNextPage && recipesQuery.fetchNextPage({ cancelRefetch: false })
        }
        onRefresh={refreshRecipes}
        refreshing={isRefreshing}
        ListEmptyComponent={
          <QueryFallback query={recipesQuery} skeleton={<RecipeGridSkeleton />}>
            <EmptyCookbook householdId={householdId} />
          </QueryFallback>
        }
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <ScopeSwitch
              label="Cookbook to show"
              personalLabel="My cookbook"
              householdId={householdId}
              onChange={selectCookbookScope}
            />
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
