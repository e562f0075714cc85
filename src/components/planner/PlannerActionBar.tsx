import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlanActions } from '../../hooks/planner/usePlanActions';
import { useAddWeekToShoppingList } from '../../hooks/shopping/useAddToShoppingList';
import { useDoubleTapGuard } from '../../hooks/ui/useDoubleTapGuard';
import { spacing, useIsLargeText } from '../../theme';
import type { PlanEntry, PlanWeek } from '../../types/plan';
import { openPaywall } from '../../utils/paywall';
import { ActionBarButton, Button } from '../ui';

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
  const handleShopPress = useDoubleTapGuard(() =>
    addWeekToShoppingList({ householdId, weekStart: startDate, recipeIds })
  );

  return (
    <View style={styles.bar}>
      {isEditable && (
        <ActionBarButton
          icon="shuffle"
          label="Shuffle"
          aria-label="Shuffle"
          onPress={() => shuffleWeek(startDate)}
        />
      )}
      <ActionBarButton
        icon="basket-outline"
        label="Shop"
        aria-label="Add week to shopping list"
        onPress={handleShopPress}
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
