import type { ReactElement } from 'react';
import { useRemoveFriend } from '../../hooks/friends/useFriends';
import { useServices } from '../../hooks/useServices';
import type { ApiSchemas } from '../../types/api';
import { navigateBack } from '../../utils/navigation';
import { IconButton } from '../ui';

export function RemoveFriendButton({ friend }: { friend: ApiSchemas['Profile'] }): ReactElement {
  const { dialogs } = useServices();
  const removeMutation = useRemoveFriend();

  async function removeFriend(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Remove ${friend.displayName} from your friends?`,
      message: 'You stop seeing each other’s cookbooks. Copies that either of you saved stay.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      removeMutation.mutate(friend.id);
      navigateBack('/friends');
    }
  }

  return <IconButton icon="person-remove-outline" label="Remove friend" onPress={removeFriend} />;
}
