import type { ReactElement } from 'react';
import type { Household } from '../../hooks/useHousehold';
import { useHouseholdOwnerActions } from '../../hooks/useHouseholdOwnerActions';
import { ActionSheet, type SheetAction } from '../ui';

interface OwnerHandoverSheetProps {
  household: Household;
  isOpen: boolean;
  onClose: () => void;
}

/** Offers an owner who wants to leave the two ways to do so: transfer or deletion. */
export function OwnerHandoverSheet({
  household,
  ...sheetProps
}: OwnerHandoverSheetProps): ReactElement {
  const { transferOwnership, deleteHousehold } = useHouseholdOwnerActions(household);
  const transferActions = household.members
    .filter((member) => member.role !== 'owner')
    .map((member): SheetAction => ({
      label: `${member.displayName} (@${member.handle})`,
      icon: 'key-outline',
      onPress: () => transferOwnership(member),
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
