import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { hasPlanEntries, listWeekEntries } from '../../services/database/planRepository';
import { searchPlannableRecipes } from '../../services/plans/plannableRecipes';
import type { CalendarDate, PlanEntryWithRecipe, PlanWeek } from '../../types/plan';
import type { RecipeSummary } from '../../types/recipe';
import { getCalendarDate, getWeekStart } from '../../utils/calendarDates';
import { useIsPaid } from '../billing/useEntitlements';
import { useClockValue } from '../ui/useClockValue';
import { useHouseholdSummary, useSession } from '../useSession';
import { useSyncedQuery } from '../useSyncedData';

interface WeekSelection {
  week: PlanWeek;
  selectStartDate: (startDate: CalendarDate) => void;
  selectScope: (householdId: string | null) => void;
}

export function useToday(): CalendarDate {
  return useClockValue(getCalendarDate);
}

/** A paid user can edit, and so can a member of someone else's household. */
export function useCanEditPlan(): boolean {
  const { userId } = useSession();
  const household = useHouseholdSummary();
  return useIsPaid() || (household !== null && household.ownerId !== userId);
}

/** Defaults to the current week, and to the household's plan while the user is a member. */
export function useWeekSelection(): WeekSelection {
  const household = useHouseholdSummary();
  const currentStartDate = getWeekStart(useToday());
  // Null follows the current week when a new one begins.
  const [selectedStartDate, setSelectedStartDate] = useState<CalendarDate | null>(null);
  const [isPersonal, setIsPersonal] = useState(false);
  return {
    week: {
      householdId: isPersonal || household === null ? null : household.id,
      startDate: selectedStartDate ?? currentStartDate,
    },
    selectStartDate: (date) => setSelectedStartDate(date === currentStartDate ? null : date),
    selectScope: (householdId) => setIsPersonal(householdId === null),
  };
}

/** The entries are ordered by date, then by position. */
export function useWeekEntries(week: PlanWeek): UseQueryResult<PlanEntryWithRecipe[]> {
  return useSyncedQuery(['planWeek', week], (database) => listWeekEntries(database, week));
}

export function useHasPlanEntries(): UseQueryResult<boolean> {
  return useSyncedQuery(['hasPlanEntries'], hasPlanEntries);
}

export function usePlannableRecipes(
  householdId: string | null,
  query: string,
  limit: number
): UseQueryResult<RecipeSummary[]> {
  return useSyncedQuery(
    ['plannableRecipes', householdId, query, limit],
    (database) => searchPlannableRecipes(database, householdId, query, limit),
    { placeholderData: keepPreviousData }
  );
}
