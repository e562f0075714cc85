import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDoubleTapGuard } from '../../hooks/ui/useDoubleTapGuard';
import { useHouseholdSummary } from '../../hooks/useSession';
import { MIN_TOUCH_SIZE } from '../../theme';
import type { CalendarDate, PlanEntry } from '../../types/plan';
import type { RecipeSummary } from '../../types/recipe';
import { formatDate } from '../../utils/calendarDates';
import { formatTotalTime } from '../../utils/durations';
import { Icon } from '../ui';
import { DishCard } from './DishCard';
import { DragSource } from './DragSource';
import { isDragActive } from './dragState';

interface PickerRowProps {
  recipe: RecipeSummary;
  /** The date to which a tap adds the recipe. */
  selectedDate: CalendarDate;
  /** The entries of `recipe` in the visible week. */
  entries: PlanEntry[];
  onAdd: (date: CalendarDate) => void;
}

export function PickerRow({ recipe, selectedDate, entries, onAdd }: PickerRowProps): ReactElement {
  const household = useHouseholdSummary();
  const cookbookName = household && (recipe.householdId === null ? 'My cookbook' : 'Household');
  const detail = entries.length > 0 ? describePlannedDays(entries) : formatTotalTime(recipe);
  const handlePress = useDoubleTapGuard(() => {
    if (!isDragActive()) onAdd(selectedDate);
  });

  return (
    <DragSource recipe={recipe} onDrop={onAdd}>
      <DishCard
        recipe={recipe}
        caption={[detail, cookbookName].filter(Boolean).join(' · ')}
        aria-label={`Add ${recipe.title} to ${formatDate(selectedDate, 'weekday')}`}
        onPress={handlePress}
        trailing={
          <DragSource isHandle recipe={recipe} onDrop={onAdd}>
            <View aria-hidden style={styles.handle}>
              <Icon name="reorder-two-outline" color="secondary" />
            </View>
          </DragSource>
        }
      />
    </DragSource>
  );
}

function describePlannedDays(entries: PlanEntry[]): string {
  return `Planned ${entries.map(({ date }) => formatDate(date, 'shortWeekday')).join(', ')}`;
}

const styles = StyleSheet.create({
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
});
