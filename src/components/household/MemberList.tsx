import { type ReactElement, useState } from 'react';
import type { Household } from '../../hooks/useHousehold';
import { useHouseholdOwnerActions } from '../../hooks/useHouseholdOwnerActions';
import { useSession } from '../../hooks/useSession';
import { LIMITS } from '../../utils/limits';
import { ProfileRow } from '../account/ProfileRow';
import { ActionSheet, Badge, IconButton, ListGroup } from '../ui';

export function MemberList({ household }: { household: Household }): ReactElement {
  const { userId } = useSession();
  const { transferOwnership, removeMember, isPending } = useHouseholdOwnerActions(household);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const { members } = household;
  const selectedMember = members.find(({ id }) => id === selectedId);

  return (
    <>
      <ListGroup title={`Members · ${members.length} of ${LIMITS.householdMemberCount}`}>
        {members.map((member) => (
          <ProfileRow
            key={member.id}
            profile={member}
            status={member.id === userId ? 'You' : undefined}
            trailing={
              member.role === 'owner' ? (
                <Badge label="Owner" />
              ) : (
                household.ownerId === userId && (
                  <IconButton
                    icon="ellipsis-horizontal"
                    label={`Manage ${member.displayName}`}
                    isDisabled={isPending}
                    onPress={() => setSelectedId(member.id)}
                  />
                )
              )
            }
          />
        ))}
      </ListGroup>
      {selectedMember && (
        <ActionSheet
          title={selectedMember.displayName ?? ''}
          isOpen
          onClose={() => setSelectedId(null)}
          actions={[
            {
              label: 'Make owner',
              icon: 'key-outline',
              onPress: () => transferOwnership(selectedMember),
            },
            {
              label: 'Remove from household',
              icon: 'person-remove-outline',
              isDestructive: true,
              onPress: () => removeMember(selectedMember),
            },
          ]}
        />
      )}
    </>
  );
}
