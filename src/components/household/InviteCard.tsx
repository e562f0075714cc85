import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Household } from '../../hooks/household/useHousehold';
import { showErrorToast } from '../../hooks/ui/showErrorToast';
import { useShareText } from '../../hooks/ui/useShareText';
import { MAX_FONT_SCALE, spacing } from '../../theme';
import { LIMITS } from '../../utils/limits';
import { openPaywall } from '../../utils/paywall';
import { showToast } from '../../utils/toast';
import { Banner, Button, Card, Text } from '../ui';

interface InviteCardProps {
  household: Household;
  isOwner: boolean;
}

/** The invite code, or the reason why nobody can join. */
export function InviteCard({ household, isOwner }: InviteCardProps): ReactElement {
  const shareText = useShareText();
  const { inviteCode } = household;

  function copyInviteCode(): void {
    setStringAsync(inviteCode).then(() => showToast('Invite code copied'), showErrorToast);
  }

  function shareInviteCode(): void {
    const text = `Join ${household.name} on Tellspoon. Open Menu, then Household, and enter the code ${inviteCode}`;
    shareText({ title: 'Tellspoon invite', text });
  }

  if (!household.acceptsJoins) {
    return (
      <Banner
        tone="warning"
        title="Invites are paused"
        message={`Everything keeps working for those already here. New people can join once ${isOwner ? 'you have' : 'the owner has'} Pro.`}
        actions={isOwner ? [{ label: 'Get Pro', onPress: () => openPaywall('household') }] : []}
      />
    );
  }
  if (household.members.length >= LIMITS.householdMemberCount) {
    return (
      <Banner
        title="Your household is full"
        message={`It has room for ${LIMITS.householdMemberCount} people. Someone has to leave before another can join.`}
      />
    );
  }
  return (
    <Card>
      <Text variant="bodySmall" color="secondary" align="center">
        Anyone with this code can join.
      </Text>
      <Text
        aria-label={`Invite code ${[...inviteCode].join(' ')}`}
        selectable
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        style={styles.code}
      >
        {inviteCode.slice(0, inviteCode.length / 2)} {inviteCode.slice(inviteCode.length / 2)}
      </Text>
      <View style={styles.actions}>
        <Button label="Send code" size="small" style={styles.action} onPress={shareInviteCode} />
        <Button
          label="Copy code"
          variant="secondary"
          size="small"
          style={styles.action}
          onPress={copyInviteCode}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 32, lineHeight: 44, letterSpacing: 3 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
