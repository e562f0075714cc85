import type { ReactElement } from 'react';
import { useSendFriendRequest, type FriendList } from '../../hooks/friends/useFriends';
import { useSession } from '../../hooks/useSession';
import type { ApiSchemas } from '../../types/api';
import { showToast } from '../../utils/toast';
import { ProfileRow } from '../account/ProfileRow';
import { Button, ListGroup } from '../ui';

const GROUP_STATUSES = [
  { groupName: 'friends', status: 'Already your friend' },
  { groupName: 'incoming', status: 'Sent you a request' },
  { groupName: 'outgoing', status: 'Already asked' },
] as const;

interface HandleMatchProps {
  profile: ApiSchemas['Profile'];
  /** Supplies the relation to `profile`, which can change after the search. */
  friendList: FriendList;
  onRequestSent: () => void;
}

export function HandleMatch({
  profile,
  friendList,
  onRequestSent,
}: HandleMatchProps): ReactElement {
  const { userId } = useSession();
  const requestMutation = useSendFriendRequest();
  const status = profile.id === userId ? 'That’s you' : findStatus(friendList, profile.id);

  function sendRequest(): void {
    requestMutation.mutate(profile.handle ?? '', {
      onSuccess() {
        showToast(`Request sent to ${profile.displayName}`);
        onRequestSent();
      },
    });
  }

  return (
    <ListGroup>
      <ProfileRow
        profile={profile}
        status={status}
        trailing={
          status === undefined && (
            <Button
              label="Add"
              aria-label={`Add ${profile.displayName}`}
              size="small"
              isLoading={requestMutation.isPending}
              onPress={sendRequest}
            />
          )
        }
      />
    </ListGroup>
  );
}

function findStatus(friendList: FriendList, userId: string): string | undefined {
  const group = GROUP_STATUSES.find(({ groupName }) =>
    friendList[groupName].some(({ id }) => id === userId)
  );
  return group?.status;
}
