import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { type Household, useRenameHousehold } from '../../hooks/useHousehold';
import { useHouseholdOwnerActions } from '../../hooks/useHouseholdOwnerActions';
import { useSession } from '../../hooks/useSession';
import { householdNameSchema } from '../../schemas/account';
import { EditableNameRow } from '../account/EditableNameRow';
import { ListGroup, ListRow, Text } from '../ui';
import { InviteCard } from './InviteCard';
import { MemberList } from './MemberList';
import { OwnerHandoverSheet } from './OwnerHandoverSheet';

export function HouseholdDetails({ household }: { household: Household }): ReactElement {
  const isOwner = useSession().userId === household.ownerId;
  const { mutateAsync: renameHousehold } = useRenameHousehold();
  const { deleteHousehold, isPending } = useHouseholdOwnerActions(household);
  const [isHandoverOpen, setIsHandoverOpen] = useState(false);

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
        {isOwner && (
          <EditableNameRow
            label="Rename household"
            icon="pencil-outline"
            name={household.name}
            schema={householdNameSchema}
            onSave={renameHousehold}
          />
        )}
        {household.members.length > 1 && (
          <ListRow
            label="Leave household"
            icon="exit-outline"
            isDestructive
            onPress={() => (isOwner ? setIsHandoverOpen(true) : router.push('/household/leave'))}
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
      <OwnerHandoverSheet
        household={household}
        isOpen={isHandoverOpen}
        onClose={() => setIsHandoverOpen(false)}
      />
    </>
  );
}
