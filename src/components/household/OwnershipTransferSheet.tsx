import type { ReactElement } from 'react';
import type { Household } from '../../hooks/household/useHousehold';
import { useHouseholdOwnerActions } from '../../hooks/household/useHouseholdOwnerActions';
import { ActionSheet, type SheetAction } from '../ui';

interface OwnershipTransferSheetProps {
  household: Household;
  isOpen: boolean;
  onClose: () => void;
  onTransferred?: () => void;
}

/** Offers the two ways to end ownership: a transfer to a member, or deletion of the household. */
export function OwnershipTransferSheet({
  household,
  onTransferred,
  ...sheetProps
}: OwnershipTransferSheetProps): ReactElement {
  const { transferOwnership, deleteHousehold } = useHouseholdOwnerActions(household);
  const transferActions = household.members
    .filter((member) => member.role !== 'owner')
    .map((member): SheetAction => ({
      label: `${member.displayName} (@${member.handle})`,
      icon: 'key-outline',
      onPress: () => transferOwnership(member, onTransferred),
    }));

  return (
    <ActionSheet
      title="First, choose a new owner"
      actions={[
        ...transferActions,
        {
          label: 'Delete the household instead',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: deleteHousehold,
        },
      ]}
      {...sheetProps}
    />
  );
}
