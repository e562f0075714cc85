import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday, useWeekEntries } from '../../hooks/planner/usePlan';
import { spacing, useIsLargeText } from '../../theme';
import type { CalendarDate, PlanDay, PlanWeek } from '../../types/plan';
import { formatDate } from '../../utils/calendarDates';
import { formatDishCount, groupEntriesByDay, isDayFull } from '../../utils/planDays';
import { ListGroup, ListRow } from '../ui';
import { WeekNavigator } from './WeekNavigator';

interface DayChooserProps {
  week: PlanWeek;
  disabledDate?: CalendarDate;
  onChangeStartDate: (startDate: CalendarDate) => void;
  onChooseDate: (date: CalendarDate) => void;
}

/** The content of a sheet that asks for a day, in any week. */
export function DayChooser({
  week,
  disabledDate,
  onChangeStartDate,
  onChooseDate,
}: DayChooserProps): ReactElement {
  const today = useToday();
  const isLargeText = useIsLargeText();
  const { data: entries = [] } = useWeekEntries(week);
  return (
    <View style={styles.chooser}>
      <WeekNavigator startDate={week.startDate} onChange={onChangeStartDate} />
      <ListGroup>
        {groupEntriesByDay(week.startDate, entries).map((day) => (
          <ListRow
            key={day.date}
            label={day.date === today ? 'Today' : formatDate(day.date, 'weekdayAndDay')}
            description={isLargeText ? summarizeDishes(day) : undefined}
            value={isLargeText ? undefined : summarizeDishes(day)}
            trailing={null}
            isDisabled={day.date === disabledDate || isDayFull(day.entries)}
            onPress={() => onChooseDate(day.date)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

function summarizeDishes({ entries }: PlanDay): string | undefined {
  if (isDayFull(entries)) return 'Full';
  return entries.length > 1 ? formatDishCount(entries.length) : entries[0]?.recipe.title;
}

const styles = StyleSheet.create({
  chooser: { gap: spacing.sm },
});
