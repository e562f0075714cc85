import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FriendCookbookScreen } from '../../../../src/components/friends/FriendCookbookScreen';

export default function FriendCookbookRoute(): ReactElement {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return <FriendCookbookScreen userId={userId} />;
}
