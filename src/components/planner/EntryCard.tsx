import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { usePlanActions } from '../../hooks/planner/usePlanActions';
import type { CalendarDate, PlanEntryWithRecipe } from '../../types/plan';
import { openRecipe } from '../../utils/navigation';
import { IconButton } from '../ui';
import { DishCard } from './DishCard';
import { DragSource } from './DragSource';
import { isDragActive, useDragStore } from './dragState';
import { EntryOptions } from './EntryOptions';
import { SwipeToRemove } from './SwipeToRemove';

interface EntryCardProps {
  entry: PlanEntryWithRecipe;
  isEditable: boolean;
}

/** A planned dish. Its options button is also a drag handle. */
export function EntryCard({ entry, isEditable }: EntryCardProps): ReactElement {
  const { moveEntry, removeEntry } = usePlanActions(entry.householdId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const swipeOffset = useSharedValue(0);
  const isDragged = useDragStore(({ drag }) => drag?.entry?.id === entry.id);
  const { recipe } = entry;
  const dragProps = { recipe, entry, onDrop: (date: CalendarDate) => moveEntry(entry, date) };
  const isIdle = (): boolean => !isDragActive() && swipeOffset.get() === 0;

  return (
    // A flattened view is created anew when it gets an opacity, which would cancel the gesture.
    <View collapsable={false} style={isDragged && styles.dragged}>
      <SwipeToRemove
        offset={swipeOffset}
        isEnabled={isEditable}
        onRemove={() => removeEntry(entry)}
      >
        <DragSource isEnabled={isEditable} {...dragProps}>
          <DishCard
            recipe={recipe}
            onPress={() => isIdle() && openRecipe(recipe)}
            trailing={
              isEditable && (
                <DragSource isHandle {...dragProps}>
                  <IconButton
                    icon="ellipsis-vertical"
                    color="secondary"
                    label={`Move or remove ${recipe.title}`}
                    onPress={() => isIdle() && setIsSheetOpen(true)}
                  />
                </DragSource>
              )
            }
          />
        </DragSource>
      </SwipeToRemove>
      {isSheetOpen && <EntryOptions entry={entry} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dragged: { opacity: 0.35 },
});
