import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useToday } from '../../hooks/planner/usePlan';
import { spacing } from '../../theme';
import type { PlanDay } from '../../types/plan';
import { DayRow } from './DayRow';
import { EmptyDay } from './EmptyDay';
import { EntryCard } from './EntryCard';

export interface DayListHandle {
  scrollToDay: (dayIndex: number) => void;
}

interface DayListProps {
  ref: Ref<DayListHandle>;
  days: PlanDay[];
  header: ReactNode;
  isEditable: boolean;
  onAddDish: (dayIndex: number) => void;
}

export function DayList({ ref, days, header, isEditable, onAddDish }: DayListProps): ReactElement {
  const today = useToday();
  const viewportRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const rowOffsetsRef = useRef(new Map<number, number>());

  useImperativeHandle(ref, () => ({
    scrollToDay: (dayIndex) =>
      scrollViewRef.current?.scrollTo({ y: rowOffsetsRef.current.get(dayIndex) }),
  }));

  /** On its first layout, today's row scrolls into view, unless that would hide `header`. */
  function handleRowLayout(dayIndex: number, { y, height }: LayoutRectangle): void {
    if (!rowOffsetsRef.current.has(dayIndex) && days[dayIndex]?.date === today && !header) {
      viewportRef.current?.measure((_left, _top, _width, viewportHeight) => {
        if (y + height > viewportHeight) scrollViewRef.current?.scrollTo({ y, animated: false });
      });
    }
    rowOffsetsRef.current.set(dayIndex, y);
  }

  return (
    <View ref={viewportRef} style={styles.viewport}>
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        {header ? <View style={styles.header}>{header}</View> : null}
        {days.map((day, dayIndex) => (
          <DayRow
            key={day.date}
            day={day}
            isToday={day.date === today}
            viewportRef={viewportRef}
            onLayout={(event) => handleRowLayout(dayIndex, event.nativeEvent.layout)}
          >
            {day.entries.map((entry) => (
              <EntryCard key={entry.id} entry={entry} isEditable={isEditable} />
            ))}
            {day.entries.length === 0 && (
              <EmptyDay
                date={day.date}
                isEditable={isEditable}
                onAddDish={() => onAddDish(dayIndex)}
              />
            )}
          </DayRow>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  header: { padding: spacing.sm },
});
