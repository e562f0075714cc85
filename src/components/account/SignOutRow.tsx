import type { ReactElement } from 'react';
import { useSignOut } from '../../hooks/account/useAccount';
import { ListRow } from '../ui';

export function SignOutRow(): ReactElement {
  const { mutate: signOut, isPending } = useSignOut();
  return (
    <ListRow
      label="Sign out"
      icon="log-out-outline"
      isDestructive
      isDisabled={isPending}
      onPress={signOut}
    />
  );
}
