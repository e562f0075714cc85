import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Completes the buttons' accessible names: "servings" gives "Increase servings". */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** Displayed instead of `value`. */
  valueText?: string;
  icon?: IconName;
}

/** The buttons expose the value too, because VoiceOver does not support `aria-live`. */
export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
  valueText = String(value),
  icon,
}: StepperProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        aria-valuetext={valueText}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <View style={styles.value}>
        {icon && <Icon name={icon} size={16} />}
        <Text aria-live="polite">{valueText}</Text>
      </View>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        aria-valuetext={valueText}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    stepper: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      borderWidth: 1,
      borderRadius: radius.pill,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    value: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      minWidth: spacing.xl,
    },
  })
);
