import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { InitialSyncGuard } from '../sync/InitialSyncGuard';
import { AddButton, EmptyState, Skeleton, SkeletonGroup } from '../ui';

export function ChecklistSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={24} width="50%" />
      <Skeleton height={170} />
      <Skeleton height={24} width="35%" />
      <Skeleton height={114} />
    </SkeletonGroup>
  );
}

export function EmptyChecklist(): ReactElement {
  return (
    <InitialSyncGuard
      skeleton={<ChecklistSkeleton />}
      offlineMessage="Your list will arrive once you’re back online. You can already add to it."
    >
      <EmptyState
        drawing="basket"
        title="Nothing to buy"
        message="Type an item below, tap Shop on a recipe, or add a week from the planner."
      >
        <AddButton
          label="Open the planner"
          icon="calendar-outline"
          onPress={() => router.dismissTo('/planner')}
        />
      </EmptyState>
    </InitialSyncGuard>
  );
}
