import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useToday } from '../../hooks/planner/usePlan';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '../../theme';
import type { CalendarDate, PlanDay } from '../../types/plan';
import { COLUMN_MARGIN, DayColumn } from './DayColumn';
import { useDragStore } from './dragState';

interface WeekColumnsProps {
  days: PlanDay[];
  selectedDate?: CalendarDate;
  isEditable: boolean;
  onPressDay: (dayIndex: number) => void;
}

/** The whole week. It does not scroll, so every day is a drop target throughout a drag. */
export function WeekColumns({
  days,
  selectedDate,
  isEditable,
  onPressDay,
}: WeekColumnsProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const isDragging = useDragStore((state) => state.drag !== null);
  // On a narrow screen the margin shrinks, so that the columns stay large enough to tap.
  const remainingWidth = useWindowDimensions().width - days.length * MIN_TOUCH_SIZE;
  const paddingHorizontal = Math.min(spacing.md - COLUMN_MARGIN, remainingWidth / 2);

  return (
    <View style={[styles.columns, { paddingHorizontal }]}>
      {days.map((day, dayIndex) => (
        <DayColumn
          key={day.date}
          day={day}
          isToday={day.date === today}
          isSelected={day.date === selectedDate && !isDragging}
          isEditable={isEditable}
          onPress={() => onPressDay(dayIndex)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    columns: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.divider },
  })
);
