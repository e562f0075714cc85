import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useIncomingRequestCount } from '../../hooks/friends/useFriends';
import { formatCount } from '../../utils/formatCount';
import { Badge, ListRow } from '../ui';

export function FriendsRow(): ReactElement {
  const requestCount = useIncomingRequestCount();
  return (
    <ListRow
      label="Friends"
      icon="people-outline"
      trailing={
        requestCount > 0 ? (
          <Badge label={formatCount(requestCount, 'request')} tone="warning" />
        ) : undefined
      }
      onPress={() => router.navigate('/friends')}
    />
  );
}
