import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHouseholdSummary } from '../../hooks/useSession';
import { MIN_TOUCH_SIZE } from '../../theme';
import type { CalendarDate } from '../../types/plan';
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
  onAdd: (date: CalendarDate) => void;
}

export function PickerRow({ recipe, selectedDate, onAdd }: PickerRowProps): ReactElement {
  const household = useHouseholdSummary();
  const cookbookName = household && (recipe.householdId === null ? 'My cookbook' : 'Household');
  return (
    <DragSource recipe={recipe} onDrop={onAdd}>
      <DishCard
        recipe={recipe}
        caption={[cookbookName, formatTotalTime(recipe)].filter(Boolean).join(' · ')}
        aria-label={`Add ${recipe.title} to ${formatDate(selectedDate, 'weekday')}`}
        onPress={() => !isDragActive() && onAdd(selectedDate)}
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

const styles = StyleSheet.create({
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
});
