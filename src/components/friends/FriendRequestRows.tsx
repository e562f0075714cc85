import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useAcceptFriendRequest,
  useCancelFriendRequest,
  useDeclineFriendRequest,
} from '../../hooks/friends/useFriends';
import { spacing } from '../../theme';
import type { ApiSchemas } from '../../types/api';
import { ProfileRow } from '../account/ProfileRow';
import { Button } from '../ui';

interface RequestRowProps {
  profile: ApiSchemas['Profile'];
}

export function IncomingRequestRow({ profile }: RequestRowProps): ReactElement {
  const { mutate: acceptRequest, isPending: isAccepting } = useAcceptFriendRequest();
  const { mutate: declineRequest, isPending: isDeclining } = useDeclineFriendRequest();
  return (
    <>
      <ProfileRow profile={profile} />
      <View style={styles.actions}>
        <Button
          label="Decline"
          aria-label={`Decline ${profile.displayName}`}
          variant="secondary"
          size="small"
          isDisabled={isAccepting}
          isLoading={isDeclining}
          style={styles.action}
          onPress={() => declineRequest(profile.id)}
        />
        <Button
          label="Accept"
          aria-label={`Accept ${profile.displayName}`}
          size="small"
          isDisabled={isDeclining}
          isLoading={isAccepting}
          style={styles.action}
          onPress={() => acceptRequest(profile.id)}
        />
      </View>
    </>
  );
}

export function OutgoingRequestRow({ profile }: RequestRowProps): ReactElement {
  const { mutate: cancelRequest, isPending } = useCancelFriendRequest();
  return (
    <ProfileRow
      profile={profile}
      trailing={
        <Button
          label="Cancel"
          aria-label={`Cancel request to ${profile.displayName}`}
          variant="secondary"
          size="small"
          isDisabled={isPending}
          onPress={() => cancelRequest(profile.id)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  action: { flexGrow: 1 },
});
