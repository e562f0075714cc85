import type { ImageProps } from 'expo-image';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { spacing, useIsLargeText } from '../../theme';
import type { Recipe, RecipeSummary } from '../../types/recipe';
import { Skeleton, SkeletonGroup } from '../ui';
import { RecipeCard } from './RecipeCard';

type ListPropName =
  'ListHeaderComponent' | 'ListEmptyComponent' | 'onEndReached' | 'onRefresh' | 'refreshing';

interface RecipeGridProps<Item>
  extends Pick<FlatListProps<Item>, ListPropName>, Pick<ImageProps, 'cachePolicy'> {
  recipes: readonly Item[];
  onPressRecipe: (recipe: Item) => void;
}

export function RecipeGrid<Item extends Recipe | RecipeSummary>({
  recipes,
  onPressRecipe,
  cachePolicy,
  ...listProps
}: RecipeGridProps<Item>): ReactElement {
  const columnCount = useIsLargeText() ? 1 : 2;
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);
  return (
    <FlatList
      // FlatList must remount when `numColumns` changes.
      key={columnCount}
      ref={listRef}
      data={recipes}
      numColumns={columnCount}
      keyExtractor={(recipe) => recipe.id}
      renderItem={({ item: recipe }) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <RecipeCard
            recipe={recipe}
            cachePolicy={cachePolicy}
            onPress={() => onPressRecipe(recipe)}
          />
        </View>
      )}
      initialNumToRender={5}
      windowSize={7}
      onEndReachedThreshold={2}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      {...listProps}
    />
  );
}

/** The loading state, for `ListEmptyComponent`. */
export function RecipeGridSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {[0, 1, 2].map((rowIndex) => (
        <View key={rowIndex} style={styles.skeletonRow}>
          <Skeleton height={200} />
          <Skeleton height={200} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const CELL_GAP = 12;

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.md - CELL_GAP / 2, paddingBottom: spacing.lg },
  header: { paddingHorizontal: CELL_GAP / 2 },
  cell: { padding: CELL_GAP / 2 },
  skeleton: { gap: CELL_GAP, padding: CELL_GAP / 2 },
  skeletonRow: { flexDirection: 'row', gap: CELL_GAP },
});
