import type { CalendarDate, PlanDay, PlanEntry, PlanEntryWithRecipe } from '../types/plan';
import { listWeekDates } from './calendarDates';
import { formatCount } from './formatCount';
import { LIMITS } from './limits';

/** Returns the seven days from `startDate`, including those without entries. */
export function groupEntriesByDay(
  startDate: CalendarDate,
  entries: PlanEntryWithRecipe[]
): PlanDay[] {
  return listWeekDates(startDate).map((date) => ({
    date,
    entries: entries.filter((entry) => entry.date === date),
  }));
}

export function isDayFull(dayEntries: Pick<PlanEntry, 'id'>[]): boolean {
  return dayEntries.length >= LIMITS.planEntriesPerDay;
}

export function formatDishCount(dishCount: number): string {
  return formatCount(dishCount, 'dish', 'dishes');
}

/** Returns the index of the first empty day from `today` on, else of today, else of Monday. */
export function getDefaultDayIndex(days: PlanDay[], today: CalendarDate): number {
  const emptyDayIndex = days.findIndex(
    ({ date, entries }) => date >= today && entries.length === 0
  );
  const todayIndex = days.findIndex(({ date }) => date === today);
  return Math.max(emptyDayIndex, todayIndex, 0);
}
