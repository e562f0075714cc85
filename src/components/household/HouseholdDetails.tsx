import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useRenameHousehold, type Household } from '../../hooks/household/useHousehold';
import { useHouseholdOwnerActions } from '../../hooks/household/useHouseholdOwnerActions';
import { useSession } from '../../hooks/useSession';
import { householdNameSchema } from '../../schemas/account';
import { EditableNameRow } from '../account/EditableNameRow';
import { openCookbook } from '../cookbook/openCookbook';
import { ListGroup, ListRow, Text } from '../ui';
import { InviteCard } from './InviteCard';
import { MemberList } from './MemberList';
import { OwnershipTransferSheet } from './OwnershipTransferSheet';

export function HouseholdDetails({ household }: { household: Household }): ReactElement {
  const isOwner = useSession().userId === household.ownerId;
  const { mutateAsync: renameHousehold } = useRenameHousehold();
  const { regenerateInviteCode, deleteHousehold, isPending } = useHouseholdOwnerActions(household);
  const [isTransferOpen, setIsTransferOpen] = useState(false);

  return (
    <>
      <View>
        <Text role="heading" variant="display">
          {household.name}
        </Text>
        <Text color="secondary">You share one cookbook, weekly plan and shopping list.</Text>
      </View>
      <InviteCard household={household} isOwner={isOwner} />
      <MemberList household={household} />
      <ListGroup>
        <ListRow
          label="Open the shared cookbook"
          icon="book-outline"
          onPress={() => openCookbook(household.id)}
        />
        {isOwner && (
          <EditableNameRow
            label="Rename household"
            icon="pencil-outline"
            name={household.name}
            schema={householdNameSchema}
            onSave={renameHousehold}
          />
        )}
        {isOwner && (
          <ListRow
            label="Make a new invite code"
            icon="refresh-outline"
            trailing={null}
            isDisabled={isPending}
            onPress={regenerateInviteCode}
          />
        )}
        {household.members.length > 1 && (
          <ListRow
            label="Leave household"
            icon="exit-outline"
            isDestructive
            onPress={isOwner ? () => setIsTransferOpen(true) : openLeaveScreen}
          />
        )}
        {isOwner && (
          <ListRow
            label="Delete household"
            icon="trash-outline"
            isDestructive
            isDisabled={isPending}
            onPress={deleteHousehold}
          />
        )}
      </ListGroup>
      <OwnershipTransferSheet
        household={household}
        isOpen={isTransferOpen}
        onClose={() => setIsTransferOpen(false)}
        onTransferred={openLeaveScreen}
      />
    </>
  );
}

function openLeaveScreen(): void {
  router.navigate('/household/leave');
}
