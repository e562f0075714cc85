import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { FriendList } from '../../hooks/friends/useFriends';
import { ProfileRow } from '../account/ProfileRow';
import { EmptyState, ListGroup } from '../ui';
import { IncomingRequestRow, OutgoingRequestRow } from './FriendRequestRows';

export function FriendGroups({ friends, incoming, outgoing }: FriendList): ReactElement {
  if (friends.length + incoming.length + outgoing.length === 0) {
    return (
      <EmptyState
        drawing="friends"
        title="No friends here yet"
        message="Swap handles with someone whose cooking you love, and trade recipes."
      />
    );
  }
  return (
    <>
      {incoming.length > 0 && (
        <ListGroup
          title="Requests"
          footnote="If you decline, they aren’t told and can’t ask again."
        >
          {incoming.map((profile) => (
            <IncomingRequestRow key={profile.id} profile={profile} />
          ))}
        </ListGroup>
      )}
      {friends.length > 0 && (
        <ListGroup title="Your friends">
          {friends.map((friend) => (
            <ProfileRow
              key={friend.id}
              profile={friend}
              status={friend.shareCookbook ? 'Sharing' : 'Private'}
              onPress={() => router.navigate(`/friends/${friend.id}`)}
            />
          ))}
        </ListGroup>
      )}
      {outgoing.length > 0 && (
        <ListGroup title="Waiting for an answer">
          {outgoing.map((profile) => (
            <OutgoingRequestRow key={profile.id} profile={profile} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
