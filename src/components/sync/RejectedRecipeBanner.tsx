import type { ReactElement } from 'react';
import { useDiscardRejectedRecipe, useKeepRejectedRecipe } from '../../hooks/sync/useSync';
import { showOutcomeToast } from '../../hooks/ui/showOutcomeToast';
import { useConfirmedAction } from '../../hooks/ui/useConfirmedAction';
import { getReasonMessage } from '../../services/api/errorMessages';
import type { LocalRecipe, Recipe } from '../../types/recipe';
import { openPaywall } from '../../utils/paywall';
import { Banner, type BannerAction } from '../ui';
import { useRetryAction } from './useRetryAction';

interface RejectedRecipeBannerProps {
  recipe: LocalRecipe;
  title: string;
  /** Receives the personal copy that replaces the rejected changes. */
  onCopySaved?: (copy: Recipe) => void;
}

export function RejectedRecipeBanner({
  recipe,
  title,
  onCopySaved,
}: RejectedRecipeBannerProps): ReactElement | null {
  const runConfirmedAction = useConfirmedAction();
  const discardMutation = useDiscardRejectedRecipe();
  const keepMutation = useKeepRejectedRecipe();
  const retryAction = useRetryAction();
  if (recipe.rejectionReason === null) return null;

  function confirmDiscard(): Promise<void> {
    return runConfirmedAction({
      title: 'Discard what didn’t sync?',
      message: `Your latest changes to “${recipe.title}” will be lost. If it’s a new recipe, it will be deleted.`,
      confirmLabel: 'Discard',
      isDestructive: true,
      onConfirm: () => discardMutation.mutateAsync(recipe.id),
      successMessage: 'Changes discarded',
    });
  }

  function getRecoveryAction(): BannerAction {
    switch (recipe.rejectionReason) {
      case 'quota':
        return { label: 'See plans', onPress: () => openPaywall() };
      case 'not_shared':
      case 'not_found':
        return {
          label: 'Save to my cookbook',
          isLoading: keepMutation.isPending,
          onPress: () =>
            showOutcomeToast(
              keepMutation.mutateAsync(recipe).then(onCopySaved),
              'Saved to your cookbook'
            ),
        };
      default:
        return retryAction;
    }
  }

  const statusMessage =
    recipe.rejectionReason === 'quota'
      ? 'This one stays on your phone and syncs once there’s room.'
      : 'Your version is safe on this phone.';
  return (
    <Banner
      tone="danger"
      title={title}
      message={`${getReasonMessage(recipe.rejectionReason)} ${statusMessage}`}
      actions={[{ label: 'Discard', onPress: confirmDiscard }, getRecoveryAction()]}
    />
  );
}
