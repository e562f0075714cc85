import { useState, type ReactElement } from 'react';
import { useDeleteAccount } from '../../hooks/account/useAccount';
import type { Household } from '../../hooks/household/useHousehold';
import { useConfirmedAction } from '../../hooks/ui/useConfirmedAction';
import { useCurrentUser } from '../../hooks/useSession';
import { OwnershipTransferSheet } from '../household/OwnershipTransferSheet';
import { Banner, Button } from '../ui';

/** The delete button. It is disabled while the user owns a household with other members. */
export function AccountDeletionAction({
  household,
}: {
  household: Household | null;
}): ReactElement {
  const user = useCurrentUser();
  const runConfirmedAction = useConfirmedAction();
  const deleteMutation = useDeleteAccount();
  const [isTransferOpen, setIsTransferOpen] = useState(false);
  const isTransferRequired = household?.ownerId === user.id && household.members.length > 1;

  function deleteAccount(): Promise<void> {
    return runConfirmedAction({
      title: `Delete @${user.handle} for good?`,
      message: 'Your recipes and photos can’t be brought back.',
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: () => deleteMutation.mutateAsync(),
      successMessage: 'Your account has been deleted',
    });
  }

  return (
    <>
      {isTransferRequired && (
        <>
          <Banner
            tone="warning"
            icon="home-outline"
            title={`You own ${household.name}`}
            message="Others cook there too. First hand it to one of them, or delete it."
            actions={[{ label: 'Choose what happens', onPress: () => setIsTransferOpen(true) }]}
          />
          <OwnershipTransferSheet
            household={household}
            isOpen={isTransferOpen}
            onClose={() => setIsTransferOpen(false)}
          />
        </>
      )}
      <Button
        label="Delete my account"
        variant="destructive"
        isDisabled={isTransferRequired}
        isLoading={deleteMutation.isPending}
        onPress={deleteAccount}
      />
    </>
  );
}
