import { useConfirmedAction } from '../ui/useConfirmedAction';
import {
  useDeleteHousehold,
  useRegenerateInviteCode,
  useRemoveHouseholdMember,
  useTransferHousehold,
  type Household,
  type HouseholdMember,
} from './useHousehold';

interface HouseholdOwnerActions {
  regenerateInviteCode: () => Promise<void>;
  transferOwnership: (member: HouseholdMember, onSuccess?: () => void) => Promise<void>;
  removeMember: (member: HouseholdMember) => Promise<void>;
  deleteHousehold: () => Promise<void>;
  isPending: boolean;
}

/** Each action first explains its consequences and asks for confirmation. */
export function useHouseholdOwnerActions(household: Household): HouseholdOwnerActions {
  const runConfirmedAction = useConfirmedAction();
  const regenerateMutation = useRegenerateInviteCode();
  const transferMutation = useTransferHousehold();
  const removeMutation = useRemoveHouseholdMember();
  const deleteMutation = useDeleteHousehold();

  return {
    isPending: [regenerateMutation, transferMutation, removeMutation, deleteMutation].some(
      ({ isPending }) => isPending
    ),

    regenerateInviteCode: () =>
      runConfirmedAction({
        title: 'Make a new invite code?',
        message: 'The current code stops working. Everyone who has joined stays.',
        confirmLabel: 'New code',
        onConfirm: () => regenerateMutation.mutateAsync(),
        successMessage: 'Your new code is ready',
      }),

    transferOwnership: ({ id, displayName }, onSuccess) =>
      runConfirmedAction({
        title: `Make ${displayName} the owner?`,
        message:
          'You remain a member until you leave. New people can join only while the owner has Pro.',
        confirmLabel: 'Make owner',
        onConfirm: () => transferMutation.mutateAsync(id, { onSuccess }),
        successMessage: `${displayName} is now the owner`,
      }),

    removeMember: ({ id, displayName }) =>
      runConfirmedAction({
        title: `Remove ${displayName}?`,
        message:
          'The recipes they added stay in the household. The invite code changes, so they can’t join again with it.',
        confirmLabel: 'Remove',
        isDestructive: true,
        onConfirm: () => removeMutation.mutateAsync(id),
        successMessage: `${displayName} has been removed`,
      }),

    deleteHousehold: () =>
      runConfirmedAction({
        title: `Delete ${household.name}?`,
        message:
          'Each recipe goes back to the person who added it, even if they still have the original. The shared plan and shopping list are deleted for everyone.',
        confirmLabel: 'Delete household',
        isDestructive: true,
        onConfirm: () => deleteMutation.mutateAsync(),
        successMessage: 'Household deleted',
      }),
  };
}
