import type { ReactElement } from 'react';
import { DishListSkeleton } from '../../../src/components/planner/DishListSkeleton';
import { PlannerHeader } from '../../../src/components/planner/PlannerHeader';
import { PlannerIntro } from '../../../src/components/planner/PlannerIntro';
import { WeekPlanner } from '../../../src/components/planner/WeekPlanner';
import { Screen } from '../../../src/components/ui';
import { useCanEditPlan, useHasPlanEntries } from '../../../src/hooks/usePlan';
import { useCurrentUser, useHouseholdSummary } from '../../../src/hooks/useSession';

export default function PlannerScreen(): ReactElement {
  const isEditable = useCanEditPlan();
  const hasEverPaid = useCurrentUser().tierExpiresAt !== null;
  const isMember = useHouseholdSummary() !== null;
  const { data: hasEntries, isPending } = useHasPlanEntries();

  if (hasEverPaid || isMember || hasEntries) {
    return <WeekPlanner isEditable={isEditable} />;
  }
  if (isPending) {
    return (
      <Screen header={<PlannerHeader />}>
        <DishListSkeleton />
      </Screen>
    );
  }
  return <PlannerIntro />;
}
