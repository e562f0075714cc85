import { useState, type ReactElement } from 'react';
import { useCanEditPlan, useWeekSelection } from '../../hooks/planner/usePlan';
import { usePlanActions } from '../../hooks/planner/usePlanActions';
import type { Recipe } from '../../types/recipe';
import { openPaywall } from '../../utils/paywall';
import { ScopeSwitch } from '../household/ScopeSwitch';
import { ActionBarButton, Sheet } from '../ui';
import { DayChooser } from './DayChooser';

export function AddToPlanButton({ recipe }: { recipe: Recipe }): ReactElement {
  const isEditable = useCanEditPlan();
  const { week, selectStartDate, selectScope } = useWeekSelection();
  const { addEntry } = usePlanActions(week.householdId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ActionBarButton
        icon="calendar-outline"
        label="Plan"
        aria-label="Add to plan"
        onPress={() => (isEditable ? setIsSheetOpen(true) : openPaywall('planner'))}
      />
      <Sheet title="Add to plan" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <ScopeSwitch
          label="Plan to add to"
          personalLabel="My plan"
          householdId={week.householdId}
          onChange={selectScope}
        />
        <DayChooser
          week={week}
          onChangeStartDate={selectStartDate}
          onChooseDate={(date) => {
            setIsSheetOpen(false);
            void addEntry(recipe, date);
          }}
        />
      </Sheet>
    </>
  );
}
