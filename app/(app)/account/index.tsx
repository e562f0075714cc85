import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EditableNameRow } from '../../../src/components/account/EditableNameRow';
import { ProfileSummary } from '../../../src/components/account/ProfileSummary';
import { SignOutRow } from '../../../src/components/account/SignOutRow';
import { Header, ListGroup, ListRow, Screen } from '../../../src/components/ui';
import { useUpdateUser } from '../../../src/hooks/account/useAccount';
import { useRestorePurchases } from '../../../src/hooks/billing/useBilling';
import { useTierStatus } from '../../../src/hooks/billing/useTierStatus';
import { useCurrentUser } from '../../../src/hooks/useSession';
import { displayNameSchema } from '../../../src/schemas/account';
import { openPaywall } from '../../../src/utils/paywall';

export default function AccountScreen(): ReactElement {
  const user = useCurrentUser();
  const tierStatus = useTierStatus();
  const { mutateAsync: updateUser } = useUpdateUser();
  const { mutate: restorePurchases, isPending: isRestoring } = useRestorePurchases();

  return (
    <Screen header={<Header title="Account" />}>
      <ProfileSummary user={user} />
      <ListGroup>
        <ListRow
          label={tierStatus.name}
          description={tierStatus.detail}
          icon="ribbon-outline"
          onPress={openPaywall}
        />
        <ListRow
          label="Restore purchases"
          icon="refresh-outline"
          trailing={null}
          isDisabled={isRestoring}
          onPress={restorePurchases}
        />
      </ListGroup>
      <ListGroup>
        <EditableNameRow
          label="Change your name"
          icon="pencil-outline"
          name={user.displayName ?? ''}
          schema={displayNameSchema}
          onSave={(displayName) => updateUser({ displayName })}
        />
        <ListRow
          label="Export and import"
          icon="archive-outline"
          onPress={() => router.navigate('/archive')}
        />
      </ListGroup>
      <ListGroup>
        <SignOutRow />
        <ListRow
          label="Delete account"
          icon="trash-outline"
          isDestructive
          onPress={() => router.navigate('/account/delete')}
        />
      </ListGroup>
    </Screen>
  );
}
