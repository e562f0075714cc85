import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { usePlanActions } from '../../hooks/planner/usePlanActions';
import { useHouseholdSummary } from '../../hooks/useSession';
import type { PlanEntryWithRecipe, PlanWeek } from '../../types/plan';
import { formatWeekRange } from '../../utils/calendarDates';
import { MenuButton, type SheetAction } from '../ui';

interface WeekMenuProps {
  week: PlanWeek;
  entries: PlanEntryWithRecipe[];
}

export function WeekMenu({ week, entries }: WeekMenuProps): ReactElement {
  const household = useHouseholdSummary();
  const { clearWeek } = usePlanActions(week.householdId);
  const { shareEntries } = usePlanActions(household?.id ?? null);
  const isPersonal = week.householdId === null;

  const shareAction: SheetAction = {
    label: 'Share to household',
    description: household
      ? `Add these dishes to the plan of ${household.name}`
      : 'Create or join a household first',
    icon: 'people-outline',
    isDisabled: household !== null && entries.length === 0,
    onPress: () => (household ? shareEntries(entries) : router.navigate('/household')),
  };
  const clearAction: SheetAction = {
    label: 'Clear week',
    description: isPersonal ? undefined : 'For everyone in your household',
    icon: 'trash-outline',
    isDestructive: true,
    isDisabled: entries.length === 0,
    onPress: () => clearWeek(week.startDate),
  };

  return (
    <MenuButton
      label="Week actions"
      sheetTitle={formatWeekRange(week.startDate)}
      actions={isPersonal ? [shareAction, clearAction] : [clearAction]}
    />
  );
}
