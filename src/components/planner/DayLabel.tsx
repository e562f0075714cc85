import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, MAX_FONT_SCALE, radius } from '../../theme';
import type { CalendarDate, PlanDay } from '../../types/plan';
import { formatDate } from '../../utils/calendarDates';
import { formatDishCount } from '../../utils/planDays';
import { Text } from '../ui';

interface DayLabelProps {
  date: CalendarDate;
  isToday: boolean;
}

/** Returns the accessible name of a day: "Today, Monday 8 March, 2 dishes". */
export function describeDay({ date, entries }: PlanDay, isToday: boolean): string {
  return `${isToday ? 'Today, ' : ''}${formatDate(date, 'full')}, ${formatDishCount(entries.length)}`;
}

export function DayLabel({ date, isToday }: DayLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.label}>
      <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {formatDate(date, 'shortWeekday')}
      </Text>
      <View style={[styles.number, isToday && styles.todayNumber]}>
        <Text
          variant="label"
          color={isToday ? 'onInk' : 'ink'}
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        >
          {formatDate(date, 'dayOfMonth')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    label: { alignItems: 'center' },
    number: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: 26,
      minHeight: 26,
      paddingHorizontal: 2,
      overflow: 'hidden',
      borderRadius: radius.pill,
    },
    todayNumber: { backgroundColor: colors.ink },
  })
);
