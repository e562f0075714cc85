import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useReachedLimit } from '../../hooks/billing/useEntitlements';
import { Button } from '../ui';

/** Replaces the current route and keeps its scope. Renders nothing if the cookbook is full. */
export function TypeInsteadButton(): ReactElement | null {
  const { householdId } = useLocalSearchParams<{ householdId?: string }>();
  const reachedLimit = useReachedLimit('add');

  if (reachedLimit !== null) return null;
  return (
    <Button
      label="Type a recipe for free"
      icon="create-outline"
      variant="secondary"
      size="small"
      onPress={() => router.replace({ pathname: '/recipe/new', params: { householdId } })}
    />
  );
}
