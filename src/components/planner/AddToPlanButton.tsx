import { useState, type ReactElement } from 'react';
import { useCanEditPlan, useWeekSelection } from '../../hooks/usePlan';
import { useHouseholdSummary } from '../../hooks/useSession';
import type { Recipe } from '../../types/recipe';
import { openPaywall } from '../../utils/paywall';
import { RecipeActionButton } from '../recipe/RecipeActionButton';
import { SegmentedControl, Sheet } from '../ui';
import { DayChooser } from './DayChooser';
import { usePlanActions } from './usePlanActions';

export function AddToPlanButton({ recipe }: { recipe: Recipe }): ReactElement {
  const household = useHouseholdSummary();
  const isEditable = useCanEditPlan();
  const { week, selectStartDate, selectScope } = useWeekSelection();
  const { addEntry } = usePlanActions(week.householdId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <RecipeActionButton
        icon="calendar-outline"
        label="Plan"
        aria-label="Add to plan"
        onPress={() => (isEditable ? setIsSheetOpen(true) : openPaywall('planner'))}
      />
      <Sheet title="Add to plan" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        {household && (
          <SegmentedControl
            label="Plan to add to"
            options={[
              { label: 'My plan', value: null },
              { label: 'Household', value: household.id },
            ]}
            value={week.householdId}
            onChange={selectScope}
          />
        )}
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
