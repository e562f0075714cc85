import { type ReactElement, useState } from 'react';
import { useDeleteAccount } from '../../hooks/useAccount';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import type { Household } from '../../hooks/useHousehold';
import { useCurrentUser } from '../../hooks/useSession';
import { OwnerHandoverSheet } from '../household/OwnerHandoverSheet';
import { Banner, Button } from '../ui';

/** The delete button. The owner of a household with other members must give that up first. */
export function AccountDeletionAction({
  household,
}: {
  household: Household | null;
}): ReactElement {
  const user = useCurrentUser();
  const confirmAction = useConfirmedAction();
  const deletion = useDeleteAccount();
  const [isHandoverOpen, setIsHandoverOpen] = useState(false);
  const isHandoverRequired = household?.ownerId === user.id && household.members.length > 1;

  function deleteAccount(): Promise<void> {
    return confirmAction({
      title: `Delete @${user.handle} for good?`,
      message: 'Your recipes and photos can’t be brought back.',
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: () => deletion.mutateAsync(),
      successMessage: 'Your account has been deleted',
    });
  }

  return (
    <>
      {isHandoverRequired && (
        <>
          <Banner
            tone="warning"
            icon="home-outline"
            title={`You own ${household.name}`}
            message="Others cook there too. First hand it to one of them, or delete it."
            actions={[{ label: 'Choose what happens', onPress: () => setIsHandoverOpen(true) }]}
          />
          <OwnerHandoverSheet
            household={household}
            isOpen={isHandoverOpen}
            onClose={() => setIsHandoverOpen(false)}
          />
        </>
      )}
      <Button
        label="Delete my account"
        variant="destructive"
        isDisabled={isHandoverRequired}
        isLoading={deletion.isPending}
        onPress={deleteAccount}
      />
    </>
  );
}
