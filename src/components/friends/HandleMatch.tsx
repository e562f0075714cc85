import type { ReactElement } from 'react';
import { useSendFriendRequest } from '../../hooks/useFriends';
import type { ApiSchemas } from '../../types/api';
import { showToast } from '../../utils/toast';
import { ProfileRow } from '../account/ProfileRow';
import { Button, ListGroup } from '../ui';

const STATUSES_BY_RELATION: Record<ApiSchemas['Relation'], string | undefined> = {
  none: undefined,
  self: 'That’s you',
  friend: 'Already your friend',
  incoming: 'Sent you a request',
  outgoing: 'Already asked',
};

interface HandleMatchProps {
  profile: ApiSchemas['Profile'];
  relation: ApiSchemas['Relation'];
  onRequestSent: () => void;
}

export function HandleMatch({ profile, relation, onRequestSent }: HandleMatchProps): ReactElement {
  const { mutate, isPending } = useSendFriendRequest();

  function sendRequest(): void {
    mutate(profile.handle ?? '', {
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
        status={STATUSES_BY_RELATION[relation]}
        trailing={
          relation === 'none' && (
            <Button
              label="Add"
              aria-label={`Add ${profile.displayName}`}
              size="small"
              isLoading={isPending}
              onPress={sendRequest}
            />
          )
        }
      />
    </ListGroup>
  );
}
