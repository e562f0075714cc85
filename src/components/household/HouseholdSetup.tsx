import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsPaid } from '../../hooks/billing/useEntitlements';
import { useCreateHousehold, useJoinHousehold } from '../../hooks/household/useHousehold';
import { householdNameSchema, inviteCodeSchema } from '../../schemas/account';
import { spacing } from '../../theme';
import { LIMITS } from '../../utils/limits';
import { openPaywall } from '../../utils/paywall';
import { Badge, Button, Card, SingleFieldForm, Text } from '../ui';

/** The join and create forms, for a user without a household. */
export function HouseholdSetup(): ReactElement {
  const isPaid = useIsPaid();
  const { mutateAsync: joinHousehold } = useJoinHousehold();
  const { mutateAsync: createHousehold } = useCreateHousehold();

  return (
    <>
      <View>
        <Text role="heading" variant="display">
          Cook together
        </Text>
        <Text color="secondary">
          Up to {LIMITS.householdMemberCount} people share one cookbook, weekly plan and shopping
          list. Your own cookbook stays yours.
        </Text>
      </View>
      <Card>
        <View style={styles.cardHeader}>
          <Text role="heading" variant="title">
            Join one
          </Text>
          <Badge label="Free" />
        </View>
        <SingleFieldForm
          label="Invite code"
          placeholder={`${LIMITS.inviteCodeLength} letters and numbers`}
          schema={inviteCodeSchema}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          submitLabel="Join household"
          onSubmit={joinHousehold}
        />
      </Card>
      <Card>
        <View style={styles.cardHeader}>
          <Text role="heading" variant="title">
            Start your own
          </Text>
          {!isPaid && <Badge label="Pro only" icon="lock-closed-outline" tone="warning" />}
        </View>
        {isPaid ? (
          <SingleFieldForm
            label="Household name"
            placeholder="The Maple Street kitchen"
            schema={householdNameSchema}
            autoCapitalize="words"
            submitLabel="Create household"
            onSubmit={createHousehold}
          />
        ) : (
          <>
            <Text color="secondary">Only the owner needs Pro. Everyone else joins for free.</Text>
            <Button label="Create household" isDisabled onPress={() => openPaywall('household')} />
            <Button label="Get Pro" variant="secondary" onPress={() => openPaywall('household')} />
          </>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  cardHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
