import type { ReactElement } from 'react';
import { DishListSkeleton } from '../../../src/components/planner/DishListSkeleton';
import { PlannerHeader } from '../../../src/components/planner/PlannerHeader';
import { PlannerIntro } from '../../../src/components/planner/PlannerIntro';
import { WeekPlanner } from '../../../src/components/planner/WeekPlanner';
import { InitialSyncGuard } from '../../../src/components/sync/InitialSyncGuard';
import { Screen } from '../../../src/components/ui';
import { useCanEditPlan, useHasPlanEntries } from '../../../src/hooks/usePlan';
import { useCurrentUser, useHouseholdSummary } from '../../../src/hooks/useSession';
import { useSyncStatus } from '../../../src/hooks/useSync';

export default function PlannerScreen(): ReactElement {
  const isEditable = useCanEditPlan();
  const hasEverPaid = useCurrentUser().tierExpiresAt !== null;
  const isMember = useHouseholdSummary() !== null;
  const { data: hasEntries, isPending } = useHasPlanEntries();
  // The entries and the household membership are unknown until the first pull completes.
  const { hasSynced } = useSyncStatus();

  if (hasSynced && (hasEverPaid || isMember || hasEntries)) {
    return <WeekPlanner isEditable={isEditable} />;
  }
  if (!hasSynced || isPending) {
    return (
      <Screen header={<PlannerHeader />}>
        <InitialSyncGuard
          skeleton={<DishListSkeleton />}
          offlineMessage="Your plan will load when you’re back online."
        >
          <DishListSkeleton />
        </InitialSyncGuard>
      </Screen>
    );
  }
  return <PlannerIntro />;
}
