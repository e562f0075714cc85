import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { openPaywall } from '../../utils/paywall';
import { Button, EmptyState, Screen } from '../ui';
import { PlannerHeader } from './PlannerHeader';

/** Replaces the planner for a free user who has never had one. */
export function PlannerIntro(): ReactElement {
  return (
    <Screen header={<PlannerHeader />}>
      <EmptyState
        drawing="calendar"
        title="Plan your week"
        message="Drag dishes onto days, shuffle them, and turn the week into a shopping list. It comes with Pro, or free when you join a household."
      >
        <Button label="See Tellspoon Pro" onPress={() => openPaywall('planner')} />
        <Button
          label="Join a household"
          variant="secondary"
          onPress={() => router.navigate('/household')}
        />
      </EmptyState>
    </Screen>
  );
}
