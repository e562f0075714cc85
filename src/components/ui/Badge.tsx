import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useColors } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONE_BACKGROUNDS, type Tone } from './tones';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Badge({ label, icon, tone = 'neutral' }: BadgeProps): ReactElement {
  const colors = useColors();
  const contentColor = tone === 'danger' ? 'danger' : 'ink';
  return (
    <View style={[styles.badge, { backgroundColor: colors[TONE_BACKGROUNDS[tone]] }]}>
      {icon && <Icon name={icon} size={16} color={contentColor} />}
      <Text variant="bodySmall" color={contentColor} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.lg,
  },
  label: { flexShrink: 1 },
});
