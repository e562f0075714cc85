import type { ReactElement } from 'react';
import { FriendGroups } from '../../../src/components/friends/FriendGroups';
import { HandleSearch } from '../../../src/components/friends/HandleSearch';
import { ShareHandleButton } from '../../../src/components/friends/ShareHandleButton';
import { SharingSwitch } from '../../../src/components/friends/SharingSwitch';
import { Header, QueryContent, Screen } from '../../../src/components/ui';
import { useFriendList } from '../../../src/hooks/friends/useFriends';

export default function FriendsScreen(): ReactElement {
  const friendListQuery = useFriendList();
  return (
    <Screen header={<Header title="Friends" actions={<ShareHandleButton />} />}>
      <QueryContent query={friendListQuery}>
        {(friendList) => (
          <>
            <HandleSearch friendList={friendList} />
            <SharingSwitch />
            <FriendGroups {...friendList} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
