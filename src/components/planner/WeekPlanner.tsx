import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useToday, useWeekEntries, useWeekSelection } from '../../hooks/planner/usePlan';
import { useNotices } from '../../hooks/sync/useSync';
import { MAX_FONT_SCALE, spacing } from '../../theme';
import { getDefaultDayIndex, groupEntriesByDay } from '../../utils/planDays';
import { NoticeBanner } from '../sync/NoticeBanner';
import { ErrorState, MaxFontScaleContext, Screen, Text } from '../ui';
import { DayList, type DayListHandle } from './DayList';
import { DishListSkeleton } from './DishListSkeleton';
import { DragPreview } from './DragPreview';
import { PlannerActionBar } from './PlannerActionBar';
import { PlannerHeader } from './PlannerHeader';
import { PlanScopeSelector } from './PlanScopeSelector';
import { ReadOnlyBanner } from './ReadOnlyBanner';
import { RecipePicker } from './RecipePicker';
import { WeekColumns } from './WeekColumns';
import { WeekMenu } from './WeekMenu';
import { WeekNavigator } from './WeekNavigator';

/** A day's index, unlike its date, stays valid when the week changes. Null closes the picker. */
type PickerTarget = number | 'nextEmptyDay' | null;

export function WeekPlanner({ isEditable }: { isEditable: boolean }): ReactElement {
  const today = useToday();
  const { week, selectStartDate, selectScope } = useWeekSelection();
  const { data: entries = [], isPending, isError, refetch } = useWeekEntries(week);
  const rollbackNotice = useNotices().data?.find((notice) => notice.kind === 'rolledBack');
  const dayListRef = useRef<DayListHandle>(null);
  const listAreaRef = useRef<View>(null);
  const [listTop, setListTop] = useState(0);
  const [pickerTarget, setPickerTarget] = useState<PickerTarget>(null);
  const days = groupEntriesByDay(week.startDate, entries);
  const pickerDayIndex =
    pickerTarget === 'nextEmptyDay' ? getDefaultDayIndex(days, today) : pickerTarget;
  const pickerDay = isEditable && pickerDayIndex !== null ? days[pickerDayIndex] : undefined;

  function handleColumnPress(dayIndex: number): void {
    if (pickerDay || (isEditable && days[dayIndex]?.entries.length === 0)) {
      setPickerTarget(dayIndex);
    }
    dayListRef.current?.scrollToDay(dayIndex);
  }

  function renderListHeader(): ReactElement | null {
    if (!isEditable) return <ReadOnlyBanner />;
    if (entries.length > 0) return null;
    return (
      <Text variant="label" align="center">
        Drag dishes onto days.
      </Text>
    );
  }

  if (isError) {
    return (
      <Screen header={<PlannerHeader />}>
        <ErrorState onRetry={refetch} />
      </Screen>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<PlannerHeader menu={isEditable && <WeekMenu week={week} entries={entries} />} />}
      footer={
        <View aria-hidden={pickerDay !== undefined}>
          <PlannerActionBar
            week={week}
            entries={entries}
            isEditable={isEditable}
            onAddDishes={() => setPickerTarget('nextEmptyDay')}
          />
        </View>
      }
    >
      <MaxFontScaleContext value={MAX_FONT_SCALE.compact}>
        <View style={styles.toolbar}>
          <WeekNavigator startDate={week.startDate} onChange={selectStartDate} />
          <PlanScopeSelector householdId={week.householdId} onChange={selectScope} />
        </View>
      </MaxFontScaleContext>
      <WeekColumns
        days={days}
        selectedDate={pickerDay?.date}
        isEditable={isEditable}
        onPressDay={handleColumnPress}
      />
      {rollbackNotice && (
        <ScrollView style={styles.noticeViewport} contentContainerStyle={styles.notice}>
          <NoticeBanner notice={rollbackNotice} />
        </ScrollView>
      )}
      <View
        ref={listAreaRef}
        aria-hidden={pickerDay !== undefined}
        onLayout={() => listAreaRef.current?.measureInWindow((_left, top) => setListTop(top))}
        style={styles.listArea}
      >
        {isPending ? (
          <DishListSkeleton style={styles.skeleton} />
        ) : (
          <DayList
            // Remounting resets the scroll offset, which reveals the read-only banner.
            key={String(isEditable)}
            ref={dayListRef}
            days={days}
            header={renderListHeader()}
            isEditable={isEditable}
            onAddDish={setPickerTarget}
          />
        )}
      </View>
      {pickerDay && (
        <RecipePicker
          householdId={week.householdId}
          selectedDate={pickerDay.date}
          weekEntries={entries}
          top={listTop}
          onClose={() => setPickerTarget(null)}
        />
      )}
      <DragPreview />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
  },
  noticeViewport: { flexGrow: 0 },
  notice: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  listArea: { flex: 1, overflow: 'hidden' },
  skeleton: { padding: spacing.md },
});
