import { useState, type ReactElement } from 'react';
import { usePlanActions } from '../../hooks/planner/usePlanActions';
import type { PlanEntryWithRecipe } from '../../types/plan';
import { getWeekStart } from '../../utils/calendarDates';
import { ListGroup, ListRow, Sheet } from '../ui';
import { DayChooser } from './DayChooser';

interface EntryOptionsProps {
  entry: PlanEntryWithRecipe;
  onClose: () => void;
}

/** The alternatives to dragging and swiping an entry. */
export function EntryOptions({ entry, onClose }: EntryOptionsProps): ReactElement {
  const { moveEntry, removeEntry } = usePlanActions(entry.householdId);
  const [isChoosingDay, setIsChoosingDay] = useState(false);
  const [startDate, setStartDate] = useState(getWeekStart(entry.date));

  return (
    <Sheet isOpen title={isChoosingDay ? 'Move to' : entry.recipe.title} onClose={onClose}>
      {isChoosingDay ? (
        <DayChooser
          week={{ householdId: entry.householdId, startDate }}
          disabledDate={entry.date}
          onChangeStartDate={setStartDate}
          onChooseDate={(date) => {
            onClose();
            void moveEntry(entry, date);
          }}
        />
      ) : (
        <ListGroup>
          <ListRow
            icon="calendar-outline"
            label="Move to another day"
            onPress={() => setIsChoosingDay(true)}
          />
          <ListRow
            isDestructive
            icon="trash-outline"
            label="Remove from plan"
            onPress={() => {
              onClose();
              void removeEntry(entry);
            }}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
