import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useRecipe } from '../../hooks/useRecipes';
import { useNotices } from '../../hooks/useSync';
import { getReasonMessage } from '../../services/api/errorMessages';
import { Banner } from '../ui';
import { NoticeBanner } from './NoticeBanner';
import { RejectedRecipeBanner } from './RejectedRecipeBanner';
import { useRetryAction } from './useRetryAction';

/** The conflicts, rejection and photo upload failure of one recipe, if it has any. */
export function RecipeSyncBanner({ recipeId }: { recipeId: string }): ReactElement | null {
  const { data: recipe } = useRecipe(recipeId);
  const { data: notices = [] } = useNotices();
  const retryAction = useRetryAction();
  if (!recipe) return null;

  const conflictNotice = notices.find(
    (notice) => notice.kind === 'changedElsewhere' && notice.recipe.id === recipeId
  );
  const photoFailureReason = recipe.localPhoto?.failureReason;
  return (
    <>
      {conflictNotice && <NoticeBanner key={conflictNotice.id} notice={conflictNotice} />}
      <RejectedRecipeBanner
        recipe={recipe}
        title="Not synced"
        onCopySaved={(copy) => router.replace(`/recipe/${copy.id}`)}
      />
      {photoFailureReason && (
        <Banner
          tone="warning"
          icon="image-outline"
          title="Photo not uploaded"
          message={
            photoFailureReason === 'offline'
              ? 'It’s saved on this phone and uploads once you’re online.'
              : getReasonMessage(photoFailureReason)
          }
          actions={[retryAction]}
        />
      )}
    </>
  );
}
