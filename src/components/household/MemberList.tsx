import type { ReactElement } from 'react';
import type { Household, HouseholdMember } from '../../hooks/household/useHousehold';
import { useHouseholdOwnerActions } from '../../hooks/household/useHouseholdOwnerActions';
import { useSession } from '../../hooks/useSession';
import { LIMITS } from '../../utils/limits';
import { ProfileRow } from '../account/ProfileRow';
import { Badge, ListGroup, MenuButton } from '../ui';

export function MemberList({ household }: { household: Household }): ReactElement {
  const { userId } = useSession();
  const { transferOwnership, removeMember, isPending } = useHouseholdOwnerActions(household);
  const { members } = household;

  function renderTrailing(member: HouseholdMember): ReactElement | null {
    if (member.role === 'owner') return <Badge label="Owner" />;
    if (household.ownerId !== userId) return null;
    return (
      <MenuButton
        label={`Manage ${member.displayName}`}
        sheetTitle={member.displayName ?? ''}
        isDisabled={isPending}
        actions={[
          { label: 'Make owner', icon: 'key-outline', onPress: () => transferOwnership(member) },
          {
            label: 'Remove from household',
            icon: 'person-remove-outline',
            isDestructive: true,
            onPress: () => removeMember(member),
          },
        ]}
      />
    );
  }

  return (
    <ListGroup title={`Members · ${members.length} of ${LIMITS.householdMemberCount}`}>
      {members.map((member) => (
        <ProfileRow
          key={member.id}
          profile={member}
          status={member.id === userId ? 'You' : undefined}
          trailing={renderTrailing(member)}
        />
      ))}
    </ListGroup>
  );
}
