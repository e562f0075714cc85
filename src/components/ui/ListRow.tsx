import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  label: string;
  description?: string;
  /** Secondary text at the end of the row. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable, non-destructive row. Pass null to omit it. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  label,
  description,
  value,
  icon,
  leading,
  onPress,
  isDestructive = false,
  isDisabled,
  trailing = onPress && !isDestructive && (
    <Icon name="chevron-forward" size={18} color="secondary" />
  ),
}: ListRowProps): ReactElement {
  const color = isDestructive ? 'danger' : 'ink';
  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View style={styles.text}>
        <Text color={color}>{label}</Text>
        {description ? (
          <Text variant="bodySmall" color="secondary">
            {description}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="secondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 54,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  value: { maxWidth: '50%' },
});
