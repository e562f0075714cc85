import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useRetrySync, useSyncStatus } from '../../hooks/useSync';
import { openRecipeCreation } from '../../utils/navigation';
import { AddButton, EmptyState, ErrorState } from '../ui';
import { RecipeGridSkeleton } from './RecipeGrid';

/** Before the first pull completes, an empty local database does not mean an empty cookbook. */
export function EmptyCookbook({ householdId }: { householdId: string | null }): ReactElement {
  const { hasSynced, isOffline } = useSyncStatus();
  const retrySync = useRetrySync();
  const { height: windowHeight } = useWindowDimensions();

  if (!hasSynced && !isOffline) return <RecipeGridSkeleton />;
  return (
    <View style={{ minHeight: windowHeight * 0.65 }}>
      {hasSynced ? (
        <EmptyState
          drawing={householdId ? 'household' : 'cookbook'}
          title="No recipes yet — tap the mic and describe a dish."
          message={
            householdId
              ? 'Everyone in your household can cook and edit what you add here.'
              : undefined
          }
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
      ) : (
        <ErrorState
          isOffline
          message="Your recipes will arrive once you’re back online. You can already dictate new ones."
          isRetrying={retrySync.isPending}
          onRetry={retrySync.mutate}
        />
      )}
    </View>
  );
}
