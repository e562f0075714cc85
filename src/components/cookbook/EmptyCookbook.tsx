import type { ReactElement } from 'react';
import { openRecipeCreation } from '../../utils/navigation';
import { InitialSyncGuard } from '../sync/InitialSyncGuard';
import { AddButton, EmptyState } from '../ui';
import { RecipeGridSkeleton } from './RecipeGrid';

export function EmptyCookbook({ householdId }: { householdId: string | null }): ReactElement {
  return (
    <InitialSyncGuard
      skeleton={<RecipeGridSkeleton />}
      offlineMessage="Your recipes will arrive once you’re back online. You can already dictate new ones."
    >
      <EmptyState
        drawing={householdId ? 'household' : 'cookbook'}
        title="No recipes yet — tap the mic and describe a dish."
        message={householdId ? 'Your whole household shares this cookbook.' : undefined}
      >
        <AddButton
          label="Type a recipe"
          icon="create-outline"
          onPress={() => openRecipeCreation('/recipe/new', householdId)}
        />
        <AddButton
          label="Paste text"
          icon="clipboard-outline"
          onPress={() => openRecipeCreation('/paste', householdId)}
        />
      </EmptyState>
    </InitialSyncGuard>
  );
}
