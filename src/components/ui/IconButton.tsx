import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radius, type ColorName } from '../../theme';
import {
  BUTTON_CONTENT_COLORS,
  useButtonVariantStyles,
  type ButtonVariant,
} from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  color?: ColorName;
  /** The diameter in points. */
  size?: number;
  isDisabled?: boolean;
  'aria-valuetext'?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = BUTTON_CONTENT_COLORS[variant],
  size = MIN_TOUCH_SIZE,
  isDisabled,
  'aria-valuetext': accessibleValue,
}: IconButtonProps): ReactElement {
  const variantStyles = useButtonVariantStyles();
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={accessibleValue}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variantStyles[variant], { width: size, height: size }]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
