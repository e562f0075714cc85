import type { ReactElement } from 'react';
import { useConfirmedAction } from '../../hooks/ui/useConfirmedAction';
import { useSessionManager } from '../../hooks/useSession';
import { Banner } from '../ui';

export function ExpiredSessionBanner(): ReactElement {
  const sessionManager = useSessionManager();
  const runConfirmedAction = useConfirmedAction();

  // The account may have been deleted on another device, which leaves its data on this one.
  function deleteLocalData(): Promise<void> {
    return runConfirmedAction({
      title: 'Clear this account from this phone?',
      message: 'Drafts and changes that haven’t synced will be lost.',
      confirmLabel: 'Clear',
      isDestructive: true,
      onConfirm: sessionManager.signOut,
      successMessage: 'Cleared from this phone',
    });
  }

  return (
    <Banner
      tone="warning"
      title="Please sign in again"
      message="Your session has ended. Everything on this phone is kept, and syncs once you are back in the same account."
      actions={[{ label: 'Clear it instead', onPress: deleteLocalData }]}
    />
  );
}
