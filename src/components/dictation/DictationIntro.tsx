import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsPaid, useQuotaUsage } from '../../hooks/billing/useEntitlements';
import { spacing } from '../../theme';
import { getRemainingDictationCount } from '../../utils/entitlements';
import { formatCount } from '../../utils/formatCount';
import { ListGroup, ListRow, Text } from '../ui';

export function DictationIntro(): ReactElement {
  const isPaid = useIsPaid();
  const { data: usage } = useQuotaUsage();

  return (
    <View style={styles.intro}>
      <Text role="heading" variant="title" align="center">
        Tell it like you’d tell a friend
      </Text>
      <ListGroup>
        <ListRow
          icon="restaurant-outline"
          label="Name the dish"
          description="“Tomato soup, for four”"
        />
        <ListRow
          icon="basket-outline"
          label="Say what goes in"
          description="“Two, no sorry, three onions”"
        />
        <ListRow
          icon="timer-outline"
          label="Talk through the steps"
          description="“Then simmer for 20 minutes”"
        />
      </ListGroup>
      <View>
        <Text variant="bodySmall" color="secondary" align="center">
          Your voice never leaves this phone.
        </Text>
        {!isPaid && usage && (
          <Text variant="bodySmall" color="secondary" align="center">
            {formatCount(getRemainingDictationCount(usage.dictationCount), 'free dictation')} left
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
