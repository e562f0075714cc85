import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useNotices } from '../../hooks/sync/useSync';
import { getReasonMessage } from '../../services/api/errorMessages';
import type { LocalRecipe } from '../../types/recipe';
import { Banner } from '../ui';
import { NoticeBanner } from './NoticeBanner';
import { RejectedRecipeBanner } from './RejectedRecipeBanner';
import { useRetryAction } from './useRetryAction';

/** The conflicts, rejection and photo upload failure of one recipe, if it has any. */
export function RecipeSyncBanner({ recipe }: { recipe: LocalRecipe }): ReactElement {
  const { data: notices = [] } = useNotices();
  const retryAction = useRetryAction();
  const conflictNotice = notices.find(
    (notice) => notice.kind === 'changedElsewhere' && notice.recipe.id === recipe.id
  );
  const photoFailureReason = recipe.localPhoto?.failureReason;
  const editAction = {
    label: 'Change photo',
    onPress: () => router.navigate(`/recipe/${recipe.id}/edit`),
  };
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
          actions={photoFailureReason === 'offline' ? [retryAction] : [editAction, retryAction]}
        />
      )}
    </>
  );
}
