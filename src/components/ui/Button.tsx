import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing, useColors } from '../../theme';
import {
  BUTTON_CONTENT_COLORS,
  useButtonVariantStyles,
  type ButtonVariant,
} from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isLoading = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const variantStyles = useButtonVariantStyles();
  const contentColor = BUTTON_CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], variantStyles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={contentColor} />}
      <Text variant="label" color={contentColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
  },
  regular: { minHeight: 52 },
  small: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
});
