import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlannableRecipes } from '../../hooks/planner/usePlan';
import { usePlanActions } from '../../hooks/planner/usePlanActions';
import { spacing } from '../../theme';
import type { CalendarDate, PlanEntry } from '../../types/plan';
import type { RecipeSummary } from '../../types/recipe';
import { openRecipeCreation } from '../../utils/navigation';
import { Button, QueryFallback, SearchField, Text } from '../ui';
import { DishListSkeleton } from './DishListSkeleton';
import { PickerRow } from './PickerRow';

interface PickerListProps {
  householdId: string | null;
  selectedDate: CalendarDate;
  weekEntries: PlanEntry[];
  bottomInset: number;
}

const PAGE_SIZE = 40;

export function PickerList({
  householdId,
  selectedDate,
  weekEntries,
  bottomInset,
}: PickerListProps): ReactElement {
  const [query, setQuery] = useState('');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const trimmedQuery = query.trim();
  const recipesQuery = usePlannableRecipes(householdId, trimmedQuery, limit);
  const { addEntry } = usePlanActions(householdId);

  function renderEmptyState(): ReactElement {
    if (trimmedQuery !== '') {
      return (
        <Text color="secondary" align="center">
          No recipes match “{trimmedQuery}”. Try another word.
        </Text>
      );
    }
    return (
      <View style={styles.emptyState}>
        <Text color="secondary" align="center">
          No recipes to plan yet.
        </Text>
        <Button
          icon="mic-outline"
          label="Add your first recipe"
          onPress={() => openRecipeCreation('/dictate', householdId)}
        />
      </View>
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Find a recipe" value={query} onChangeText={setQuery} />
      </View>
      <BottomSheetFlatList
        data={recipesQuery.data ?? []}
        keyExtractor={(recipe: RecipeSummary) => recipe.id}
        renderItem={({ item: recipe }: { item: RecipeSummary }) => (
          <PickerRow
            recipe={recipe}
            selectedDate={selectedDate}
            entries={weekEntries.filter((entry) => entry.recipeId === recipe.id)}
            onAdd={(date) => addEntry(recipe, date)}
          />
        )}
        ListEmptyComponent={
          <QueryFallback query={recipesQuery} skeleton={<DishListSkeleton />}>
            {renderEmptyState()}
          </QueryFallback>
        }
        onEndReached={() => recipesQuery.data?.length === limit && setLimit(limit + PAGE_SIZE)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // Android would detach a dragged row that the resizing sheet clips, and cancel its gesture.
        removeClippedSubviews={false}
        contentContainerStyle={[styles.list, { paddingBottom: bottomInset + spacing.md }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  emptyState: { gap: spacing.md },
  list: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
});
