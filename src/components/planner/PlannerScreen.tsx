import type { ReactElement } from 'react';
import { useCanEditPlan, useHasPlanEntries } from '../../hooks/planner/usePlan';
import { useSyncStatus } from '../../hooks/sync/useSync';
import { useCurrentUser, useHouseholdSummary } from '../../hooks/useSession';
import { InitialSyncGuard } from '../sync/InitialSyncGuard';
import { Screen } from '../ui';
import { DishListSkeleton } from './DishListSkeleton';
import { PlannerHeader } from './PlannerHeader';
import { PlannerIntro } from './PlannerIntro';
import { WeekPlanner } from './WeekPlanner';

export function PlannerScreen(): ReactElement {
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
