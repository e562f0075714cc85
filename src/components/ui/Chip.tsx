import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import {
  BUTTON_CONTENT_COLORS,
  useButtonVariantStyles,
  type ButtonVariant,
} from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  variant = isSelected ? 'primary' : 'secondary',
  icon,
  trailingIcon,
  'aria-label': accessibleName = label,
}: ChipProps): ReactElement {
  const variantStyles = useButtonVariantStyles();
  const contentColor = BUTTON_CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibleName}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, variantStyles[variant]]}>
        {icon && <Icon name={icon} size={16} color={contentColor} />}
        <Text variant="bodySmall" color={contentColor} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={contentColor} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 34,
    paddingHorizontal: 14,
    // A constant border width keeps the size stable when the variant changes.
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
