import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ImageProps } from 'expo-image';
import { useScrollToTop } from 'expo-router';
import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import type { Recipe, RecipeSummary } from '../../types/recipe';
import { Skeleton, SkeletonGroup } from '../ui';
import { RecipeCard } from './RecipeCard';

type ListPropName =
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
  | 'onEndReached'
  | 'onRefresh'
  | 'refreshing';

interface RecipeGridProps<Item>
  extends Pick<FlashListProps<Item>, ListPropName>, Pick<ImageProps, 'cachePolicy'> {
  recipes: readonly Item[];
  onPressRecipe: (recipe: Item) => void;
}

/** Above this system font scale, a half-width card fits too little of its title. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.5;

export function RecipeGrid<Item extends Recipe | RecipeSummary>({
  recipes,
  onPressRecipe,
  cachePolicy,
  ...listProps
}: RecipeGridProps<Item>): ReactElement {
  const { fontScale } = useWindowDimensions();
  const columnCount = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2;
  // With `numColumns`, FlashList 2.0 overlaps cards of unequal height after an insertion.
  const rows = useMemo(() => splitIntoRows(recipes, columnCount), [recipes, columnCount]);
  const listRef = useRef<FlashListRef<Item[]>>(null);
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map((recipe, columnIndex) => (
            // An index key lets FlashList recycle the card with its row.
            <View key={columnIndex} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
              <RecipeCard
                recipe={recipe}
                cachePolicy={cachePolicy}
                onPress={() => onPressRecipe(recipe)}
              />
            </View>
          ))}
        </View>
      )}
      // The default would scroll a newly inserted first recipe out of view.
      maintainVisibleContentPosition={{ disabled: true }}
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

function splitIntoRows<Item>(items: readonly Item[], columnCount: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)
  );
}

const CELL_GAP = 12;

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md - CELL_GAP / 2, paddingBottom: spacing.lg },
  header: { paddingHorizontal: CELL_GAP / 2 },
  row: { flexDirection: 'row' },
  cell: { padding: CELL_GAP / 2 },
  skeleton: { gap: CELL_GAP, padding: CELL_GAP / 2 },
  skeletonRow: { flexDirection: 'row', gap: CELL_GAP },
});
