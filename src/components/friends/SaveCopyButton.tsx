import type { ReactElement } from 'react';
import { useReachedLimit } from '../../hooks/billing/useEntitlements';
import { usePersonalCopyId } from '../../hooks/friends/useFriendRecipes';
import { useCopyRecipe } from '../../hooks/recipe/useRecipeMutations';
import { showErrorToast } from '../../hooks/ui/showErrorToast';
import type { Recipe } from '../../types/recipe';
import { openRecipe } from '../../utils/navigation';
import { openPaywall } from '../../utils/paywall';
import { showToast } from '../../utils/toast';
import { Button } from '../ui';

export function SaveCopyButton({ recipe }: { recipe: Recipe }): ReactElement {
  const reachedLimit = useReachedLimit('add');
  const { data: copyId } = usePersonalCopyId(recipe.id);
  const { mutate: copyRecipe, isPending } = useCopyRecipe();

  function saveCopy(): void {
    copyRecipe(
      { recipe, householdId: null },
      { onSuccess: () => showToast('Saved to your cookbook'), onError: showErrorToast }
    );
  }

  if (copyId) {
    return (
      <Button
        label="Open my copy"
        icon="checkmark"
        variant="secondary"
        onPress={() => openRecipe({ id: copyId })}
      />
    );
  }
  return (
    <Button
      label="Save a copy"
      icon="bookmark-outline"
      isDisabled={reachedLimit === undefined}
      isLoading={isPending}
      onPress={reachedLimit ? () => openPaywall(reachedLimit) : saveCopy}
    />
  );
}
