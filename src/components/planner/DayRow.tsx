import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme';
import type { PlanDay } from '../../types/plan';
import { formatDate } from '../../utils/calendarDates';
import { DayLabel, describeDay } from './DayLabel';
import { DISH_CARD_HEIGHT } from './DishCard';
import { useDropTarget, type ViewRef } from './dropTargets';
import { useDropHighlight } from './useDropHighlight';

interface DayRowProps {
  day: PlanDay;
  isToday: boolean;
  viewportRef: ViewRef;
  onLayout: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

export function DayRow({
  day,
  isToday,
  viewportRef,
  onLayout,
  children,
}: DayRowProps): ReactElement {
  const styles = useStyles();
  const targetRef = useDropTarget(day, viewportRef);
  const highlightStyle = useDropHighlight(day.date);
  return (
    <View
      ref={targetRef}
      role="group"
      aria-label={formatDate(day.date, 'full')}
      onLayout={onLayout}
      style={[styles.row, highlightStyle]}
    >
      <View accessible role="heading" aria-label={describeDay(day, isToday)} style={styles.label}>
        <DayLabel date={day.date} isToday={isToday} />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      paddingVertical: spacing.xs,
      paddingRight: spacing.sm - 1,
      borderWidth: 1,
      borderRadius: radius.lg,
      borderColor: colors.background,
      backgroundColor: colors.background,
    },
    label: {
      alignSelf: 'flex-start',
      justifyContent: 'center',
      width: 48,
      minHeight: DISH_CARD_HEIGHT,
    },
    content: { flex: 1, gap: spacing.xs },
  })
);
