import type { ReactElement } from 'react';
import { useRetrySync, useSyncStatus } from '../../hooks/useSync';
import { openRecipeCreation } from '../../utils/navigation';
import { AddButton, EmptyState, ErrorState } from '../ui';
import { RecipeGridSkeleton } from './RecipeGrid';

export function EmptyCookbook({ householdId }: { householdId: string | null }): ReactElement {
  const { hasSynced, isOffline } = useSyncStatus();
  const retrySync = useRetrySync();

  // Until the first pull completes, an empty local database does not mean an empty cookbook.
  if (!hasSynced) {
    return isOffline ? (
      <ErrorState
        isOffline
        message="Your recipes will arrive once you’re back online. You can already dictate new ones."
        isRetrying={retrySync.isPending}
        onRetry={retrySync.mutate}
      />
    ) : (
      <RecipeGridSkeleton />
    );
  }

  return (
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
  );
}
