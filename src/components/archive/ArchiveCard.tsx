import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Card, Icon, Text, type IconName } from '../ui';

interface ArchiveCardProps {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

export function ArchiveCard({ icon, title, message, children }: ArchiveCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.heading}>
        <Icon name={icon} />
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text color="secondary">{message}</Text>
      {children ? <View style={styles.content}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  content: { gap: spacing.sm, marginTop: spacing.sm },
});
