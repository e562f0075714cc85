import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ActionBarButtonProps {
  icon: IconName;
  /** One short word, displayed below the icon. */
  label: string;
  'aria-label': string;
  onPress: () => void;
}

/** A secondary action in a screen's footer. */
export function ActionBarButton({
  icon,
  label,
  'aria-label': accessibleName,
  onPress,
}: ActionBarButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={accessibleName} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={20} />
      <Text variant="caption">{label}</Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: 56,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderWidth: 1,
      borderRadius: radius.lg,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
  })
);
