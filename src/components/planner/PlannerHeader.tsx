import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { SyncIndicator } from '../sync/SyncIndicator';
import { IconButton, TabHeader } from '../ui';

export function PlannerHeader({ menu }: { menu?: ReactNode }): ReactElement {
  return (
    <TabHeader
      title="Planner"
      actions={
        <>
          <SyncIndicator />
          <IconButton
            icon="basket-outline"
            label="Shopping list"
            onPress={() => router.navigate('/shopping')}
          />
          {menu}
        </>
      }
    />
  );
}
