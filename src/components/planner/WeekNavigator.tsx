import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/usePlan';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE } from '../../theme';
import type { CalendarDate } from '../../types/plan';
import {
  addCalendarDays,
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
  return (
    <View style={styles.navigator}>
      <IconButton
        icon="chevron-back"
        label="Previous week"
        onPress={() => onChange(addCalendarDays(startDate, -daysInWeek))}
      />
      <Touchable
        aria-live="polite"
        accessibilityHint="Shows the current week"
        onPress={() => onChange(getWeekStart(today))}
        style={styles.title}
      >
        <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
          {formatRelativeWeek(startDate, today)}
        </Text>
        <Text variant="caption" color="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
          {formatWeekRange(startDate)}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label="Next week"
        onPress={() => onChange(addCalendarDays(startDate, daysInWeek))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  navigator: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  title: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
