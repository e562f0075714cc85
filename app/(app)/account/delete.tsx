import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountDeletionAction } from '../../../src/components/account/AccountDeletionAction';
import {
  Banner,
  Button,
  Header,
  ListGroup,
  ListRow,
  QueryContent,
  Screen,
} from '../../../src/components/ui';
import { useTier } from '../../../src/hooks/billing/useEntitlements';
import { useHousehold } from '../../../src/hooks/household/useHousehold';

export default function DeleteAccountScreen(): ReactElement {
  const tier = useTier();
  const householdQuery = useHousehold();

  return (
    <Screen header={<Header title="Delete account" />}>
      <ListGroup
        title="This goes at once, for good"
        footnote="Copies that others have saved stay theirs."
      >
        <ListRow icon="book-outline" label="Your recipes, with their photos and transcripts" />
        <ListRow
          icon="home-outline"
          label="Recipes and photos that you added to a household, for everyone in it"
        />
        <ListRow icon="calendar-outline" label="Your planned dishes and shopping items" />
        <ListRow
          icon="people-outline"
          label="Your name, handle, e-mail address, friendships and household membership"
        />
      </ListGroup>
      {tier === 'pro' && (
        <Banner
          title="Your subscription doesn’t stop by itself"
          message="Cancel it in the subscription settings of your store account, or it keeps renewing."
        />
      )}
      <Button
        label="Export my cookbook first"
        icon="archive-outline"
        variant="secondary"
        onPress={() => router.navigate('/archive')}
      />
      <QueryContent query={householdQuery}>
        {(household) => <AccountDeletionAction household={household} />}
      </QueryContent>
    </Screen>
  );
}
