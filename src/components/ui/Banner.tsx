import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radius, spacing, useColors } from '../../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONE_BACKGROUNDS, type Tone } from './tones';

export interface BannerAction {
  label: string;
  onPress: () => void;
  isLoading?: boolean;
}

interface BannerProps {
  message: string;
  title?: string;
  icon?: IconName;
  tone?: Tone;
  actions?: BannerAction[];
}

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon = tone === 'danger' ? 'alert-circle-outline' : 'information-circle-outline',
  actions = [],
}: BannerProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={[styles.banner, { backgroundColor: colors[TONE_BACKGROUNDS[tone]] }]}>
      <View style={styles.body}>
        <Icon name={icon} size={20} color={tone === 'danger' ? 'danger' : 'ink'} />
        <View aria-live="polite" style={styles.text}>
          {title ? <Text variant="label">{title}</Text> : null}
          <Text variant="bodySmall">{message}</Text>
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} variant="plain" size="small" {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const BODY_PADDING = 12;

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    banner: { borderWidth: 1, borderColor: colors.outline, borderRadius: radius.lg },
    body: { flexDirection: 'row', gap: spacing.sm, padding: BODY_PADDING },
    text: { flex: 1 },
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      marginTop: -BODY_PADDING,
    },
  })
);
