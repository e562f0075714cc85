import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/planner/usePlan';
import { MIN_TOUCH_SIZE } from '../../theme';
import type { CalendarDate } from '../../types/plan';
import {
  addCalendarDays,
  formatDate,
  formatRelativeWeek,
  formatWeekRange,
  getWeekStart,
} from '../../utils/calendarDates';
import { IconButton, Text, Touchable } from '../ui';

interface WeekNavigatorProps {
  startDate: CalendarDate;
  onChange: (startDate: CalendarDate) => void;
}

export function WeekNavigator({ startDate, onChange }: WeekNavigatorProps): ReactElement {
  const today = useToday();

  function selectWeek(date: CalendarDate): void {
    onChange(date);
    AccessibilityInfo.announceForAccessibility(`Week of ${formatDate(date, 'full')}`);
  }

  return (
    <View style={styles.navigator}>
      <IconButton
        icon="chevron-back"
        label="Previous week"
        onPress={() => selectWeek(addCalendarDays(startDate, -daysInWeek))}
      />
      <Touchable
        accessibilityHint="Shows the current week"
        onPress={() => selectWeek(getWeekStart(today))}
        style={styles.title}
      >
        <Text variant="label" align="center">
          {formatRelativeWeek(startDate, today)}
        </Text>
        <Text variant="caption" color="secondary" align="center">
          {formatWeekRange(startDate)}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label="Next week"
        onPress={() => selectWeek(addCalendarDays(startDate, daysInWeek))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  navigator: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  title: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
  },
});
