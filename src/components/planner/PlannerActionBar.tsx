import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAddWeekToShoppingList } from '../../hooks/useAddToShoppingList';
import { spacing, useIsLargeText } from '../../theme';
import type { PlanEntry, PlanWeek } from '../../types/plan';
import { openPaywall } from '../../utils/paywall';
import { RecipeActionButton } from '../recipe/RecipeActionButton';
import { Button } from '../ui';
import { usePlanActions } from './usePlanActions';

interface PlannerActionBarProps {
  week: PlanWeek;
  entries: PlanEntry[];
  isEditable: boolean;
  onAddDishes: () => void;
}

export function PlannerActionBar({
  week: { householdId, startDate },
  entries,
  isEditable,
  onAddDishes,
}: PlannerActionBarProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { shuffleWeek } = usePlanActions(householdId);
  const addWeekToShoppingList = useAddWeekToShoppingList();
  const recipeIds = entries.map((entry) => entry.recipeId);

  return (
    <View style={styles.bar}>
      {isEditable && (
        <RecipeActionButton
          icon="shuffle"
          label="Shuffle"
          aria-label="Shuffle"
          onPress={() => shuffleWeek(startDate)}
        />
      )}
      <RecipeActionButton
        icon="basket-outline"
        label="Shop"
        aria-label="Add week to shopping list"
        onPress={() => addWeekToShoppingList({ householdId, weekStart: startDate, recipeIds })}
      />
      {isEditable ? (
        <Button
          icon={isLargeText ? undefined : 'add'}
          label="Add dishes"
          onPress={onAddDishes}
          style={styles.primaryAction}
        />
      ) : (
        <Button
          label="Get Pro to edit"
          onPress={() => openPaywall('planner')}
          style={styles.primaryAction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.sm },
  primaryAction: { flex: 1 },
});
