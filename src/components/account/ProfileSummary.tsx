import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import type { User } from '../../types/account';
import { Avatar, Text } from '../ui';

export function ProfileSummary({ user }: { user: User }): ReactElement {
  return (
    <View style={styles.summary}>
      <Avatar name={user.displayName ?? ''} size={80} />
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {user.displayName}
        </Text>
        <Text align="center">@{user.handle}</Text>
        <Text variant="bodySmall" color="secondary" align="center">
          {user.email ?? 'Signed in with Apple'}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
  text: { alignSelf: 'stretch' },
});
