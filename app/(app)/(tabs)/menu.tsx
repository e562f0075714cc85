import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SignOutRow } from '../../../src/components/account/SignOutRow';
import { FriendsRow } from '../../../src/components/menu/FriendsRow';
import { UsageCard } from '../../../src/components/menu/UsageCard';
import { ListGroup, ListRow, Screen, TabHeader } from '../../../src/components/ui';
import { useTimers } from '../../../src/hooks/timers/useTimers';
import { useCurrentUser, useHouseholdSummary } from '../../../src/hooks/useSession';

export default function MenuScreen(): ReactElement {
  const user = useCurrentUser();
  const household = useHouseholdSummary();
  const timerCount = useTimers().length;

  return (
    <Screen header={<TabHeader title="Menu" />}>
      <UsageCard />
      <ListGroup>
        <ListRow
          label="Shopping list"
          icon="basket-outline"
          onPress={() => router.navigate('/shopping')}
        />
        <ListRow
          label="Timers"
          icon="timer-outline"
          value={timerCount > 0 ? `${timerCount} active` : undefined}
          onPress={() => router.navigate('/timers')}
        />
      </ListGroup>
      <ListGroup>
        <FriendsRow />
        <ListRow
          label="Household"
          icon="home-outline"
          description={household?.name}
          onPress={() => router.navigate('/household')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          label="Account"
          icon="person-outline"
          description={`@${user.handle}`}
          onPress={() => router.navigate('/account')}
        />
        <ListRow
          label="Privacy"
          icon="shield-checkmark-outline"
          onPress={() => router.navigate('/privacy')}
        />
        <ListRow
          label="Terms of use"
          icon="document-text-outline"
          onPress={() => router.navigate('/terms')}
        />
      </ListGroup>
      <ListGroup>
        <SignOutRow />
      </ListGroup>
    </Screen>
  );
}
